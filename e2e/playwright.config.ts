import {defineConfig} from '@playwright/test';
import {createPlaywrightConfig} from '../dev/tooling/createPlaywrightConfig';
import {serverDirectory} from '../dev/tooling/paths';
import {createStackEnvironment} from '../dev/tooling/stack';
import {mailDirectory, outputDirectory, stack} from './support/settings';

export default defineConfig(
  createPlaywrightConfig({
    stack,
    databaseCommand: 'python -m dev.cli prepare-database --reset',
    outputDirectory,
  }),
  {
    webServer: {
      name: 'mail',
      cwd: serverDirectory,
      command: `python -m dev.smtp_sink --output-directory "${mailDirectory}"`,
      env: createStackEnvironment(stack),
      port: stack.smtpPort,
    },
  },
);
