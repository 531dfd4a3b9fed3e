import { describeError } from '../src/describeError.ts';
import { waitForShutdownSignal } from '../src/shutdownSignal.ts';
import { startDevServer } from './startDevServer.ts';

const DEV_DATABASE_NAME = 'trip_recorder_dev';
const DEFAULT_PORT = 8787;

try {
  const { server, url } = await startDevServer(DEV_DATABASE_NAME, DEFAULT_PORT);
  const shutdownSignal = waitForShutdownSignal();
  console.log(`Server: ${url}`);
  await shutdownSignal;
  await server.close();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
