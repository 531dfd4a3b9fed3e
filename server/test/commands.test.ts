import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { test } from 'node:test';

import { parsePairingLink } from '@trip-recorder/contract';

import { buildPositions, encodeJson } from '../../contract/cli/sampleRequests.ts';
import { DEV_TOKEN } from '../dev/startDevServer.ts';
import { runScript, spawnServer } from './support/runProcess.ts';
import { AUTHORIZATION, setUpDatabase, startTestServer } from './support/testServer.ts';

const database = await setUpDatabase();

// The timeout is below the keep-alive timeout, so an idle connection that delays the exit fails.
test('the server finishes a request in flight on SIGTERM', { timeout: 60_000 }, async (context) => {
  const server = await spawnServer(database.databaseUrl, DEV_TOKEN);
  context.after(() => server.child.kill('SIGKILL'));
  const { headers, body } = encodeJson({ positions: buildPositions(3) });
  const upload = request(`${server.url}/positions`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { ...AUTHORIZATION, ...headers },
  });
  upload.write(body.subarray(0, 10));
  await server.waitForLog(/incoming request/);

  server.child.kill('SIGTERM');
  await server.waitForLog(/then exiting/);
  const [response] = await once(upload.end(body.subarray(10)), 'response');

  assert.equal(response.resume().statusCode, 204);
  assert.equal(await server.exitCode, 0);
});

test('the server exits and names every invalid setting', async () => {
  const { stderr, exitCode } = await runScript('src/main.ts', { API_TOKEN: 'x', DATABASE_URL: '' });

  assert.match(stderr, /^API_TOKEN: .*\nDATABASE_URL: .*\n$/);
  assert.equal(exitCode, 1);
});

test('server:pair prints a link with the normalized URL and the token', async () => {
  const { stdout } = await runScript('src/cli/pair.ts', { API_TOKEN: DEV_TOKEN }, ['Example.org/']);

  assert.deepEqual(parsePairingLink(stdout.trim().split('\n').at(-1)), {
    serverUrl: 'https://example.org',
    token: DEV_TOKEN,
  });
});

test('server:pair refuses a URL that the app would refuse', async () => {
  const result = await runScript('src/cli/pair.ts', { API_TOKEN: DEV_TOKEN }, [
    'http://example.org',
  ]);

  assert.match(result.stderr, /^URL: Use https/);
  assert.equal(result.exitCode, 1);
});

test('check:contract passes on this server', async () => {
  const { url } = await startTestServer(database.databaseUrl);
  const options = ['--server-url', url, '--token', DEV_TOKEN];

  const { stdout, exitCode } = await runScript('../contract/cli/checkContract.ts', {}, options);

  assert.match(stdout, /21 passed, 0 with a warning, 0 failed/);
  assert.equal(exitCode, 0);
});
