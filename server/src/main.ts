import { buildServer } from './buildServer.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { describeError } from './describeError.ts';
import { readSettings, serverSettingsSchema } from './settings.ts';
import { waitForShutdownSignal } from './shutdownSignal.ts';

try {
  const { DATABASE_URL, API_TOKEN, HOST, PORT } = readSettings(serverSettingsSchema, process.env);
  await migrateDatabase(DATABASE_URL).catch((error: unknown) => {
    throw new Error(`DATABASE_URL: cannot open or migrate the database: ${describeError(error)}`);
  });
  const server = await buildServer({
    databaseUrl: DATABASE_URL,
    apiToken: API_TOKEN,
    logStream: process.stdout,
  });
  const shutdownSignal = waitForShutdownSignal();
  await server.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    throw new Error(`HOST and PORT: cannot listen: ${describeError(error)}`);
  });
  await shutdownSignal;
  server.log.info('finishing the requests in flight, then exiting');
  await server.close();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
