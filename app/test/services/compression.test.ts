import { addPhotos, pairServer, recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { HOUR_MS } from '../../src/domain/time';
import { retryFailedItems } from '../../src/services/editQueue';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask } from '../../src/services/triggers';
import { createTestApp } from '../support/createTestApp';
import { startStubServer } from '../support/stubServer';

const GZIP_ADVERTISED = { status: 204, headers: { 'accept-encoding': 'gzip' } };

async function createAppWithGzipAdvertised() {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 2);
  app.server.replyOnce(GZIP_ADVERTISED);
  await sendNow(app.context);
  return app;
}

const getEncodings = (server) => server.requests.map(({ headers }) => headers['content-encoding']);

test('starts only after the server has advertised gzip', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 1001);
  app.server.replyOnce(204, GZIP_ADVERTISED);

  await sendNow(app.context);

  expect(getEncodings(app.server)).toEqual([undefined, undefined, 'gzip']);
});

test('stops permanently after a 415, even when gzip is advertised again', async () => {
  const app = await createAppWithGzipAdvertised();
  await recordTrack(app, 501);
  app.server.reply(({ headers }) => (headers['content-encoding'] ? 415 : GZIP_ADVERTISED));

  await sendNow(app.context);

  expect(getEncodings(app.server).slice(1)).toEqual(['gzip', undefined, undefined]);
});

test('stops when the origin changes', async () => {
  const app = await createAppWithGzipAdvertised();
  const otherServer = await startStubServer();
  await pairServer(app, otherServer.url);
  await recordTrack(app, 1);

  await sendNow(app.context);

  expect(getEncodings(otherServer)).toEqual([undefined]);
});

test('does not apply to photos', async () => {
  const app = await createAppWithGzipAdvertised();
  await addPhotos(app, 1);

  await sendNow(app.context);

  expect(getEncodings(app.server)).toEqual([undefined, undefined]);
});

test.each([400, 500])(
  'the queue drains after the server is replaced by one that answers gzip with %i',
  async (status) => {
    const app = await createTestApp();
    await recordTrack(app, 1);
    app.server.reply(GZIP_ADVERTISED);
    await sendNow(app.context);
    app.server.reply(({ headers }) => (headers['content-encoding'] ? status : 204));
    await recordTrack(app, 1);
    await sendNow(app.context);

    await retryFailedItems(app.context);
    await waitForIdle(app);
    app.device.clock.jump(HOUR_MS);
    await handleBackgroundTask(app.context);

    expect((await app.loadStatus()).counts.positions).toMatchObject({ sent: 2 });
  },
);
