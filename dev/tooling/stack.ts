import fs from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {pythonBinDirectory, serverDirectory} from './paths';

/** The addresses of one local set of processes: database, API, SMTP sink and browser preview. */
export interface StackSettings {
  databaseUrl: string;
  apiPort: number;
  previewPort: number;
  smtpPort: number;
}

export function readPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] ?? defaultPort);
}

/** Returns the environment variables that connect the processes of `stack` to each other. */
export function createStackEnvironment(
  stack: StackSettings,
): Record<string, string> {
  return {
    ...parseEnv(
      fs.readFileSync(path.join(serverDirectory, 'dev/server.env'), 'utf8'),
    ),
    PATH: `${pythonBinDirectory}${path.delimiter}${process.env.PATH}`,
    PYTHONUNBUFFERED: '1',
    API_PORT: String(stack.apiPort),
    PREVIEW_PORT: String(stack.previewPort),
    SMTP_PORT: String(stack.smtpPort),
    MAIL_PORT: String(stack.smtpPort),
    DATABASE_URL: stack.databaseUrl,
  };
}

/** Returns a stack that is separate from the one of `npm run dev`, so that both can run at once. */
export function createTestStack({
  portOffset = 0,
  databaseSuffix = '',
} = {}): StackSettings {
  const basePort = readPort('E2E_BASE_PORT', 8200) + portOffset;
  const databaseUrl =
    process.env.E2E_DATABASE_URL ?? 'postgresql://127.0.0.1/qandil_e2e';
  return {
    databaseUrl: databaseUrl.replace(/(?=\?|$)/, databaseSuffix),
    apiPort: basePort,
    previewPort: basePort + 1,
    smtpPort: basePort + 2,
  };
}
