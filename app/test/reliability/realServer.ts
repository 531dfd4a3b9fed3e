import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { dropDatabase } from '../../../server/dev/localDatabases';
import { openDatabase } from '../../../server/src/database/database';
import { generateTestDatabaseName } from '../../../server/test/support/testDatabaseName';
import { addCleanup } from '../support/cleanup';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

async function readStartMessage(child: ChildProcess) {
  const errorOutput = text(child.stderr);
  for await (const line of createInterface({ input: child.stdout })) {
    return JSON.parse(line) as { url: string; token: string; databaseUrl: string };
  }
  throw new Error(`The server exited before it listened: ${await errorOutput}`);
}

/** Runs the project's server as a child process on a new database, until the test ends. */
export async function startRealServer() {
  const databaseName = generateTestDatabaseName();
  let child: ChildProcess;
  let exit: Promise<unknown>;

  function spawnServer(port: string) {
    child = spawn(process.execPath, ['--import', 'tsx', 'test/support/testServerMain.ts'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, TEST_DATABASE_NAME: databaseName, HOST: '127.0.0.1', PORT: port },
    });
    exit = once(child, 'exit');
    return readStartMessage(child);
  }

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  addCleanup(() => dropDatabase(databaseName));
  addCleanup(kill);
  const { url, token, databaseUrl } = await spawnServer('0');
  const database = openDatabase(databaseUrl, 1);
  addCleanup(() => database.close());
  return { url, token, database, kill, restart: () => spawnServer(new URL(url).port) };
}
