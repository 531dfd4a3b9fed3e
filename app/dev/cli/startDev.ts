import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { Command } from 'commander';
import getPort from 'get-port';

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../node/expoProcess';
import { runCommand } from './runCommand';

const SERVER_ENTRY_PATH = path.join(DEV_PROJECT_DIRECTORY, '../../server/dev/main.ts');
const PREFERRED_PREVIEW_PORT = 8081;

function stopOnExit<Child extends ChildProcess>(child: Child): Child {
  process.on('exit', () => child.kill());
  return child;
}

/** Resolves to the server's URL, or to null when the server has printed why it cannot start. */
function startServer(): Promise<string | null> {
  const server = stopOnExit(
    spawn(process.execPath, ['--import', 'tsx', SERVER_ENTRY_PATH], {
      stdio: ['ignore', 'pipe', 'inherit'],
    }),
  );
  return new Promise((resolve) => {
    server.on('exit', () => resolve(null));
    createInterface(server.stdout).on('line', (line) => {
      const url = /^Server: (\S+)/.exec(line)?.[1];
      if (url === undefined) {
        console.log(line);
      } else {
        resolve(url);
      }
    });
  });
}

async function startDev(): Promise<void> {
  // Node emits no `exit` event when a signal without a listener ends the process.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  const serverUrl = await startServer();
  const previewPort = await getPort({ port: PREFERRED_PREVIEW_PORT });
  const expo = stopOnExit(
    spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--dev-client', '--port', `${previewPort}`], {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_SERVER_URL: serverUrl ?? '' },
      stdio: 'inherit',
    }),
  );
  console.log(`Server:  ${serverUrl ?? 'not running, so the app keeps what it records'}`);
  console.log(`Preview: http://localhost:${previewPort}`);
  const [exitCode] = await once(expo, 'exit');
  process.exit(exitCode ?? 1);
}

runCommand(
  new Command('dev')
    .description(
      'Starts the development server and the preview. Reads DATABASE_URL, HOST and PORT.',
    )
    .action(startDev),
);
