import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs the script `scriptName` of server/ and resolves to `{ exitCode, stdout, stderr }`. `signal` sends SIGKILL. */
export function runScript(scriptName, environment, commandArguments = [], signal) {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [path.join(SERVER_DIRECTORY, scriptName), ...commandArguments],
      { env: environment, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
    signal?.addEventListener('abort', () => child.kill('SIGKILL'));
  });
}

export function runBackoffice(environment, commandArguments, signal) {
  return runScript('cli.js', environment, commandArguments, signal);
}

/** Starts the production entry in a child process. `stop(signal)` resolves to its exit code. */
export async function spawnServer(environment) {
  const port = environment.PORT ?? (await findFreePort());
  const child = spawn(process.execPath, [path.join(SERVER_DIRECTORY, 'index.js')], {
    env: { ...environment, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closePromise = once(child, 'close');
  const logLines = [];
  createInterface({ input: child.stdout }).on('line', (line) => logLines.push(line));
  const url = `http://127.0.0.1:${port}`;
  await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`server exited with code ${child.exitCode} during start-up`);
    const response = await fetch(`${url}/health`).catch(() => null);
    return response?.ok;
  }, 60_000).catch((error) => {
    child.kill('SIGKILL');
    throw error;
  });
  return {
    url,
    pid: child.pid,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closePromise;
      return exitCode;
    },
  };
}
