import { addWorkout, recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import { deleteItem } from '../../src/services/editQueue';
import { addWorkoutRoute, dismissRouteConsent } from '../../src/services/routeConsent';
import { savePreferences } from '../../src/services/saveSettings';
import { saveZone } from '../../src/services/saveZone';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask, handleForeground } from '../../src/services/triggers';
import { buildWorkout, DEFAULT_PREFERENCES, NOW_MS, ORIGIN } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { readCounts, readIssueCodes, readRows } from '../support/queueState';
import { waitUntil } from '../support/waitUntil';

const getSentBodies = (app: TestApp) => app.server.getRequests('/workouts').map(({ body }) => body);

function buildWorkoutsAged(...ageDays: number[]) {
  return ageDays.map((days) =>
    buildWorkout({ sourceId: `${days} days old`, endMs: NOW_MS - days * DAY_MS }),
  );
}

async function readSourceIds(app: TestApp) {
  return (await readRows(app, 'workouts')).map((row) => row.source_id);
}

describe('reading', () => {
  test('covers the look-back period, across pages', async () => {
    const app = await createTestApp();
    app.device.health.pageSize = 1;
    app.device.health.addWorkouts(...buildWorkoutsAged(31, 29, 1));

    await app.open();

    expect(await readSourceIds(app)).toEqual(['29 days old', '1 days old']);
  });

  test('continues from the anchor', async () => {
    const app = await createTestApp();
    await addWorkout(app);
    const readChanges = jest.spyOn(app.device.health, 'readChanges');

    await handleForeground(app.context);

    expect(readChanges.mock.calls).toMatchObject([[{ anchor: '1' }]]);
  });

  test('adds the older days when the look-back is raised', async () => {
    const app = await createTestApp();
    app.device.health.addWorkouts(...buildWorkoutsAged(50, 1));
    await app.open();

    await savePreferences(app.context, { ...DEFAULT_PREFERENCES, workoutLookbackDays: 60 });
    await waitForIdle(app);

    expect(await readSourceIds(app)).toEqual(['1 days old', '50 days old']);
  });

  test('does not happen in Paused', async () => {
    const app = await createTestApp({ mode: 'paused' });

    await app.open();

    expect(app.device.health.readCount).toBe(0);
  });

  test('does not happen with sync off', async () => {
    const app = await createTestApp();
    await savePreferences(app.context, { ...DEFAULT_PREFERENCES, isWorkoutSyncEnabled: false });

    await addWorkout(app);

    expect(await readSourceIds(app)).toEqual([]);
  });

  test('leaves invalid samples out and keeps the workout', async () => {
    const app = await createTestApp();
    const heartRate = [NaN, 120.4].map((bpm) => ({ timeMs: NOW_MS, bpm }));
    const route = [95, 48].map((lat) => ({ timeMs: NOW_MS, lat, lon: 16 }));
    await addWorkout(app, { heartRate, route });

    await app.open();

    expect(getSentBodies(app)).toMatchObject([{ heartRate: [{ bpm: 120 }], route: [{ lat: 48 }] }]);
  });

  test('gives the hint when it finds nothing', async () => {
    const app = await createTestApp();

    await app.open();

    expect(await app.loadStatus()).toMatchObject({ healthHint: 'no_workouts', issues: [] });
  });

  test('raises health_denied for a denial that can be detected', async () => {
    const app = await createTestApp();

    app.device.health.access = 'denied';

    expect(await readIssueCodes(app)).toEqual(['health_denied']);
  });
});

describe('a failed read', () => {
  test('is logged', async () => {
    const app = await createTestApp();
    app.device.health.isLocked = true;

    await app.open();

    expect(app.device.loggedErrors).toMatchObject([{ message: 'importWorkouts failed' }]);
  });

  test('keeps the anchor, so that the next read finds the same workouts', async () => {
    const app = await createTestApp();
    app.device.health.addWorkouts(...buildWorkoutsAged(2, 1));
    app.device.health.unreadableSourceIds.add('1 days old');
    await app.open();

    app.device.health.unreadableSourceIds.clear();
    await handleForeground(app.context);

    expect(await readSourceIds(app)).toEqual(['2 days old', '1 days old']);
  });

  test('that never ends does not block later positions', async () => {
    const app = await createTestApp();
    app.device.health.readGate.close();
    void handleForeground(app.context);
    await waitUntil(() => app.device.health.readGate.countBlockedCalls() === 1);
    await recordTrack(app, 20);

    app.device.clock.jump(MINUTE_MS);
    void handleBackgroundTask(app.context);

    await waitUntil(async () => expect(await readCounts(app)).toMatchObject({ sent: 20 }));
  });
});

