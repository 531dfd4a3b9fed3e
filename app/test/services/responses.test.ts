import { addPhotos, addWorkout, DEV_TOKEN, recordTrack } from '../../dev/seeding/seedData';
import { SECOND_MS } from '../../src/domain/time';
import { listSendLogEntries } from '../../src/storage/sendLogRepository';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask } from '../../src/services/triggers';
import { NOW_MS } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { readCounts, readIssueCodes, readRows } from '../support/queueState';
import { startStubServer } from '../support/stubServer';

const WEB_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><title>Sign in</title>',
};

async function createAppWithPositions(positionCount: number) {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, positionCount);
  return app;
}

async function createAppWithEachKind() {
  const app = await createAppWithPositions(2);
  await addWorkout(app);
  await addPhotos(app, 1);
  return app;
}

describe('a confirmation', () => {
  test.each([
    ['an empty 200', 200],
    ['a 204', 204],
    ['a plain OK labelled as HTML', { ...WEB_PAGE, body: 'OK' }],
    ['a JSON body', { status: 201, body: '{"stored":2}' }],
  ])('is %s', async (_description, reply) => {
    const app = await createAppWithPositions(2);
    app.server.reply(reply);

    await sendNow(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 2, pending: 0 });
  });

  test('is not a catch-all web page that answers 200', async () => {
    const app = await createAppWithPositions(1);
    app.server.reply(WEB_PAGE);

    await sendNow(app.context);

    expect(await readRows(app)).toMatchObject([{ state: 'pending', attempt_count: 1 }]);
  });

  test('is not a 302 to a login page that answers 200', async () => {
    const app = await createAppWithPositions(1);
    const loginServer = await startStubServer();
    app.server.reply({ status: 302, headers: { location: `${loginServer.url}/login` } });

    await sendNow(app.context);

    expect(await readRows(app)).toMatchObject([{ state: 'pending', attempt_count: 1 }]);
    expect(loginServer.requests).toEqual([]);
  });

  test('updates the time of the last send', async () => {
    const app = await createAppWithPositions(1);

    await sendNow(app.context);

    expect((await app.loadStatus()).settings.lastSendAtMs).toBe(NOW_MS);
  });
});

describe('requests', () => {
  test('carry the token on all three routes', async () => {
    const app = await createAppWithEachKind();

    await sendNow(app.context);

    expect(app.server.requests.map(({ path, headers }) => [path, headers.authorization])).toEqual([
      ['/positions', `Bearer ${DEV_TOKEN}`],
      ['/workouts', `Bearer ${DEV_TOKEN}`],
      ['/photos', `Bearer ${DEV_TOKEN}`],
    ]);
  });

  test('hold at most 500 positions', async () => {
    const app = await createAppWithPositions(1001);

    await sendNow(app.context);

    expect(app.server.requests.map(({ body }) => body.positions.length)).toEqual([500, 500, 1]);
  });

  test('hold the positions oldest first, in whole UTC seconds', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 1, { endMs: Date.parse('2026-06-15T10:00:00.900Z') });
    await recordTrack(app, 1, { endMs: Date.parse('2026-06-15T09:00:00.100Z') });

    await sendNow(app.context);

    expect(app.server.getPositions().map((position) => position.recordedAt)).toEqual([
      '2026-06-15T09:00:00Z',
      '2026-06-15T10:00:00Z',
    ]);
  });

  test('repeat the same ids after the server stored a batch and answered 500', async () => {
    const app = await createAppWithPositions(3);
    app.server.replyOnce(500);

    await sendNow(app.context);
    await sendNow(app.context);

    const [first, retry] = app.server.requests;
    expect(retry.body).toEqual(first.body);
  });
});

describe('a rejected batch', () => {
  test('drains 5,000 positions against a 16 kB body limit', async () => {
    const app = await createAppWithPositions(5000);
    app.server.reply(({ byteCount }) => (byteCount > 16_000 ? 413 : 200));

    await sendNow(app.context);

    expect(await readCounts(app)).toMatchObject({ sent: 5000, pending: 0, failed: 0 });
  });

  test.each([0, 317, 499])('fails only the rejected position at index %d of 500', async (index) => {
    const app = await createAppWithPositions(500);
    const rejectedId = (await readRows(app))[index].id;
    app.server.reply(({ body }) =>
      body.positions.some(({ id }) => id === rejectedId) ? 422 : 200,
    );

    await sendNow(app.context);

    const unsentRows = (await readRows(app)).filter((row) => row.state !== 'sent');
    expect(unsentRows).toMatchObject([{ id: rejectedId, state: 'failed' }]);
  });

  test('returns to the full size after the rejected position has failed', async () => {
    const app = await createAppWithPositions(501);
    const rejectedId = (await readRows(app))[0].id;
    app.server.reply(({ body }) => (body.positions[0].id === rejectedId ? 400 : 200));

    await sendNow(app.context);

    expect(app.server.requests.at(-1).body.positions).toHaveLength(500);
  });

  test('fails whole after 20 rejected batches in one cycle', async () => {
    const app = await createAppWithPositions(1000);
    app.server.reply(400);

    await sendNow(app.context);

    // Two positions fail alone after 9 halvings each; after 2 more halvings, 3 batches fail whole.
    expect(app.server.requests).toHaveLength(20 + 2 + 3);
    expect(await readCounts(app)).toMatchObject({ failed: 1000 });
  });
});

