// `npm run dev`: seeds the database, then runs the server, the simulator, a mail catcher and Expo.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import {
  getBinaryPath,
  OUTPUT_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';
import accounts from '../accounts.json';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';
const DEFAULT_PORTS = {
  API_PORT: '8000',
  EXPO_PORT: '8081',
  SMTP_PORT: '1025',
  INBOX_PORT: '1080',
};

const ports = { ...DEFAULT_PORTS, ...process.env };
const environment = {
  DATABASE_URL: 'postgresql:///plantroom_dev',
  JWT_SECRET: 'a-secret-for-development-and-nothing-else',
  MAIL_FROM: 'Plantroom <plantroom@example.com>',
  UPLOAD_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'uploads'),
  ...process.env,
  SMTP_URL: `smtp://127.0.0.1:${ports.SMTP_PORT}`,
  EXPO_PUBLIC_API_PORT: ports.API_PORT,
  // Metro addresses a lazy bundle relative to dev/, so a device could not load one from src/.
  EXPO_NO_METRO_LAZY: '1',
};
const pythonOptions = { cwd: SERVER_DIRECTORY, env: environment, stdio: 'inherit' } as const;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPorts(): Promise<void> {
  for (const name of Object.keys(DEFAULT_PORTS) as (keyof typeof DEFAULT_PORTS)[]) {
    const listener = createServer().listen(Number(ports[name]));
    await once(listener, 'listening').catch(() =>
      exitWithError(
        `Port ${ports[name]} is in use. Stop its process, or set ${name} to a free port.`,
      ),
    );
    await once(listener.close(), 'close');
  }
}

function prepareDatabase(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import asyncpg, fastapi, uvicorn']).status !== 0) {
    exitWithError(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  // The seed prints its own one-line error.
  if (spawnSync(PYTHON_PATH, ['-m', 'dev.seed'], pythonOptions).status !== 0) process.exit(1);
}

function printAddresses(): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  console.log(`
  Device   exp://${networkAddress ?? 'localhost'}:${ports.EXPO_PORT} in Expo Go, on the same network
  Browser  http://localhost:${ports.EXPO_PORT}
  API      http://localhost:${ports.API_PORT}
  Mail     http://localhost:${ports.INBOX_PORT}
${accounts.map(({ email, password }) => `  Sign in  ${email} / ${password}`).join('\n')}
`);
}

async function runProcesses(): Promise<void> {
  const mailArguments = [
    '--ip',
    '127.0.0.1',
    '--smtp',
    ports.SMTP_PORT,
    '--web',
    ports.INBOX_PORT,
    '--silent',
  ];
  const children = [
    spawn(
      PYTHON_PATH,
      ['-m', 'dev.server', '--host', '0.0.0.0', '--port', ports.API_PORT, '--reload'],
      pythonOptions,
    ),
    spawn(
      PYTHON_PATH,
      ['-m', 'dev.simulator', `http://127.0.0.1:${ports.API_PORT}`],
      pythonOptions,
    ),
    spawn(getBinaryPath('maildev'), mailArguments, { stdio: 'inherit' }),
    spawn(getBinaryPath('expo'), ['start', '--port', ports.EXPO_PORT, 'dev'], {
      ...pythonOptions,
      cwd: ROOT_DIRECTORY,
    }),
  ];
  const stopChildren = (): void => children.forEach((child) => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

  // When one process ends, the others have no use.
  const exits = children.map((child) => once(child, 'exit') as Promise<[code: number | null]>);
  const [exitCode] = await Promise.race(exits);
  stopChildren();
  await Promise.all(exits);
  process.exitCode = exitCode ?? 0;
}

async function launchDevelopment(): Promise<void> {
  await checkPorts();
  prepareDatabase();
  printAddresses();
  await runProcesses();
}

void launchDevelopment();
