import {execFileSync} from 'node:child_process';
import vm from 'node:vm';

const COMPILE_SCRIPT = `require('@babel/core').transformFileSync('src/platform/native/getApiBaseUrl.ts').code`;

/** Compiles getApiBaseUrl with the project's Babel configuration, and calls it. */
function getCompiledApiBaseUrl({
  envName = 'development',
  environment = {},
  scriptURL = 'file:///main.jsbundle',
}) {
  const code = execFileSync(process.execPath, ['--print', COMPILE_SCRIPT], {
    env: {BABEL_ENV: envName, ...environment},
    stdio: 'pipe',
  });
  const sourceCodeModule = {getConstants: () => ({scriptURL})};
  return vm.runInNewContext(`${code}\nexports.getApiBaseUrl()`, {
    exports: {},
    require: () => ({
      TurboModuleRegistry: {getEnforcing: () => sourceCodeModule},
    }),
  });
}

test('a release build uses QANDIL_API_URL without its trailing slash', () => {
  const apiBaseUrl = getCompiledApiBaseUrl({
    envName: 'production',
    environment: {QANDIL_API_URL: 'https://api.example.org/'},
  });

  expect(apiBaseUrl).toBe('https://api.example.org');
});

test.each([undefined, 'http://api.example.org', 'https://'])(
  'a release build fails when QANDIL_API_URL is %s',
  apiUrl => {
    expect(() =>
      getCompiledApiBaseUrl({
        envName: 'production',
        environment: {QANDIL_API_URL: apiUrl},
      }),
    ).toThrow('requires an https:// URL in QANDIL_API_URL');
  },
);

test('a debug build uses the host of Metro', () => {
  const apiBaseUrl = getCompiledApiBaseUrl({
    scriptURL: 'http://10.0.2.2:8081/index.bundle?platform=android',
  });

  expect(apiBaseUrl).toBe('http://10.0.2.2:8000');
});

test('a debug build takes the port from API_PORT', () => {
  const apiBaseUrl = getCompiledApiBaseUrl({environment: {API_PORT: '9000'}});

  expect(apiBaseUrl).toBe('http://localhost:9000');
});