describe('deduplication', () => {
  async function readAgainFromStart(app: TestApp) {
    await savePreferences(app.context, { ...DEFAULT_PREFERENCES, workoutLookbackDays: 365 });
    await waitForIdle(app);
  }

  test('outlives the 24-hour purge', async () => {
    const app = await createTestApp();
    await addWorkout(app);
    await app.open();
    app.device.clock.jump(DAY_MS);
    await handleBackgroundTask(app.context);

    await readAgainFromStart(app);

    expect(await readSourceIds(app)).toEqual([]);
  });

  test('keeps a deleted workout from returning', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await addWorkout(app);
    await deleteItem(app.context, 'workouts', (await readRows(app, 'workouts'))[0].id);

    await readAgainFromStart(app);

    expect(await readSourceIds(app)).toEqual([]);
  });
});

describe('late samples', () => {
  test.each(['route', 'heartRate'])('send the workout again with its %s', async (series) => {
    const app = await createTestApp({ mode: 'manual' });
    const { sourceId } = await addWorkout(app, { route: [], heartRate: [] });
    await sendNow(app.context);

    app.device.health.updateWorkout(sourceId, { [series]: buildWorkout()[series] });
    await sendNow(app.context);

    const [first, second] = getSentBodies(app);
    expect(first[series]).toEqual([]);
    expect(second.id).toBe(first.id);
    expect(second[series]).toHaveLength(12);
  });

  test('replace a single resting heart-rate sample', async () => {
    const app = await createTestApp({ mode: 'manual' });
    const { heartRate } = buildWorkout();
    const { sourceId } = await addWorkout(app, { heartRate: heartRate.slice(0, 1) });
    await sendNow(app.context);

    app.device.health.updateWorkout(sourceId, { heartRate });
    await sendNow(app.context);

    expect(getSentBodies(app).map((body) => body.heartRate.length)).toEqual([1, 12]);
  });

  test('include a distance that was missing', async () => {
    const app = await createTestApp({ mode: 'manual' });
    const { sourceId } = await addWorkout(app, { route: [], distanceM: null });
    await sendNow(app.context);

    app.device.health.updateWorkout(sourceId, { distanceM: 5000 });
    await sendNow(app.context);

    expect(getSentBodies(app).map((body) => body.distanceM)).toEqual([null, 5000]);
  });

  test('that never arrive cause no second request', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await addWorkout(app, { route: [] });

    await sendNow(app.context);
    await sendNow(app.context);

    expect(getSentBodies(app)).toHaveLength(1);
  });

  test('are not expected for a route that a private zone emptied', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await saveZone(app.context, { name: 'Home', ...ORIGIN, radiusM: 2000 });
    await addWorkout(app, { durationMinutes: 2 });
    const readWorkout = jest.spyOn(app.device.health, 'readWorkout');

    await sendNow(app.context);

    expect(getSentBodies(app)).toMatchObject([{ route: [] }]);
    expect(readWorkout).not.toHaveBeenCalled();
  });

  test('of one workout arrive although another workout is unreadable', async () => {
    const app = await createTestApp({ mode: 'manual' });
    const older = await addWorkout(app, { route: [], endMs: NOW_MS - DAY_MS });
    const newer = await addWorkout(app, { route: [] });
    app.device.health.unreadableSourceIds.add(newer.sourceId);
    app.device.health.updateWorkout(older.sourceId, { route: buildWorkout().route });

    await sendNow(app.context);

    expect(getSentBodies(app)[0].route).toHaveLength(12);
  });
});

describe('a route that needs consent', () => {
  async function createAppAwaitingConsent() {
    const app = await createTestApp({ mode: 'manual' });
    await addWorkout(app, { isRouteConsentRequired: true, sampleCount: 12 });
    await sendNow(app.context);
    const [workout] = (await app.loadStatus()).workoutsNeedingRouteConsent;
    return { app, workout };
  }

  test('is sent under the same id once the user consents', async () => {
    const { app, workout } = await createAppAwaitingConsent();

    await addWorkoutRoute(app.context, workout);
    await sendNow(app.context);

    expect(getSentBodies(app).map(({ id, route }) => [id, route.length])).toEqual([
      [workout.id, 0],
      [workout.id, 12],
    ]);
  });

  test('keeps its workout from being purged', async () => {
    const { app } = await createAppAwaitingConsent();

    app.device.clock.jump(2 * DAY_MS);
    await handleBackgroundTask(app.context);

    expect(await readRows(app, 'workouts')).toHaveLength(1);
  });

  test('is not offered again after the user dismisses it', async () => {
    const { app, workout } = await createAppAwaitingConsent();

    await dismissRouteConsent(app.context, workout.id);
    await handleForeground(app.context);

    expect((await app.loadStatus()).workoutsNeedingRouteConsent).toEqual([]);
  });
});
