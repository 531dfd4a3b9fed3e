import { once } from 'node:events';
import { createServer } from 'node:https';

import { generate as generateCertificate } from 'selfsigned';

import {
  addPhotos,
  addWorkout,
  DEV_TOKEN,
  pairServer,
  recordTrack,
  setMode,
  waitForIdle,
} from '../../dev/seeding/seedData';
import { retryIssue } from '../../src/services/retryIssue';
import { forgetServer, saveServer } from '../../src/services/saveSettings';
import { sendNow } from '../../src/services/sendNow';
import { testConnection } from '../../src/services/testConnection';
import { handleForeground } from '../../src/services/triggers';
import { addCleanup } from '../support/cleanup';
import { createTestApp } from '../support/createTestApp';
import { readCounts, readIssueCodes } from '../support/queueState';
import { startStubServer } from '../support/stubServer';

const PROXY_HEADER = { name: 'X-Proxy-Key', value: 'proxy-secret' };

function buildConfig(serverUrl: string, fields = {}) {
  return { serverUrl, token: DEV_TOKEN, extraHeaders: [], ...fields };
}

async function createAppAfterReply(reply) {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 2);
  app.server.replyOnce(reply);
  await sendNow(app.context);
  return app;
}

describe('the connection test', () => {
  test('posts a zero-length body to each route', async () => {
    const app = await createTestApp();

    await testConnection(app.context, buildConfig(app.server.url));

    const requests = app.server.requests.map(({ path, byteCount }) => `${path} ${byteCount}`);
    expect(requests.sort()).toEqual(['/photos 0', '/positions 0', '/workouts 0']);
  });

  test('reports each route on its own', async () => {
    const app = await createTestApp();
    app.server.replyTo('/photos', 404);

    const routeTests = await testConnection(app.context, buildConfig(app.server.url));

    expect(routeTests.map(({ verdict }) => verdict)).toEqual(['passed', 'passed', 'failed']);
  });

  test('raises no Issue for values that are not saved', async () => {
    const app = await createTestApp();
    app.server.reply(401);

    await testConnection(app.context, buildConfig(app.server.url, { token: 'other' }));

    expect(await readIssueCodes(app)).toEqual([]);
  });

  test('clears the Issue of the saved server when it passes', async () => {
    const app = await createAppAfterReply(401);

    await testConnection(app.context, buildConfig(app.server.url));

    expect(await readIssueCodes(app)).toEqual([]);
  });

  test('names the certificate when it is self-signed', async () => {
    const app = await createTestApp();
    const { private: key, cert } = await generateCertificate(undefined, { keySize: 2048 });
    const server = createServer({ key, cert }).listen(0, '127.0.0.1');
    addCleanup(() => server.close());
    await once(server, 'listening');

    const config = buildConfig(`https://127.0.0.1:${server.address().port}`);
    const [routeTest] = await testConnection(app.context, config);

    expect(routeTest.message).toMatch(/certificate/);
  });
});

describe('saving a server', () => {
  test('resumes sending after a refused token', async () => {
    const app = await createAppAfterReply(401);
    await setMode(app, 'auto');

    await pairServer(app, app.server.url, 'new-token');

    expect(await readCounts(app)).toMatchObject({ sent: 2 });
  });

  test.each([
    ['a different URL returns failed items to pending', '/api', { pending: 2 }],
    ['the same URL leaves failed items failed', '', { failed: 2 }],
  ])('with %s', async (_description, subPath, expectedCounts) => {
    const app = await createAppAfterReply(404);

    await pairServer(app, app.server.url + subPath);

    expect(await readCounts(app)).toMatchObject(expectedCounts);
  });

  test('ignores a 401 that answers the previous token', async () => {
    const app = await createAppAfterReply(500);
    const newConfig = buildConfig(app.server.url, { token: 'new-token' });
    app.server.replyOnce(() => saveServer(app.context, newConfig).then(() => 401));

    await sendNow(app.context);

    expect(await readIssueCodes(app)).toEqual([]);
  });

  test('never sends a token to an origin that it was not saved for', async () => {
    const app = await createTestApp();
    await recordTrack(app, 1);
    app.device.credentialStore.credentials.origin = 'https://other.example.org';

    await handleForeground(app.context);

    expect(app.server.requests).toEqual([]);
  });
});

describe('forgetting the server', () => {
  test('deletes the credentials', async () => {
    const app = await createTestApp();

    await forgetServer(app.context);

    expect(app.device.credentialStore.credentials).toBeNull();
  });

  test('keeps the queue', async () => {
    const app = await createAppAfterReply(500);

    await forgetServer(app.context);

    expect(await readCounts(app)).toMatchObject({ pending: 2 });
  });
});

describe('Retry on an Issue', () => {
  test.each(['manual', 'paused'] as const)('sends no item in mode %s', async (mode) => {
    const app = await createAppAfterReply(500);
    await setMode(app, mode);

    await retryIssue(app.context, 'server_error');

    expect(app.server.requests.slice(1).map(({ body }) => body)).toEqual([null, null, null]);
  });

  test('sends the queue in Auto mode', async () => {
    const app = await createAppAfterReply(401);
    await setMode(app, 'auto');

    await retryIssue(app.context, 'token_refused');

    expect(await readCounts(app)).toMatchObject({ sent: 2 });
  });

  test('returns failed items to pending for items_failed', async () => {
    const app = await createAppAfterReply(409);

    await retryIssue(app.context, 'items_failed');

    expect(await readCounts(app)).toMatchObject({ pending: 2, failed: 0 });
  });
});

describe('extra headers', () => {
  async function createAppWithHeader() {
    const app = await createTestApp({ mode: 'manual' });
    await saveServer(app.context, buildConfig(app.server.url, { extraHeaders: [PROXY_HEADER] }));
    await waitForIdle(app);
    return app;
  }

  test('go to all three routes', async () => {
    const app = await createAppWithHeader();
    await recordTrack(app, 1);
    await addWorkout(app);
    await addPhotos(app, 1);

    await sendNow(app.context);

    const values = app.server.requests.map(({ headers }) => headers['x-proxy-key']);
    expect(values).toEqual(Array(3).fill(PROXY_HEADER.value));
  });

  test('are cleared when the origin changes, except for newly entered ones', async () => {
    const app = await createAppWithHeader();
    const newHeader = { name: 'X-Other', value: 'new-secret' };
    const extraHeaders = [PROXY_HEADER, newHeader];

    await saveServer(app.context, buildConfig('https://other.example.org', { extraHeaders }));

    expect(app.device.credentialStore.credentials.extraHeaders).toEqual([newHeader]);
  });

  test('stay out of a connection test of another origin', async () => {
    const app = await createAppWithHeader();
    const otherServer = await startStubServer();

    await testConnection(
      app.context,
      buildConfig(otherServer.url, { extraHeaders: [PROXY_HEADER] }),
    );

    const values = otherServer.requests.map(({ headers }) => headers['x-proxy-key']);
    expect(values).toEqual([undefined, undefined, undefined]);
  });
});
