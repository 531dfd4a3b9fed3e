import { dropDatabase } from '../../../server/dev/localDatabases';
import { openDatabase } from '../../../server/src/database/database';
import { generateTestDatabaseName } from '../../../server/test/support/testDatabaseName';
import { spawnTestServer } from '../../dev/node/testServer';
import { addCleanup } from './cleanup';

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** The project's server on a new database, which outlives a kill and is dropped after the test. */
export async function startRealServer() {
  const environment = { TEST_DATABASE_NAME: generateTestDatabaseName() };
  addCleanup(() => dropDatabase(environment.TEST_DATABASE_NAME));
  let serverProcess = await spawnTestServer(environment);
  const kill = () => serverProcess.stop('SIGKILL');
  addCleanup(kill);
  const { url, token, databaseUrl } = serverProcess;
  const database = openDatabase(databaseUrl, 1);
  addCleanup(() => database.close());

  async function restart(): Promise<void> {
    serverProcess = await spawnTestServer({ ...environment, PORT: new URL(url).port });
  }

  return { url, token, database, kill, restart };
}
