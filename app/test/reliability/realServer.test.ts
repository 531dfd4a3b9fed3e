import { insertPositionBacklog } from '../../dev/seeding/insertPositionBacklog';
import { addPhotos, addWorkout, pairServer } from '../../dev/seeding/seedData';
import { HOUR_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { testConnection } from '../../src/services/testConnection';
import { handleBackgroundTask } from '../../src/services/triggers';
import { listSendLogEntries } from '../../src/storage/sendLogRepository';
import { buildLibraryPhoto } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { type RealServer, startRealServer } from '../support/realServer';
import { waitUntil } from '../support/waitUntil';

const TEST_TIMEOUT_MS = 180_000;

async function setUpPairedApp(mode: 'auto' | 'manual') {
  const server = await startRealServer();
  const app = await createTestApp({ mode, isPaired: false });
  await pairServer(app, server.url, server.token);
  return { app, server };
}

async function listServerPositions({ database }: RealServer): Promise<string[]> {
  const rows = await database.queryRows('SELECT id, lat, lon FROM positions ORDER BY id');
  return rows.map(({ id, lat, lon }) => `${id} ${lat} ${lon}`);
}

async function listPhonePositions({ context }: TestApp, state: string): Promise<string[]> {
  const rows = await context.database.queryRows<{ id: string; lat: number; lon: number }>(
    'SELECT id, lat, lon FROM positions WHERE state = ? ORDER BY id',
    [state],
  );
  return rows.map(({ id, lat, lon }) => `${id} ${lat} ${lon}`);
}

/** Starts Auto mode's next attempt, after any backoff. */
function runBackgroundTask({ context, device }: TestApp): Promise<void> {
  device.clock.jump(HOUR_MS);
  return handleBackgroundTask(context);
}

test(
  'each of 50,000 positions arrives exactly once when the server is killed during the send',
  async () => {
    const { app, server } = await setUpPairedApp('auto');
    await insertPositionBacklog(app, 50_000);
    const recordedPositions = await listPhonePositions(app, 'pending');

    for (const killAtRowCount of [5000, 15_000, 25_000]) {
      const sending = runBackgroundTask(app);
      await waitUntil(async () => {
        const [row] = await server.database.queryRows('SELECT count(*)::integer FROM positions');
        return row.count >= killAtRowCount;
      });
      await server.kill();
      await sending;
      const { issues } = await app.loadStatus();
      expect(issues.map((issue) => issue.code)).toEqual(['server_unreachable']);
      await server.restart();
    }
    await runBackgroundTask(app);

    expect(recordedPositions).toHaveLength(50_000);
    expect(await listServerPositions(server)).toEqual(recordedPositions);
    expect(await listPhonePositions(app, 'sent')).toEqual(recordedPositions);
  },
  TEST_TIMEOUT_MS,
);

test(
  'a compressed five-hour workout arrives with all 18,000 route points and heart-rate samples',
  async () => {
    const { app, server } = await setUpPairedApp('manual');
    // The response to the connection test advertises gzip.
    const config = { serverUrl: server.url, token: server.token, extraHeaders: [] };
    await testConnection(app.context, config);
    const workout = await addWorkout(app, { durationMinutes: 300, sampleCount: 18_000 });

    await sendNow(app.context);

    const readSeries = (table: string, columns: string) =>
      server.database.queryRows(
        `SELECT extract(epoch FROM recorded_at)::float8 * 1000 AS "timeMs", ${columns}
         FROM ${table} ORDER BY sample_index`,
      );
    const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));
    expect(workout.route).toHaveLength(18_000);
    expect(await readSeries('workout_heart_rates', 'bpm')).toEqual(workout.heartRate);
    expect(await readSeries('workout_route_points', 'lat, lon')).toEqual(
      workout.route.map(({ timeMs, lat, lon }) => ({
        timeMs,
        lat: roundDegrees(lat),
        lon: roundDegrees(lon),
      })),
    );
    const [request] = await listSendLogEntries(app.context.database);
    const uncompressedTimestampByteCount = 2 * 18_000 * '2026-06-16T08:00:00Z'.length;
    expect(request).toMatchObject({ kind: 'workouts', outcome: 'sent' });
    expect(request.byteCount).toBeLessThan(uncompressedTimestampByteCount);
  },
  TEST_TIMEOUT_MS,
);

test(
  'a photo arrives with the bytes of its copy, its time and its coordinates',
  async () => {
    const { app, server } = await setUpPairedApp('manual');
    const photo = buildLibraryPhoto(0);
    await addPhotos(app, [photo]);
    const [copyBytes] = app.device.photoFiles.files.values();

    await sendNow(app.context);

    const rows = await server.database.queryRows(
      `SELECT extract(epoch FROM taken_at)::float8 * 1000 AS "takenAtMs", lat, lon,
         encode(jpeg, 'hex') AS "jpegHex"
       FROM photos`,
    );
    expect(rows).toEqual([
      {
        takenAtMs: Date.parse(photo.sample.takenAt),
        lat: expect.closeTo(photo.sample.coordinates.lat, 5),
        lon: expect.closeTo(photo.sample.coordinates.lon, 5),
        jpegHex: Buffer.from(copyBytes).toString('hex'),
      },
    ]);
  },
  TEST_TIMEOUT_MS,
);
