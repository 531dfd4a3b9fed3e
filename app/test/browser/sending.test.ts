import { MINUTE_MS } from '../../src/domain/time';
import { waitUntil } from '../support/waitUntil';
import { launchApp, startServer } from './support/launchApp';
import { fetchFeatures, fetchLatitudes } from './support/serverExport';
import {
  expectText,
  movePhone,
  openTab,
  pressButton,
  setUpManualRecording,
  swipeLeft,
  typeInto,
} from './support/userActions';

test('recorded positions wait in Manual mode until "Send now"', async () => {
  const server = await startServer();
  const page = await launchApp({ server });
  await setUpManualRecording(page, server);
  await movePhone(page, 120);
  await expectText(page, /2\spositions\swaiting/);
  expect(await fetchLatitudes(server)).toEqual([]);

  await pressButton(page, 'Send now');

  await expectText(page, /^Sent 2\spositions/);
  expect(await fetchLatitudes(server)).toHaveLength(2);
});

test('a position that is swiped and deleted never reaches the server', async () => {
  const server = await startServer();
  const page = await launchApp({ server });
  await setUpManualRecording(page, server);
  await movePhone(page, 170);
  await openTab(page, 'Queue');
  const rows = page.getByRole('button', { name: /±/ });
  await rows.nth(2).waitFor();
  const [newestLat, , oldestLat] = (await rows.allInnerTexts()).map(
    (text) => /\d+\.\d{4}/.exec(text)![0],
  );

  await swipeLeft(page, rows.nth(1));
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete from queue');
  await expectText(page, 'Position deleted');
  await openTab(page, 'Status');
  await pressButton(page, 'Send now');

  await expectText(page, /^Sent 2\spositions/);
  const storedLatitudes = await fetchLatitudes(server);
  expect(storedLatitudes.map((lat) => lat.toFixed(4))).toEqual([oldestLat, newestLat]);
});

test('picked photos reach the server', async () => {
  const server = await startServer();
  const page = await launchApp({ server });
  await setUpManualRecording(page, server);

  await openTab(page, 'Photos');
  await pressButton(page, 'Pick photos');
  await expectText(page, /^10\sphotos added/);
  await openTab(page, 'Status');
  await pressButton(page, 'Send now');

  await expectText(page, /^Sent 10\sphotos/);
  expect(await fetchFeatures(server, 'photo')).toHaveLength(10);
});

test('positions outlast a refused token and arrive once it is corrected', async () => {
  const server = await startServer();
  // Chromium itself logs every response with an error status.
  const page = await launchApp({ server, expectedError: /status of 401/ });
  await setUpManualRecording(page, { url: server.url, token: 'mistyped-token' });
  await movePhone(page, 120);
  await pressButton(page, 'Send now');

  await pressButton(page, 'Open Setup: Server refused the token');
  expect(await fetchLatitudes(server)).toEqual([]);
  await typeInto(page, 'Token', server.token);
  await pressButton(page, 'Save');
  await expectText(page, 'Saved');
  await openTab(page, 'Status');
  await pressButton(page, 'Send now');

  await expectText(page, /^Sent 2\spositions/);
  expect(await fetchLatitudes(server)).toHaveLength(2);
});

test('the ride of the default scenario reaches the server', async () => {
  const seededPositionCount = 60;
  const server = await startServer();
  const page = await launchApp({ scenarioName: 'default', server });
  await waitUntil(async () => expect(await fetchFeatures(server, 'workout')).toHaveLength(1));
  await expectText(page, /\b\d\spositions?\swaiting/);

  await page.evaluate((waitMs) => window.preview!.device.clock.advance(waitMs), 15 * MINUTE_MS);

  await waitUntil(async () =>
    expect((await fetchLatitudes(server)).length).toBeGreaterThan(seededPositionCount),
  );
});
