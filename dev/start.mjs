// Starts the development server, then Metro, and stops both when either ends or on Ctrl-C.
import { spawn, spawnSync } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const PYTHON_PATH = `${process.cwd()}/server/.venv/bin/python`;
const HEALTH_POLL_INTERVAL_MS = 250;

const DEV_HOST = process.env.DEV_HOST;
const PORT = process.env.PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const apiUrl = `http://${DEV_HOST ?? '127.0.0.1'}:${PORT}`;
const metroUrl = `http://${DEV_HOST ?? 'localhost'}:${METRO_PORT}`;
const shutdown = new AbortController();

function startProcess(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  shutdown.signal.addEventListener('abort', () => child.kill('SIGTERM'));
  child.on('exit', (exitCode) => {
    if (!shutdown.signal.aborted) process.exitCode = exitCode ?? 1;
    shutdown.abort();
  });
}

async function waitForServer() {
  while (!shutdown.signal.aborted) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
}

if (spawnSync(PYTHON_PATH, ['-c', 'import alembic, fastapi, psycopg, uvicorn']).status !== 0) {
  console.error("The server's packages are missing: run `npm run install:server`.");
  process.exit(1);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());

startProcess(PYTHON_PATH, ['-m', 'dev'], {
  cwd: 'server',
  stdio: ['ignore', 'inherit', 'inherit'],
});
await waitForServer();

if (!shutdown.signal.aborted) {
  console.log(`
  Phone (development build)  ${metroUrl}${DEV_HOST ? '' : '  (set DEV_HOST to reach it over Wi-Fi)'}
  Browser preview            ${metroUrl}/preview.html
  Test logins                ${apiUrl}/dev/test-credentials
  Mail inbox                 ${apiUrl}/dev/mail
`);
  startProcess(
    'expo',
    ['start', '--dev-client', '--port', METRO_PORT, DEV_HOST ? '--lan' : '--localhost'],
    {
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_FOLDER: 'dev/public',
        REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
      },
    },
  );
}
