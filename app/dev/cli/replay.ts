import { readFile } from 'node:fs/promises';

import { serverUrlSchema, tokenSchema } from '@trip-recorder/contract';
import { Command } from 'commander';
import type { ZodType } from 'zod';

import { logError } from '../../src/adapters/deviceLog';
import { createFetchHttpClient } from '../../src/adapters/fetchHttpClient';
import { createSystemClock } from '../../src/adapters/systemClock';
import { countWaiting } from '../../src/domain/queue';
import { preferencesInputSchema } from '../../src/domain/setupInput';
import { loadStatus } from '../../src/services/loadStatus';
import { sendNow } from '../../src/services/sendNow';
import { updateSettings } from '../../src/storage/settingsRepository';
import { createFakeDevice } from '../fakes/fakeDevice';
import { type GpxPoint, parseGpxTrack } from '../node/parseGpxTrack';
import { readSampleFile } from '../node/sampleFiles';
import { createSqlJsStorage } from '../node/sqlJsStorage';
import { pairServer, setMode } from '../seeding/seedData';
import { startAppProcess } from '../seeding/simulatedApp';
import { resolveCallerPath } from './resolveCallerPath';
import { getErrorMessage, runCommand } from './runCommand';

const FIX_ACCURACY_M = 5;

type Options = { serverUrl: string; token: string; thresholdM: string };

/** The message leaves out the value, which can be the token. */
function parseOption<Value>(optionName: string, schema: ZodType<Value>, text: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new Error(`${optionName} is invalid. ${result.error.issues[0]?.message}`);
  }
  return result.data;
}

async function readGpxFile(file: string): Promise<GpxPoint[]> {
  try {
    return parseGpxTrack(await readFile(resolveCallerPath(file), 'utf8'));
  } catch (error) {
    throw new Error(`${file}: ${getErrorMessage(error)}`);
  }
}

async function replayTrack(file: string, options: Options): Promise<void> {
  const serverUrl = parseOption('--server-url', serverUrlSchema, options.serverUrl);
  const token = parseOption('--token', tokenSchema, options.token);
  const thresholdSchema = preferencesInputSchema.shape.distanceThresholdM;
  const distanceThresholdM = parseOption('--threshold-m', thresholdSchema, options.thresholdM);
  const points = await readGpxFile(file);

  const device = createFakeDevice({ readSampleFile });
  const context = await startAppProcess(device, {
    openConnection: createSqlJsStorage().openConnection,
    http: createFetchHttpClient(fetch),
    clock: createSystemClock(),
    logError,
  })();
  const app = { device, context };
  await updateSettings(context.database, { distanceThresholdM });
  await setMode(app, 'manual');
  await pairServer(app, serverUrl, token);

  // One delivery per point keeps the file's order, because the app sorts each delivery by time.
  for (const point of points) {
    await device.location.deliver([{ ...point, accuracyM: FIX_ACCURACY_M, speedMps: null }]);
  }
  const result = await sendNow(context);

  const { counts, issues } = await loadStatus(context);
  const { sent, pending, failed } = counts.positions;
  if (result.kind === 'completed' && result.lastError !== null && pending + failed > 0) {
    console.error(`Not every position was sent: ${result.lastError}`);
  }
  console.log(
    JSON.stringify({
      fixCount: points.length,
      storedCount: sent + countWaiting(counts.positions),
      sentCount: sent,
      pendingCount: pending,
      failedCount: failed,
      issueCodes: issues.map(({ code }) => code),
    }),
  );
}

runCommand(
  new Command('replay')
    .description("Records a GPX track with the app's services, then sends it in one cycle.")
    .argument('<file>', 'a GPX file')
    .requiredOption('--server-url <url>', 'the server that receives the positions')
    .requiredOption('--token <token>', "the server's token")
    .option('--threshold-m <metres>', 'the distance between stored positions', '50')
    .action(replayTrack),
);
