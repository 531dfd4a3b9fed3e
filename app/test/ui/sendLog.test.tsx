import { screen } from '@testing-library/react-native';

import { DEV_TOKEN, recordTrack, runInPast } from '../../dev/seeding/seedData';
import { DAY_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

async function openSendLog(app) {
  const controls = await renderApp(app);
  await controls.pressButton(/Send log/);
  return controls;
}

async function sendPositions(app, positionCount: number) {
  const fixes = await recordTrack(app, positionCount);
  await sendNow(app.context);
  return fixes;
}

test('shows the empty state before the first request', async () => {
  await openSendLog(await createTestApp());

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});

test('lists requests under their day, newest first', async () => {
  const app = await createTestApp();
  await runInPast(app, DAY_MS, () => sendPositions(app, 3));
  await sendPositions(app, 1);

  await openSendLog(app);

  await screen.findByText('Yesterday');
  const texts = screen.getAllByText(/^(Today|Yesterday|\d positions? sent)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Today',
    '1\u00A0position sent',
    'Yesterday',
    '3\u00A0positions sent',
  ]);
});

test('gives the reason of a failure and the time of the next attempt', async () => {
  const app = await createTestApp();
  await recordTrack(app, 3);
  app.server.reply({ status: 429, headers: { 'retry-after': '300' } });

  await openSendLog(app);

  expect(await screen.findByText('Next attempt in 5 minutes')).toBeOnTheScreen();
  expect(screen.getByText('The server asked to slow down (429).')).toBeOnTheScreen();
});

test('shares the requests without the token or a coordinate', async () => {
  const app = await createTestApp();
  const [fix] = await sendPositions(app, 3);
  const { pressButton } = await openSendLog(app);

  await pressButton('Share as text');

  const [text] = app.device.ui.sharedTexts;
  expect(text).toMatch(/^2026-06-16 09:41:00 \S+ · 3 positions sent · \d+ B · 0 ms · Accepted/m);
  expect(text).not.toContain(DEV_TOKEN);
  expect(text).not.toContain(fix.lat.toFixed(7).slice(0, 5));
});

test('loads on "Try again" after a failed read', async () => {
  const app = await createTestApp();
  const { database } = app.context;
  await database.execute('ALTER TABLE send_log RENAME TO renamed_send_log');
  const { pressButton } = await openSendLog(app);
  await screen.findByText('Could not load the send log');
  // Without a data change, only the button can cause the reload.
  await database.queryRows('ALTER TABLE renamed_send_log RENAME TO send_log');

  await pressButton('Try again');

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
});
