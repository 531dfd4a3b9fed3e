import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { runContractCheck } from '../cli/runContractCheck.ts';

const TOKEN = 'stub-token';

type StubRequest = { isAuthorized: boolean; body: string; contentEncoding?: string };
type StubResponse = { status: number; headers?: Record<string, string>; body?: string };

/** Returns the printed lines, interleaved with one `WRITE` line per non-empty request body. */
async function checkStub(respond: (request: StubRequest) => StubResponse, isConfirmed = true) {
  const lines: string[] = [];
  const stub = createServer(async (request, response) => {
    const body = await text(request);
    if (body !== '') {
      lines.push('WRITE');
    }
    const answer = respond({
      isAuthorized: request.headers.authorization === `Bearer ${TOKEN}`,
      contentEncoding: request.headers['content-encoding'],
      body,
    });
    response.writeHead(answer.status, answer.headers).end(answer.body);
  }).listen(0, '127.0.0.1');
  await once(stub, 'listening');
  try {
    const failedCount = await runContractCheck(
      { serverUrl: `http://127.0.0.1:${stub.address().port}`, token: TOKEN },
      { printLine: (line) => lines.push(line), confirmWrites: async () => isConfirmed },
    );
    return { failedCount, output: lines.join('\n') };
  } finally {
    stub.close();
  }
}

function respondCorrectly({ isAuthorized }: StubRequest): StubResponse {
  return { status: isAuthorized ? 204 : 401 };
}

test('passes a minimal correct server', async () => {
  assert.equal((await checkStub(respondCorrectly)).failedCount, 0);
});

test('warns before the first write', async () => {
  const { output } = await checkStub(respondCorrectly);

  assert.match(output.slice(0, output.indexOf('WRITE')), /Warning: The next rules write/);
});

test('writes nothing without confirmation', async () => {
  assert.doesNotMatch((await checkStub(respondCorrectly, false)).output, /WRITE/);
});

test('fails a server that redirects, and names the target', async () => {
  const { output } = await checkStub(() => ({ status: 302, headers: { location: '/login' } }));

  assert.match(output, /FAIL.*connection test\n.*302 redirect to \/login.*never follows/);
});

test('fails a server that skips authentication', async () => {
  const { failedCount, output } = await checkStub(() => ({ status: 204 }));

  assert.equal(failedCount, 6);
  assert.match(output, /FAIL.*refuses a wrong token\n.*Check the bearer token/);
});

test('fails a server that rejects a repeated id', async () => {
  const storedBodies = new Set();
  const { failedCount, output } = await checkStub((request) => {
    const isRepeated = request.body !== '' && storedBodies.has(request.body);
    storedBodies.add(request.body);
    return isRepeated ? { status: 409 } : respondCorrectly(request);
  });

  assert.equal(failedCount, 3);
  assert.match(output, /FAIL.*accepts a repeated id\n.*409\. Answer 2xx to a repeated id/);
});

test('fails a server that answers with a web page', async () => {
  const { output } = await checkStub(() => ({ status: 200, body: '<!DOCTYPE html><p>Sign in' }));

  assert.match(output, /FAIL.*\n.*200 with an HTML page/);
});

test('fails a server that advertises gzip and refuses it', async () => {
  const { output } = await checkStub((request) =>
    request.contentEncoding === 'gzip'
      ? { status: 400 }
      : { ...respondCorrectly(request), headers: { 'accept-encoding': 'gzip' } },
  );

  assert.match(output, /FAIL.*accepts gzip\n.*Decompress the body/);
});

test('names the token when the server refuses it', async () => {
  assert.match((await checkStub(() => ({ status: 401 }))).output, /the server refuses --token/);
});

test('only warns about a 400 to the connection test, which the app tolerates', async () => {
  const { failedCount, output } = await checkStub((request) =>
    request.isAuthorized && request.body === '' ? { status: 400 } : respondCorrectly(request),
  );

  assert.equal(failedCount, 0);
  assert.match(output, /WARN.*connection test\n.*Answer 204/);
});
