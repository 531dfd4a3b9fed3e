import path from 'node:path';

import { runScript } from '../support/runScript';
import { startStubServer } from '../support/stubServer';

function runReplay(file: string, serverUrl: string, ...options: string[]) {
  const parameters = [file, '--server-url', serverUrl, '--token', 'secret', ...options];
  return runScript('replay', parameters, path.join(__dirname, 'fixtures'));
}

test('sends the points that are at least 50 m apart', async () => {
  const server = await startStubServer();

  await runReplay('walk.gpx', server.url);

  expect(server.getPositions()).toMatchObject([
    { recordedAt: '2026-06-16T07:02:00Z', lat: 48.2018, altitudeM: 192.5, accuracyM: 5 },
    { recordedAt: '2026-06-16T07:04:00Z' },
    { recordedAt: '2026-06-16T07:06:00Z' },
  ]);
});

test('applies --threshold-m', async () => {
  const server = await startStubServer();

  const { stdout } = await runReplay('walk.gpx', server.url, '--threshold-m', '10');

  expect(JSON.parse(stdout)).toMatchObject({ fixCount: 7, storedCount: 6, sentCount: 6 });
});

test('reports a refused token in the summary', async () => {
  const server = await startStubServer();
  server.reply(401);

  const { stdout } = await runReplay('walk.gpx', server.url);

  expect(JSON.parse(stdout)).toEqual({
    fixCount: 7,
    storedCount: 3,
    sentCount: 0,
    pendingCount: 3,
    failedCount: 0,
    issueCodes: ['token_refused'],
  });
});

test('names an invalid option', async () => {
  const server = await startStubServer();

  const result = await runReplay('walk.gpx', server.url, '--threshold-m', '5');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--threshold-m') });
});
