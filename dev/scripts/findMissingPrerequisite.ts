import {spawnSync} from 'node:child_process';
import net from 'node:net';
import path from 'node:path';
import {pythonBinDirectory} from '../tooling/paths';

function hasServerPackages(): boolean {
  const {status} = spawnSync(path.join(pythonBinDirectory, 'python'), [
    '-c',
    'import aiosmtpd, flask, gunicorn',
  ]);
  return status === 0;
}

function isPortAvailable(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** Returns a one-line description of the first missing prerequisite, with its remedy. */
export async function findMissingPrerequisite(
  portByVariableName: Record<string, number>,
): Promise<string | undefined> {
  if (!hasServerPackages()) {
    return "The server's packages are missing. With Python 3.11 and Poetry 2.2 or later, run `poetry -C server install`.";
  }
  for (const [variableName, port] of Object.entries(portByVariableName)) {
    if (!(await isPortAvailable(port))) {
      return `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`;
    }
  }
  return undefined;
}
