import { screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addPhotos, addWorkout, recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { MINUTE_MS } from '../../src/domain/time';
import { saveZone } from '../../src/services/saveZone';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

const waitForTextRemoval = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

describe('mode', () => {
  test('plays a haptic on a change', async () => {
    const app = await createTestApp();
    const { user } = await renderApp(app);

    await user.press(await screen.findByRole('radio', { name: 'Manual' }));

    await screen.findByRole('radio', { name: 'Manual', checked: true });
    expect(app.device.ui.playedHaptics).toEqual(['selection']);
  });

  test('keeps the old mode and says so when the change cannot be saved', async () => {
    const app = await createTestApp();
    await app.context.database.execute(
      "CREATE TRIGGER refuse_mode BEFORE UPDATE ON settings BEGIN SELECT RAISE(FAIL, 'refused'); END",
    );
    const { user } = await renderApp(app);

    await user.press(await screen.findByRole('radio', { name: 'Paused' }));

    expect(await screen.findByText('Could not change the mode')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
  });
});

describe('Send now', () => {
  async function renderManualQueue(...replies) {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 5);
    await addPhotos(app, 1);
    app.server.replyOnce(...replies);
    return { app, ...(await renderApp(app)) };
  }

  test('is disabled while the queue is empty', async () => {
    await renderApp(await createTestApp({ mode: 'manual' }));

    expect(await screen.findByRole('button', { name: 'Send now' })).toBeDisabled();
  });

  test('shows progress and is disabled while it sends', async () => {
    const { pressButton } = await renderManualQueue(204, 'hang');

    await pressButton('Send now');

    await screen.findByRole('progressbar', { name: 'Sending · 5 of 6 items' });
    expect(screen.getByRole('button', { name: 'Send now' })).toBeDisabled();
  });

  test('reports success on screen, by haptic and to screen readers', async () => {
    const { app, pressButton } = await renderManualQueue();

    await pressButton('Send now');

    expect(await screen.findByText('Sent 5 positions, 1 photo')).toBeOnTheScreen();
    expect(app.device.ui.playedHaptics).toEqual(['success']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Sent 5\spositions/),
    );
  });

  test('hides its success toast after 4 seconds', async () => {
    const { app, pressButton } = await renderManualQueue();
    await pressButton('Send now');
    await screen.findByText('Sent 5 positions, 1 photo');

    app.device.clock.advance(4000);

    await waitForTextRemoval('Sent 5 positions, 1 photo');
  });

  test('reports a partial result with its reason', async () => {
    const { pressButton } = await renderManualQueue(204, 413);

    await pressButton('Send now');

    await screen.findByText('Sent 5 of 6 items');
    expect(screen.getByText(/\(413\)\. 1 item stays on this phone\./)).toBeOnTheScreen();
  });

  test('reports that nothing was sent when the server fails', async () => {
    const { pressButton } = await renderManualQueue(500, 500);

    await pressButton('Send now');

    expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
  });

  test('says that the phone is offline', async () => {
    const { app, pressButton } = await renderManualQueue();
    app.device.network.setConnected(false);

    await pressButton('Send now');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  });
});

describe('Issues', () => {
  test('"Try again" after a refused token sends the queue', async () => {
    const app = await createTestApp();
    await recordTrack(app, 3);
    app.server.replyOnce(401);
    const { pressButton } = await renderApp(app);

    await pressButton('Try again: Server refused the token');

    await waitForTextRemoval('Server refused the token');
    expect(await screen.findByText('Sent 3 positions')).toBeOnTheScreen();
  });

  test('"Try again" says when the problem remains', async () => {
    const app = await createTestApp();
    app.device.photoFiles.freeByteCount = 1000;
    const { pressButton } = await renderApp(app);

    await pressButton('Try again: Storage is almost full');

    expect(await screen.findByText('Not fixed yet')).toBeOnTheScreen();
  });

  test('"Open Setup" switches to the Setup tab', async () => {
    const { openTab, pressButton } = await renderApp(await createTestApp({ isPaired: false }));
    await openTab('Status');

    await pressButton('Open Setup: No server connected');

    expect(await screen.findByLabelText('Server URL')).toBeOnTheScreen();
  });

  test("denied health access opens the health store's settings", async () => {
    const app = await createTestApp();
    app.device.health.access = 'denied';
    const { pressButton } = await renderApp(app);

    await pressButton('Open Settings: Health access is off');

    expect(app.device.health.openedSettingsCount).toBe(1);
  });

  test('location services that are off open the location settings', async () => {
    const app = await createTestApp();
    app.device.location.access.areServicesEnabled = false;
    const { pressButton } = await renderApp(app);

    await pressButton('Open Settings: Location is switched off');

    expect(app.device.ui.openedSettings).toEqual(['location']);
  });

  test('recording resumes on return from the system settings', async () => {
    const app = await createTestApp();
    app.device.location.access.permission = 'denied';
    await renderApp(app);
    await screen.findByText('Not recording');

    app.device.location.access.permission = 'always';
    app.device.lifecycle.reopen();

    expect(await screen.findByText('Recording (Auto)')).toBeOnTheScreen();
  });
});

