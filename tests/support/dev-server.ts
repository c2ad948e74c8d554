import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  listener.close();
  return port;
}

/** Starts the real server on a temporary database of its own. */
export async function startDevServer({ hasSampleData = false } = {}) {
  const port = await findFreePort();
  const server = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev', '--temporary', hasSampleData ? '--sample-data' : '--no-sample-data'],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, PORT: String(port), DEV_HOST: '127.0.0.1' } },
  );
  const exit = once(server, 'exit');

  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [server.stdout, server.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('Uvicorn running')) resolve();
      });
    }
    exit.then(() => reject(new Error(`server exited during start-up:\n${output}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    async stop() {
      server.kill('SIGINT');
      await exit;
    },
  };
}
