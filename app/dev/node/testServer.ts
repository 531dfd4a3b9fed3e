import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

export type TestServer = Awaited<ReturnType<typeof spawnTestServer>>;

/**
 * Runs the project's server as a child process on loopback. Its database is new and is dropped on
 * SIGTERM, unless `environment.TEST_DATABASE_NAME` names one.
 */
export async function spawnTestServer(environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/support/testServerMain.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exit = once(child, 'exit');
  const errorOutput = text(child.stderr);

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exit;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const address: { url: string; token: string; databaseUrl: string } = JSON.parse(line);
    return { ...address, stop };
  }
  throw new Error(`The server exited before it listened: ${await errorOutput}`);
}
