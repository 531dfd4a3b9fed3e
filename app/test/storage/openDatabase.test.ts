import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createFakeHttpClient } from '../../dev/fakes/fakeHttpClient';
import { readSampleFile } from '../../dev/node/sampleFiles';
import { createSqlJsStorage } from '../../dev/node/sqlJsStorage';
import { createContextLoader, openContext } from '../../src/services/openContext';
import { NewerDatabaseError, SCHEMA_VERSION } from '../../src/storage/migrateDatabase';
import { readSettings, updateSettings } from '../../src/storage/settingsRepository';

function createPorts() {
  const device = createFakeDevice({ readSampleFile });
  const storage = createSqlJsStorage();
  const http = createFakeHttpClient(device.clock);
  return { storage, ports: { ...device, http, openConnection: storage.openConnection } };
}

test('a fresh install is in Auto with the default preferences', async () => {
  const { database } = await openContext(createPorts().ports);

  expect(await readSettings(database)).toMatchObject({
    mode: 'auto',
    serverUrl: null,
    distanceThresholdM: 50,
    isWorkoutSyncEnabled: true,
    workoutLookbackDays: 30,
  });
});

test('a fresh install deletes the credentials of an earlier one', async () => {
  const { ports } = createPorts();
  ports.credentialStore.credentials = { origin: 'https://a.example', token: 'a', extraHeaders: [] };

  await openContext(ports);

  expect(ports.credentialStore.credentials).toBeNull();
});

test('a database from a newer app version is refused and left untouched', async () => {
  const { ports, storage } = createPorts();
  const { database } = await openContext(ports);
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytesBefore = storage.exportBytes();

  await expect(openContext(ports)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(storage.exportBytes(), bytesBefore)).toBe(0);
});

test('concurrent callers share one context', async () => {
  const loadContext = createContextLoader(createPorts().ports);

  const [first, second] = await Promise.all([loadContext(), loadContext()]);

  expect(first).toBe(second);
});

test('a failed open is tried again by the next caller', async () => {
  const { ports } = createPorts();
  jest.spyOn(ports, 'openConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  const loadContext = createContextLoader(ports);
  await expect(loadContext()).rejects.toThrow('disk I/O error');

  await expect(loadContext()).resolves.toHaveProperty('database');
});

test('a failed transaction rolls back its own writes and no concurrent one', async () => {
  const { database } = await openContext(createPorts().ports);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await updateSettings(transaction, { mode: 'paused' });
      throw new Error('Transaction failed');
    }),
    updateSettings(database, { distanceThresholdM: 200 }),
  ]);

  expect(await readSettings(database)).toMatchObject({ mode: 'auto', distanceThresholdM: 200 });
});
