import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');

const HEALTH_POLL_INTERVAL_MS = 100;

export interface RealServer {
  apiUrl: string;
  processId: number | undefined;
  stop: () => Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `python -m dev.serve` on a free port, by default with a temporary database. */
export async function startRealServer(
  serveArguments = ['--temporary'],
  environment: Record<string, string> = {},
): Promise<RealServer> {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const server = spawn(
    PYTHON_PATH,
    ['-m', 'dev.serve', '--port', String(port), ...serveArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  const exited = once(server, 'exit');
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput = `${errorOutput}${chunk}`.slice(-4_000)));

  while (!(await isHealthy(apiUrl))) {
    if (server.exitCode !== null) {
      throw new Error(`dev.serve exited with code=${server.exitCode}: ${errorOutput}`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    apiUrl,
    processId: server.pid,
    async stop() {
      server.kill();
      await exited;
    },
  };
}