describe('a failed request', () => {
  test('with 401 leaves the items pending without counting an attempt', async () => {
    const app = await createAppWithPositions(1);
    app.server.reply(401);

    await sendNow(app.context);

    expect(await readRows(app)).toMatchObject([{ state: 'pending', attempt_count: 0 }]);
  });

  test('with 404 fails its items and skips the rest of the route', async () => {
    const app = await createAppWithPositions(600);
    app.server.reply(404);

    await sendNow(app.context);

    expect(await readCounts(app)).toMatchObject({ failed: 500, pending: 100 });
  });

  test('with another 4xx stores the reason and continues with the next item', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await addPhotos(app, 2);
    app.server.replyOnce(413);

    await sendNow(app.context);

    expect(await readRows(app, 'photos')).toMatchObject([
      { state: 'failed', last_error: 'Too large for the server (413).' },
      { state: 'sent' },
    ]);
  });

  test.each([
    [500, ['/positions', '/workouts', '/photos']],
    [403, ['/positions']],
    ['drop', ['/positions']],
  ] as const)('with reply %s makes a cycle that requests %j', async (reply, expectedPaths) => {
    const app = await createAppWithEachKind();
    app.server.replyTo('/positions', reply);

    await sendNow(app.context);

    expect(app.server.requests.map((request) => request.path)).toEqual(expectedPaths);
  });

  test.each([
    [401, 'token_refused'],
    [409, 'items_failed'],
    [429, 'server_error'],
    [500, 'server_error'],
    [WEB_PAGE, 'server_error'],
    ['drop', 'server_unreachable'],
  ] as const)('with reply %j raises %s', async (reply, code) => {
    const app = await createAppWithPositions(1);
    app.server.reply(reply);

    await sendNow(app.context);

    expect(await readIssueCodes(app)).toEqual([code]);
  });

  test('lets an item with fewer attempts go first', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await addPhotos(app, 2);
    const [{ id: failingId }] = await readRows(app, 'photos');
    app.server.reply(({ body }) => (body.meta.id === failingId ? 500 : 200));

    await sendNow(app.context);
    await sendNow(app.context);

    expect(await readRows(app, 'photos')).toMatchObject([{ state: 'pending' }, { state: 'sent' }]);
  });
});

describe('the 30 s timeout', () => {
  test.each(['hang', 'hang_body'] as const)('ends a request with reply %s', async (reply) => {
    const app = await createAppWithPositions(1);
    app.server.reply(reply);
    const cycle = sendNow(app.context);
    await app.server.waitForRequestCount(1);

    app.device.clock.advance(30 * SECOND_MS);

    expect(await cycle).toMatchObject({
      pendingCount: 1,
      lastError: 'No answer within 30 seconds.',
    });
  });

  test('applies on the next wake when timers did not run', async () => {
    const app = await createAppWithPositions(1);
    app.server.reply('hang');
    void sendNow(app.context);
    await app.server.waitForRequestCount(1);

    app.device.clock.jump(30 * SECOND_MS);
    await handleBackgroundTask(app.context);

    expect(await readRows(app)).toMatchObject([{ state: 'pending', attempt_count: 1 }]);
  });
});

describe('the send log', () => {
  test('records the size and outcome of a request', async () => {
    const app = await createAppWithPositions(2);
    app.server.reply(503);

    await sendNow(app.context);

    const [{ byteCount }] = app.server.requests;
    expect(await listSendLogEntries(app.context.database)).toMatchObject([
      { kind: 'positions', itemCount: 2, byteCount, httpStatus: 503, outcome: 'kept' },
    ]);
  });

  test('keeps the last 200 requests', async () => {
    const app = await createAppWithPositions(210);
    app.server.reply(({ body }) => (body.positions.length > 1 ? 413 : 200));

    await sendNow(app.context);

    const entries = await listSendLogEntries(app.context.database);
    expect(entries.map((entry) => entry.outcome)).toEqual(Array(200).fill('sent'));
  });
});
