import { buildPairingLink } from '@trip-recorder/contract';

import { waitUntil } from '../support/waitUntil';
import { launchApp, startServer } from './support/launchApp';
import { fetchLatitudes } from './support/serverExport';
import {
  expectText,
  movePhone,
  openTab,
  pressButton,
  saveServer,
  startRecording,
} from './support/userActions';

test('explains background location before the system asks for it', async () => {
  const page = await launchApp();
  const getRequests = () => page.evaluate(() => window.preview!.device.location.permissionRequests);

  await pressButton(page, 'Start recording');
  await expectText(page, 'Record in the background');
  expect(await getRequests()).toEqual([]);

  await pressButton(page, 'Continue');
  await expectText(page, 'Recording (Auto)');
  expect(await getRequests()).toEqual(['foreground', 'background']);
});

test('saving a server delivers what was recorded before', async () => {
  const server = await startServer();
  const page = await launchApp({ server });
  await startRecording(page);
  await movePhone(page, 120);
  await expectText(page, /2\spositions\swaiting/);

  await openTab(page, 'Setup');
  await saveServer(page, server);

  await waitUntil(async () => expect(await fetchLatitudes(server)).toHaveLength(2));
});

test('a pairing link connects the app to the server', async () => {
  const server = await startServer();
  const page = await launchApp({ server });
  await startRecording(page);
  await movePhone(page, 120);
  const link = buildPairingLink({ serverUrl: server.url, token: server.token });

  await page.evaluate((url) => window.preview!.device.ui.openLink(url), link);
  await pressButton(page, 'Connect');

  await expectText(page, 'Connected');
  await waitUntil(async () => expect(await fetchLatitudes(server)).toHaveLength(2));
});
