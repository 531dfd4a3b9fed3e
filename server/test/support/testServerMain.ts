/**
 * A real server for other workspaces' tests to spawn. Prints `{url, token, databaseUrl}` as one
 * JSON line when it is ready. It drops its database on SIGTERM, unless TEST_DATABASE_NAME names it.
 */
import { dropDatabase } from '../../dev/localDatabases.ts';
import { DEV_TOKEN, startDevServer } from '../../dev/startDevServer.ts';
import { waitForShutdownSignal } from '../../src/shutdownSignal.ts';
import { generateTestDatabaseName } from './testDatabaseName.ts';

const reusedDatabaseName = process.env.TEST_DATABASE_NAME;
const databaseName = reusedDatabaseName || generateTestDatabaseName();
const shutdownSignal = waitForShutdownSignal();

try {
  const { server, url, databaseUrl } = await startDevServer(databaseName, 0);
  console.log(JSON.stringify({ url, token: DEV_TOKEN, databaseUrl }));
  await shutdownSignal;
  const closed = server.close();
  // A browser can hold an unused connection open, which would delay the end of its test.
  server.server.closeAllConnections();
  await closed;
} finally {
  if (!reusedDatabaseName) {
    await dropDatabase(databaseName);
  }
}
