import { addPhotos, recordTrack, setMode } from '../../dev/seeding/seedData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { forgetServer, saveMode } from '../../src/services/saveSettings';
import { sendNow } from '../../src/services/sendNow';
import { getNextAttempt } from '../../src/services/sendSchedule';
import {
  handleBackgroundTask,
  handleForeground,
  handleReconnection,
} from '../../src/services/triggers';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { readCounts, readIssueCodes } from '../support/queueState';

const RATE_LIMITED = { status: 429, headers: { 'retry-after': '600' } };

async function runBackgroundTaskAfter(app: TestApp, durationMs: number) {
  app.device.clock.jump(durationMs);
  await handleBackgroundTask(app.context);
}

async function readRetryDelayMinutes(app: TestApp) {
  const { dueAtMs } = await getNextAttempt(app.context);
  return (dueAtMs - app.device.clock.getNowMs()) / MINUTE_MS;
}

/** An app in Auto mode whose first request, of 20 positions, got `reply`. */
async function createAppAfterReply(reply) {
  const app = await createTestApp();
  await recordTrack(app, 20);
  app.server.replyOnce(reply);
  await handleBackgroundTask(app.context);
  return app;
}

describe('Auto mode', () => {
  test.each([
    [19, 0],
    [20, 1],
  ])('with %d pending positions makes %d requests', async (positionCount, requestCount) => {
    const app = await createTestApp();
    await recordTrack(app, positionCount);

    await handleBackgroundTask(app.context);

    expect(app.server.requests).toHaveLength(requestCount);
  });

  test('sends five positions when a background task runs after 15 minutes', async () => {
    const app = await createTestApp();
    await recordTrack(app, 5);
    await app.restart();

    await runBackgroundTaskAfter(app, 15 * MINUTE_MS);

    expect(await readCounts(app)).toMatchObject({ sent: 5 });
  });

  test('counts the 15 minutes from when an item was queued', async () => {
    const app = await createTestApp();
    await recordTrack(app, 5, { endMs: app.device.clock.getNowMs() - HOUR_MS });

    await runBackgroundTaskAfter(app, 15 * MINUTE_MS - 1);

    expect(app.server.requests).toEqual([]);
  });

  test('sends at once when the clock was set back', async () => {
    const app = await createTestApp();
    await recordTrack(app, 5);

    await runBackgroundTaskAfter(app, -DAY_MS);

    expect(await readCounts(app)).toMatchObject({ sent: 5 });
  });

  test('sends a single position when the app comes to the foreground', async () => {
    const app = await createTestApp();
    await recordTrack(app, 1);

    await app.open();

    expect(await readCounts(app)).toMatchObject({ sent: 1 });
  });

  test('makes no request while offline', async () => {
    const app = await createTestApp();
    await recordTrack(app, 20);
    app.device.network.setConnected(false);

    await app.open();

    expect(app.server.requests).toEqual([]);
  });

  test('sends each position once when triggers overlap', async () => {
    const app = await createTestApp();
    await recordTrack(app, 20);

    await Promise.all(
      [handleBackgroundTask, handleForeground, handleReconnection].map((handle) =>
        handle(app.context),
      ),
    );

    expect(app.server.getPositions()).toHaveLength(20);
  });

  test.each([
    ['switching to Manual', (app) => saveMode(app.context, 'manual')],
    ['switching to Paused', (app) => saveMode(app.context, 'paused')],
    ['forgetting the server', (app) => forgetServer(app.context)],
  ])('ends its cycle after the request in flight on %s', async (_description, interrupt) => {
    const app = await createTestApp();
    await recordTrack(app, 501);
    app.server.replyOnce(() => interrupt(app).then(() => 200));

    await handleBackgroundTask(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 500, pending: 1 });
  });
});

test.each(['manual', 'paused'] as const)('mode %s sends nothing on any trigger', async (mode) => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 20);
  await setMode(app, mode);

  await app.open();
  await runBackgroundTaskAfter(app, HOUR_MS);
  await handleReconnection(app.context);

  expect(app.server.requests).toEqual([]);
});

test('a restart returns items in sending to pending', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 3);
  app.server.reply('hang');
  sendNow(app.context).catch(() => undefined);
  await app.server.waitForRequestCount(1);

  await app.restart();

  expect(await readCounts(app)).toMatchObject({ pending: 3, sending: 0 });
});

