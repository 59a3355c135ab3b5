import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';
import which from 'which';
import {projectRoot, serverDirectory} from './paths';
import {createStackEnvironment, type StackSettings} from './stack';

interface PlaywrightSettings {
  stack: StackSettings;
  /** Shell command, run in server/, that prepares the database before the API starts. */
  databaseCommand: string;
  outputDirectory: string;
}

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, {nothrow: true});
    if (executablePath) {
      return executablePath;
    }
  }
  throw new Error(
    `Chromium was not found as ${candidates.join(', ')}. Install it or set CHROMIUM_PATH.`,
  );
}

/** Runs the browser preview against gunicorn and PostgreSQL, in Chromium at the size of a phone. */
export function createPlaywrightConfig({
  stack,
  databaseCommand,
  outputDirectory,
}: PlaywrightSettings): PlaywrightTestConfig {
  const serverOptions = {env: createStackEnvironment(stack), timeout: 600_000};
  const previewUrl = `http://127.0.0.1:${stack.previewPort}`;

  return {
    outputDir: path.join(outputDirectory, 'results'),
    // Club rates are shared by all institutions, so concurrent tests would change each other's data.
    workers: 1,
    timeout: 180_000,
    expect: {timeout: 20_000},
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    use: {
      baseURL: previewUrl,
      viewport: {width: 390, height: 844},
      locale: 'en-GB',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          '--disable-component-update',
          '--disable-gpu',
          '--disable-quic',
          '--disable-sync',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
      },
    },
    webServer: [
      {
        ...serverOptions,
        name: 'api',
        cwd: serverDirectory,
        command: `${databaseCommand} && gunicorn --bind 127.0.0.1:${stack.apiPort} --workers 2 --log-level warning`,
        url: `http://127.0.0.1:${stack.apiPort}/health`,
      },
      {
        ...serverOptions,
        name: 'preview',
        cwd: projectRoot,
        command: 'npm run preview -- --no-client --no-hot --no-live-reload',
        url: previewUrl,
      },
    ],
  };
}