describe('location permission', () => {
  async function openExplanation(permissionAnswer) {
    const app = await createTestApp();
    Object.assign(app.device.location, { permissionAnswer });
    app.device.location.access.permission = 'undetermined';
    const { pressButton, user } = await renderApp(app);
    await pressButton(/^Allow location/);
    await screen.findByText('Record in the background');
    return { device: app.device, pressButton, user };
  }

  test('is explained before the system asks', async () => {
    const { device } = await openExplanation('always');

    expect(device.location.permissionRequests).toEqual([]);
  });

  test('starts recording once it is granted', async () => {
    const { device, pressButton } = await openExplanation('always');

    await pressButton('Continue');

    await waitForTextRemoval('Record in the background');
    expect(device.location.isStarted()).toBe(true);
  });

  test.each(['while_using', 'denied'])('leads to the settings after %s', async (answer) => {
    const { device, pressButton, user } = await openExplanation(answer);

    await pressButton('Continue');
    const sheet = within(await screen.findByLabelText('Finish in Settings'));
    await user.press(await sheet.findByRole('button', { name: 'Open Settings', disabled: false }));

    expect(device.ui.openedSettings).toEqual(['app']);
  });
});

describe('workouts', () => {
  test('an empty health store gives a hint and no Issue', async () => {
    await renderApp(await createTestApp());

    await screen.findByText('No workouts found yet');
    expect(screen.queryByText('Needs attention')).toBeNull();
  });

  async function renderRouteOffer() {
    const app = await createTestApp();
    await addWorkout(app, { isRouteConsentRequired: true });
    const { pressButton } = await renderApp(app);
    await waitForIdle(app);
    return { app, pressButton };
  }

  test('"Add route" queues the workout again', async () => {
    const { pressButton } = await renderRouteOffer();

    await pressButton(/^Add route/);

    expect(await screen.findByText(/1 workout waiting/)).toBeOnTheScreen();
  });

  test('"Dismiss" ends the offer', async () => {
    const { app, pressButton } = await renderRouteOffer();

    await pressButton(/^Dismiss/);

    await waitForTextRemoval('Routes to add');
    expect((await app.loadStatus()).workoutsNeedingRouteConsent).toEqual([]);
  });
});

describe('today', () => {
  test('describes the track to screen readers', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 21, { stepM: 100 });

    await renderApp(app);

    expect(await screen.findByLabelText('Map of today: 2.0 km, 21 positions')).toBeOnTheScreen();
  });

  test('opens the map full screen', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 5);
    const TrackMap = jest.fn(() => null);
    const { pressButton } = await renderApp(app, { uiPorts: { TrackMap } });

    await pressButton('Open the full-screen map');

    await waitFor(() =>
      expect(TrackMap.mock.calls.some(([props]) => props.isInteractive)).toBe(true),
    );
  });

  test('ages the last position as time passes', async () => {
    const app = await createTestApp({ mode: 'manual' });
    await recordTrack(app, 1);
    await renderApp(app);

    app.device.clock.advance(3 * MINUTE_MS);

    expect(await screen.findByText(/^Last position 3 minutes ago/)).toBeOnTheScreen();
  });

  test('names the private zone that the phone is in', async () => {
    const app = await createTestApp();
    await saveZone(app.context, { ...app.device.location.coordinates, name: 'Home', radiusM: 200 });
    await renderApp(app);
    await waitForIdle(app);

    await app.device.location.moveBy(20);

    expect(await screen.findByText(/Inside private zone “Home”/)).toBeOnTheScreen();
  });
});
