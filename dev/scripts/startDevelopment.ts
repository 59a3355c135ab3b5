/** Prepares the development database, then runs every process until Ctrl-C or until one exits. */
import {spawnSync} from 'node:child_process';
import {PassThrough} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import concurrently from 'concurrently';
import {serverDirectory} from '../tooling/paths';
import {createStackEnvironment, readPort} from '../tooling/stack';
import {findMissingPrerequisite} from './findMissingPrerequisite';

const stack = {
  databaseUrl: process.env.DATABASE_URL || 'postgresql://127.0.0.1/qandil_dev',
  apiPort: readPort('API_PORT', 8000),
  previewPort: readPort('PREVIEW_PORT', 8141),
  smtpPort: readPort('SMTP_PORT', 8025),
};
const metroPort = readPort('METRO_PORT', 8081);
// The test logins are public, so other devices reach the API and Metro only when DEV_HOST is set.
const host = process.env.DEV_HOST || '127.0.0.1';
const previewUrl = `http://127.0.0.1:${stack.previewPort}`;
const env = {...process.env, ...createStackEnvironment(stack)};

/** Returns the command's standard output. Exits if the command fails; it has printed the cause. */
function runServerCommand(commandName: string): string {
  const {status, stdout} = spawnSync('python', ['-m', 'dev.cli', commandName], {
    cwd: serverDirectory,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    process.exit(1);
  }
  return stdout;
}

function startProcesses() {
  const serverCommands = [
    {
      name: 'api',
      command: `gunicorn --bind ${host}:${stack.apiPort} --workers 1 --reload --graceful-timeout 1 --log-level warning`,
    },
    {name: 'scheduler', command: 'flask scheduler'},
    {name: 'mail', command: 'python -m dev.smtp_sink'},
  ].map(command => ({...command, cwd: serverDirectory}));
  const appCommands = [
    {
      name: 'metro',
      command: `react-native start --host ${host} --port ${metroPort} --no-interactive`,
    },
    {name: 'preview', command: 'npm run --silent preview'},
  ];

  // Output ends at Ctrl-C, because a gevent worker prints a traceback when it is interrupted.
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  process.once('SIGINT', () => outputStream.unpipe());

  return concurrently(
    [...serverCommands, ...appCommands].map(command => ({...command, env})),
    {killOthersOn: ['success', 'failure'], prefixColors: 'auto', outputStream},
  ).result;
}

/** The preview answers only after its first compilation. */
async function waitForPreview() {
  while (!(await fetch(previewUrl).catch(() => undefined))?.ok) {
    await sleep(500, undefined, {ref: false});
  }
}

async function startDevelopment() {
  const missingPrerequisite = await findMissingPrerequisite({
    API_PORT: stack.apiPort,
    PREVIEW_PORT: stack.previewPort,
    SMTP_PORT: stack.smtpPort,
    METRO_PORT: metroPort,
  });
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  runServerCommand('prepare-database');
  console.log('Loading the demo data...');
  const loginSummary = runServerCommand('seed');

  startProcesses().catch(() => process.exit(1));
  await waitForPreview();
  console.log(
    `\nQandil is running at ${previewUrl} (Ctrl-C stops it)\n\n${loginSummary}`,
  );
}

startDevelopment();
