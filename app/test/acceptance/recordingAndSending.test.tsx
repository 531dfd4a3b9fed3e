import { screen } from '@testing-library/react-native';

import { recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { MINUTE_MS } from '../../src/domain/time';
import { FOREGROUND_TIMER_INTERVAL_MS } from '../../src/services/triggers';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

async function renderIdleApp(app) {
  const controls = await renderApp(app);
  await waitForIdle(app);
  return controls;
}

describe('acceptance check 1: a fresh install', () => {
  async function renderFreshInstall() {
    const app = await createTestApp({ isPaired: false });
    app.device.resetPermissions();
    return renderApp(app);
  }

  test('opens on Setup', async () => {
    await renderFreshInstall();

    expect(await screen.findByLabelText('Server URL')).toBeOnTheScreen();
  });

  test('lists the missing server on Status', async () => {
    const { openTab } = await renderFreshInstall();

    await openTab('Status');

    expect(await screen.findByText('No server connected')).toBeOnTheScreen();
  });
});

test('acceptance check 2: moving 120 m without a server leaves 2 positions waiting', async () => {
  const app = await createTestApp({ isPaired: false });
  const { openTab } = await renderIdleApp(app);
  await openTab('Status');

  await app.device.location.moveBy(120);

  expect(await screen.findByText('Recording (Auto) · 2 positions waiting')).toBeOnTheScreen();
  expect((await app.loadStatus()).counts.positions.pending).toBe(2);
});

test('acceptance check 3: moving 500 m while Paused stores no position', async () => {
  const app = await createTestApp();
  const { user } = await renderIdleApp(app);
  await user.press(await screen.findByRole('radio', { name: 'Paused' }));
  await screen.findByText('Paused · nothing waiting');

  await app.device.location.moveBy(500);

  const { counts } = await app.loadStatus();
  expect(counts.positions).toEqual({ pending: 0, sending: 0, sent: 0, failed: 0 });
});

test('acceptance check 4: Auto sends 20 pending positions in one request', async () => {
  const app = await createTestApp();
  await renderIdleApp(app);
  await recordTrack(app, 20);
  await screen.findByText('Recording (Auto) · 20 positions waiting');

  app.device.clock.advance(FOREGROUND_TIMER_INTERVAL_MS);

  expect(await screen.findByText('Last sent just now')).toBeOnTheScreen();
  expect(app.server.requests.map(({ path }) => path)).toEqual(['/positions']);
  expect((await app.loadStatus()).counts.positions).toMatchObject({ pending: 0, sent: 20 });
});

describe('acceptance check 6: Manual mode with 5 pending items', () => {
  async function renderManualQueue() {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 5);
    return { app, ...(await renderIdleApp(app)) };
  }

  test('makes no request in 30 minutes', async () => {
    const { app } = await renderManualQueue();

    app.device.clock.advance(30 * MINUTE_MS);
    await waitForIdle(app);

    expect(app.server.requests).toEqual([]);
  });

  test('sends them on "Send now"', async () => {
    const { app, pressButton } = await renderManualQueue();

    await pressButton('Send now');

    expect(await screen.findByText('Recording (Manual) · nothing waiting')).toBeOnTheScreen();
    expect(app.server.getPositions()).toHaveLength(5);
  });
});

test('acceptance check 9: positions recorded offline go when the network returns', async () => {
  const app = await createTestApp();
  app.device.network.setConnected(false);
  await renderIdleApp(app);
  await app.device.location.moveBy(1250);
  await screen.findByText('Recording (Auto) · offline, 25 waiting');

  app.device.network.setConnected(true);

  expect(await screen.findByText('Recording (Auto) · nothing waiting')).toBeOnTheScreen();
  expect(app.server.getPositions()).toHaveLength(25);
});

test('acceptance check 10: "while using" location is listed and opens the settings', async () => {
  const app = await createTestApp();
  app.device.location.access.permission = 'while_using';
  const { pressButton } = await renderApp(app);

  await pressButton('Open Settings: Location only while using');

  expect(app.device.ui.openedSettings).toEqual(['app']);
});
