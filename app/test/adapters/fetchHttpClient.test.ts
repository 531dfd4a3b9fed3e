import { createFetchHttpClient } from '../../src/adapters/fetchHttpClient';
import { startStubServer } from '../support/stubServer';

function buildRequest(url = 'http://127.0.0.1/positions', signal = new AbortController().signal) {
  return { url, headers: {}, body: new Uint8Array(), signal };
}

/** Imitates expo/fetch on Android, whose text() resolves even when the body was interrupted. */
function createClientWithResponse(headers: Record<string, string>, readText: () => string) {
  const response = { status: 200, headers: new Headers(headers), text: async () => readText() };
  return createFetchHttpClient(jest.fn().mockResolvedValue(response));
}

test('disables redirects and cookies', async () => {
  const fetchResource = jest.fn().mockResolvedValue(new Response(null, { status: 204 }));

  await createFetchHttpClient(fetchResource).post(buildRequest());

  expect(fetchResource.mock.lastCall[1]).toMatchObject({ redirect: 'manual', credentials: 'omit' });
});

test('returns a redirect with its lower-case headers and body', async () => {
  const server = await startStubServer();
  server.reply({ status: 302, headers: { Location: '/login' }, body: 'Found' });

  const response = await createFetchHttpClient(nodeFetch).post(buildRequest(server.url));

  expect(response).toMatchObject({
    status: 302,
    headers: { location: '/login' },
    bodyText: 'Found',
  });
});

test('accepts a 204 without a body', async () => {
  const server = await startStubServer();
  server.reply(204);

  const response = await createFetchHttpClient(nodeFetch).post(buildRequest(server.url));

  expect(response).toMatchObject({ status: 204, bodyText: '' });
});

test('rejects when the request is aborted while the body is read', async () => {
  const controller = new AbortController();
  const client = createClientWithResponse({}, () => {
    controller.abort();
    return '{';
  });

  await expect(client.post(buildRequest(undefined, controller.signal))).rejects.toThrow(
    'incomplete',
  );
});

test('rejects when an announced body never arrives', async () => {
  const client = createClientWithResponse({ 'Content-Length': '5120' }, () => '');

  await expect(client.post(buildRequest())).rejects.toThrow('incomplete');
});

test('accepts a compressed empty body', async () => {
  const headers = { 'Content-Length': '20', 'Content-Encoding': 'gzip' };

  const response = await createClientWithResponse(headers, () => '').post(buildRequest());

  expect(response.bodyText).toBe('');
});
