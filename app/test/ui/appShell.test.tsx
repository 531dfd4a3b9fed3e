import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { MINUTE_MS } from '../../src/domain/time';
import { notifyChange } from '../../src/services/context';
import { NewerDatabaseError } from '../../src/storage/migrateDatabase';
import {
  createStatusMirror,
  RELOAD_PAUSE_MS,
  startMirroring,
} from '../../src/ui/state/statusMirror';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

describe('start', () => {
  test('opens on Status when a server is configured', async () => {
    await renderApp(await createTestApp());

    expect(await screen.findByRole('heading', { name: 'Status' })).toBeOnTheScreen();
  });

  test('opens the database again on "Try again"', async () => {
    const app = await createTestApp();
    const loadContext = jest
      .fn(async () => app.context)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    const { pressButton } = await renderApp(app, { loadContext });
    await screen.findByText('Could not open your data');

    await pressButton('Try again');

    expect(await screen.findByText('Recording (Auto)')).toBeOnTheScreen();
  });

  test('opens the database again when the app comes to the foreground', async () => {
    const app = await createTestApp();
    const loadContext = jest
      .fn(async () => app.context)
      .mockRejectedValueOnce(new Error('unable to open database file'));
    jest.mocked(AppState.addEventListener).mockClear();
    await renderApp(app, { loadContext });
    await screen.findByText('Could not open your data');

    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));

    expect(await screen.findByText('Recording (Auto)')).toBeOnTheScreen();
  });

  test('asks for an update when the database is from a newer version', async () => {
    const loadContext = () => Promise.reject(new NewerDatabaseError(99));

    await renderApp(await createTestApp(), { loadContext });

    expect(await screen.findByText('Update Trip Recorder')).toBeOnTheScreen();
  });

  test('keeps sending after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await createTestApp();
    await recordTrack(app, 2);
    const TrackMap = () => {
      throw new Error('The map view failed to render');
    };
    await renderApp(app, { uiPorts: { TrackMap } });
    await screen.findByText('This screen stopped working');
    await waitForIdle(app);
    consoleError.mockRestore();

    await recordTrack(app, 3);
    app.device.clock.advance(16 * MINUTE_MS);

    await waitUntil(() => expect(app.server.getPositions()).toHaveLength(5));
  });
});

describe('status mirror', () => {
  async function startIdleMirror() {
    const app = await createTestApp({ mode: 'manual' });
    const mirror = createStatusMirror(app.context, await app.loadStatus());
    app.onProcessEnd(startMirroring(app.context, mirror));
    await waitUntil(() => mirror.getState().loadCount === 1);
    return { app, mirror };
  }

  test('turns a burst of changes into one load', async () => {
    const { app, mirror } = await startIdleMirror();

    for (let index = 0; index < 500; index += 1) {
      notifyChange(app.context);
    }
    await waitUntil(() => mirror.getState().loadCount > 1);

    // The first change starts a load of its own when no pause is running.
    await sleep(3 * RELOAD_PAUSE_MS);
    expect(mirror.getState().loadCount).toBeLessThanOrEqual(3);
  });

  test('loads nothing in the background', async () => {
    const { app, mirror } = await startIdleMirror();
    app.device.lifecycle.setActive(false);

    await recordTrack(app, 3);
    await sleep(2 * RELOAD_PAUSE_MS);

    expect(mirror.getState().loadCount).toBe(1);
  });

  test('loads the background changes on return to the foreground', async () => {
    const { app, mirror } = await startIdleMirror();
    app.device.lifecycle.setActive(false);
    await recordTrack(app, 3);

    app.device.lifecycle.setActive(true);

    await waitUntil(() => expect(mirror.getState().status.counts.positions.pending).toBe(3));
  });
});

describe('live data', () => {
  test('Status says when it cannot be refreshed', async () => {
    const app = await createTestApp();
    await renderApp(app);

    await app.context.database.execute('DROP TABLE zones');
    notifyChange(app.context);

    expect(await screen.findByText('This status may be out of date')).toBeOnTheScreen();
  });

  async function recordBehindAnotherTab() {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 2);
    const { openTab } = await renderApp(app);
    await screen.findByLabelText(/^Map of today.* 2 positions/);
    await openTab('Photos');
    await screen.findByRole('heading', { name: 'Photos' });
    await recordTrack(app, 3, { endMs: app.device.clock.getNowMs() - 30 * MINUTE_MS });
    await screen.findByLabelText('Queue, 5 waiting');
    return { openTab };
  }

  test('a screen that is not focused does not reload', async () => {
    await recordBehindAnotherTab();

    await sleep(2 * RELOAD_PAUSE_MS);

    const map = screen.getByLabelText(/^Map of today/, { includeHiddenElements: true });
    expect(map.props['aria-label']).toMatch(/ 2\spositions/);
  });

  test('a screen reloads when it regains focus', async () => {
    const { openTab } = await recordBehindAnotherTab();

    await openTab('Status');

    expect(await screen.findByLabelText(/^Map of today.* 5 positions/)).toBeOnTheScreen();
  });
});

test('the full-screen map offers to show everything again after zooming', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 30);
  const { pressButton } = await renderApp(app);
  await pressButton('Open the full-screen map');
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Status' })).toBeNull());
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByLabelText(/^Map of today/), 'layout', { nativeEvent: { layout } });

  await pressButton('Zoom in');

  expect(await screen.findByRole('button', { name: 'Show everything' })).toBeOnTheScreen();
});