describe('backoff', () => {
  test('waits 1, 5, 15 and then always 60 minutes', async () => {
    const app = await createAppAfterReply(500);
    app.server.reply(500);
    const delaysMinutes = [];

    for (let index = 0; index < 5; index += 1) {
      delaysMinutes.push(await readRetryDelayMinutes(app));
      await runBackgroundTaskAfter(app, delaysMinutes[index] * MINUTE_MS);
    }

    expect(delaysMinutes).toEqual([1, 5, 15, 60, 60]);
  });

  test('makes no request before the deadline', async () => {
    const app = await createAppAfterReply(500);

    await runBackgroundTaskAfter(app, MINUTE_MS - 1);

    expect(app.server.requests).toHaveLength(1);
  });

  test('of photos does not delay positions', async () => {
    const app = await createTestApp();
    await addPhotos(app, 1);
    app.server.replyTo('/photos', 500);
    await handleForeground(app.context);

    await recordTrack(app, 20);
    await handleBackgroundTask(app.context);

    expect(app.server.requests.map((request) => request.path)).toEqual(['/photos', '/positions']);
  });

  test.each([handleForeground, handleReconnection])('ends on %p', async (handle) => {
    const app = await createAppAfterReply(500);

    await handle(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 20 });
  });

  test('respects Retry-After on every trigger after a restart', async () => {
    const app = await createAppAfterReply(RATE_LIMITED);
    await app.restart();

    await app.open();
    await handleReconnection(app.context);
    await runBackgroundTaskAfter(app, 10 * MINUTE_MS - 1);

    expect(app.server.requests).toHaveLength(1);
  });

  test('caps Retry-After at 60 minutes', async () => {
    const app = await createAppAfterReply({ status: 429, headers: { 'retry-after': '86400' } });

    expect(await readRetryDelayMinutes(app)).toBe(60);
  });

  test('ends on "Send now", even with Retry-After', async () => {
    const app = await createAppAfterReply(RATE_LIMITED);
    await setMode(app, 'manual');

    await sendNow(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 20 });
  });

  test('clears its Issue when a request succeeds', async () => {
    const app = await createAppAfterReply(500);

    await runBackgroundTaskAfter(app, MINUTE_MS);

    expect(await readIssueCodes(app)).toEqual([]);
  });
});

describe('a DNS failure', () => {
  async function createAppAfterDnsFailure() {
    const app = await createTestApp();
    await recordTrack(app, 20);
    const dnsError = new Error('Unable to resolve host "trips.example.org"');
    jest.spyOn(app.context.http, 'post').mockRejectedValueOnce(dnsError);
    await handleBackgroundTask(app.context);
    return app;
  }

  test('is named in the Issue', async () => {
    const app = await createAppAfterDnsFailure();

    const [issue] = (await app.loadStatus()).issues;

    expect(issue.message).toMatch(/name could not be found/);
  });

  test('is retried automatically', async () => {
    const app = await createAppAfterDnsFailure();

    await runBackgroundTaskAfter(app, MINUTE_MS);

    expect(await readCounts(app)).toMatchObject({ sent: 20 });
  });
});

test('a refused token stops every automatic request, also after a restart', async () => {
  const app = await createAppAfterReply(401);
  await app.restart();

  await app.open();
  await runBackgroundTaskAfter(app, DAY_MS);

  expect(app.server.requests).toHaveLength(1);
});

describe('a token that cannot be read', () => {
  async function createLockedApp() {
    const app = await createTestApp({ mode: 'auto' });
    await recordTrack(app, 20);
    app.device.credentialStore.isLocked = true;
    await app.restart();
    await app.device.location.moveBy(120);
    return app;
  }

  test('does not stop recording', async () => {
    const app = await createLockedApp();

    expect(await readCounts(app)).toMatchObject({ pending: 22 });
  });

  test('is neither no_server nor token_refused', async () => {
    const app = await createLockedApp();

    expect(await readIssueCodes(app)).toEqual(['token_unreadable']);
  });

  test('is kept and used once the phone is unlocked', async () => {
    const app = await createLockedApp();
    app.device.credentialStore.isLocked = false;

    await handleBackgroundTask(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 22 });
  });
});
