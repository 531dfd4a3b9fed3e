import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../node/expoProcess';

export type RunningPreview = { url: string; stop: () => Promise<void> };

/** Exports the dev entry for the web and serves it on a free loopback port. */
export async function startStaticPreview(): Promise<RunningPreview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'trip-recorder-preview-'));
  const deleteExport = () => rm(outputDirectory, { recursive: true, force: true });
  try {
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
      // Jest sets NODE_ENV to `test`, which would change how Babel compiles the bundle.
      {
        cwd: DEV_PROJECT_DIRECTORY,
        env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
      },
    );
  } catch (error) {
    await deleteExport();
    throw error;
  }

  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await deleteExport();
    },
  };
}
