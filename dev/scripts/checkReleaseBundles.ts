/** Builds the release bundle of each platform as Gradle and Xcode do, and checks its content and size. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import {buildDirectory, projectRoot} from '../tooling/paths';

const MAX_BYTECODE_BYTES = 7_000_000;
const API_URL = 'https://api.example.org';

const outputDirectory = path.join(buildDirectory, 'bundles');
const hermesCompilerPath = path.join(
  projectRoot,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const developmentDirectories = [
  'dev',
  'e2e',
  'test',
  // Transpiled code imports its helpers from @babel/runtime.
  ...Object.keys(packageJson.devDependencies)
    .filter(name => name !== '@babel/runtime')
    .map(name => `node_modules/${name}`),
].map(directory => path.join(projectRoot, directory, path.sep));

function buildBundle(platform: string, bundlePath: string) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {env: {...process.env, QANDIL_API_URL: API_URL}},
  );
}

function listDevelopmentSources(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.filter(source =>
    developmentDirectories.some(directory => source.startsWith(directory)),
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermesCompilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

fs.mkdirSync(outputDirectory, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, `index.${platform}.bundle`);
  buildBundle(platform, bundlePath);
  assert.deepEqual(listDevelopmentSources(bundlePath), []);
  assert.ok(
    fs.readFileSync(bundlePath, 'utf8').includes(API_URL),
    `The ${platform} bundle does not contain QANDIL_API_URL.`,
  );

  const byteCount = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  assert.ok(
    byteCount < MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
  );
}
