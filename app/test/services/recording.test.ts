import { setMode } from '../../dev/seeding/seedData';
import { DAY_MS } from '../../src/domain/time';
import { deletePositions } from '../../src/services/editQueue';
import { savePreferences } from '../../src/services/saveSettings';
import { sendNow } from '../../src/services/sendNow';
import { handleFixes, handleForegroundTimer } from '../../src/services/triggers';
import { buildSummary } from '../../src/ui/status/buildSummary';
import { buildFix, DEFAULT_PREFERENCES, NOW_MS } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { readCounts, readIssueCodes, readRows } from '../support/queueState';

/** Fixes 60 m and one second apart, starting at `firstIndex` steps from the origin. */
function buildSpacedFixes(fixCount: number, firstIndex = 0) {
  return Array.from({ length: fixCount }, (_, offset) => firstIndex + offset).map((index) =>
    buildFix({ distanceFromOriginM: 60 * index, timeMs: NOW_MS + 1000 * index }),
  );
}

async function readHeadline(app: TestApp) {
  return buildSummary(await app.loadStatus(), app.device.ui.locale).headline;
}

describe('storing fixes', () => {
  test('stores the same fix from three concurrent deliveries once', async () => {
    const app = await createTestApp();
    await handleFixes(app.context, buildSpacedFixes(1));

    await Promise.all([1, 2, 3].map(() => handleFixes(app.context, buildSpacedFixes(1, 1))));

    expect(await readRows(app)).toHaveLength(1);
  });

  test('stores each fix of a repeated delivery once', async () => {
    const app = await createTestApp();
    await handleFixes(app.context, buildSpacedFixes(1));

    await handleFixes(app.context, buildSpacedFixes(3, 1));
    await handleFixes(app.context, buildSpacedFixes(3, 1));

    expect(await readRows(app)).toHaveLength(3);
  });

  test.each([
    ['20 years ago', -20 * 365 * DAY_MS],
    ['next year', 365 * DAY_MS],
  ])('delivers a fix dated %s and the fixes after it', async (_description, offsetMs) => {
    const app = await createTestApp();
    await handleFixes(app.context, buildSpacedFixes(1));

    await handleFixes(app.context, [{ ...buildSpacedFixes(1, 1)[0], timeMs: NOW_MS + offsetMs }]);
    await handleFixes(app.context, buildSpacedFixes(19, 2));

    expect(await readCounts(app)).toMatchObject({ sent: 20, pending: 0 });
  });

  test('drops fixes that arrive after Pause', async () => {
    const app = await createTestApp({ mode: 'paused' });

    await handleFixes(app.context, buildSpacedFixes(5));

    expect(await readRows(app)).toEqual([]);
  });

  test('keeps the reference point when all positions are cleared', async () => {
    const app = await createTestApp();
    await handleFixes(app.context, buildSpacedFixes(3));
    await deletePositions(app.context);

    await handleFixes(app.context, buildSpacedFixes(1, 3));

    expect(await readRows(app)).toHaveLength(1);
  });

  test('gives each position a version 7 UUID', async () => {
    const app = await createTestApp();

    await handleFixes(app.context, buildSpacedFixes(2));

    const [{ id }] = await readRows(app);
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  });

  test('applies a changed threshold to the next fix', async () => {
    const app = await createTestApp();
    await handleFixes(app.context, buildSpacedFixes(1));

    await savePreferences(app.context, { ...DEFAULT_PREFERENCES, distanceThresholdM: 100 });
    await handleFixes(app.context, buildSpacedFixes(4, 1));

    expect(await readRows(app)).toHaveLength(2);
  });
});

describe('location updates', () => {
  test('restarts a lost location task when the app opens', async () => {
    const app = await createTestApp({ mode: 'auto' });
    app.device.location.removeTask();
    await app.restart();

    await app.open();

    expect(app.device.location.isStarted()).toBe(true);
  });

  test('passes a changed threshold to the system', async () => {
    const app = await createTestApp({ mode: 'auto' });

    await savePreferences(app.context, { ...DEFAULT_PREFERENCES, distanceThresholdM: 200 });

    expect(app.device.location.distanceIntervalM).toBe(200);
  });

  test('stops updates in Paused', async () => {
    const app = await createTestApp({ mode: 'auto' });

    await setMode(app, 'paused');

    expect(app.device.location.isStarted()).toBe(false);
  });

  test('raises recording_failed when updates do not start', async () => {
    const app = await createTestApp();
    app.device.location.startError = new Error('The service could not start');

    await app.open();

    expect(await readIssueCodes(app)).toEqual(['recording_failed']);
  });

  test('starts updates when location services are switched on while the app is open', async () => {
    const app = await createTestApp();
    app.device.location.access.areServicesEnabled = false;
    await app.open();

    app.device.location.access.areServicesEnabled = true;
    await handleForegroundTimer(app.context);

    expect(app.device.location.isStarted()).toBe(true);
  });

  test.each([
    [{ permission: 'undetermined' }, 'location_denied'],
    [{ permission: 'denied' }, 'location_denied'],
    [{ isPrecise: false }, 'location_imprecise'],
    [{ areServicesEnabled: false }, 'location_services_off'],
    [{ isBlockedByFutureFix: true }, 'recording_failed'],
  ])('with access %j, says "Not recording" and raises %s', async (access, code) => {
    const app = await createTestApp();
    Object.assign(app.device.location.access, access);

    await app.open();

    expect(await readHeadline(app)).toBe('Not recording');
    expect(await readIssueCodes(app)).toEqual([code]);
  });
});

describe('a full disk', () => {
  async function createAppOnFullDisk() {
    const app = await createTestApp({ mode: 'manual' });
    await handleFixes(app.context, buildSpacedFixes(11));
    app.storage.setDiskFull(true);
    await handleFixes(app.context, buildSpacedFixes(200, 11));
    return app;
  }

  test('raises storage_low', async () => {
    const app = await createAppOnFullDisk();

    expect(await readIssueCodes(app)).toEqual(['storage_low']);
  });

  test('makes the summary say "Not recording"', async () => {
    const app = await createAppOnFullDisk();

    expect(await readHeadline(app)).toBe('Not recording');
  });

  test('leaves the stored positions intact', async () => {
    const app = await createAppOnFullDisk();
    app.storage.setDiskFull(false);
    await app.restart();

    await sendNow(app.context);

    expect(app.server.getPositions()).toHaveLength(10);
  });

  test('clears the Issue once a position is stored again', async () => {
    const app = await createAppOnFullDisk();
    app.storage.setDiskFull(false);

    await handleFixes(app.context, buildSpacedFixes(1, 300));

    expect(await readIssueCodes(app)).toEqual([]);
  });
});
