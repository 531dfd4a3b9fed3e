import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { DEV_TOKEN, recordTrack } from '../../dev/seeding/seedData';
import { sendNow } from '../../src/services/sendNow';
import { getRevealOffset } from '../../src/ui/components/form/getRevealOffset';
import { readServerConfig, renderSetup } from '../support/renderSetup';

function getLastFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

describe('saving', () => {
  test('normalizes a pasted URL and token', async () => {
    const { app, typeInto, pressButton } = await renderSetup({ isPaired: false });
    await typeInto('Server URL', ' LOCALHOST:8443/Trips/ ');
    await typeInto('Token', 'Bearer secret ');

    await pressButton('Save');

    expect(await screen.findByDisplayValue('https://localhost:8443/Trips')).toBeOnTheScreen();
    expect(await readServerConfig(app)).toMatchObject({ token: 'secret' });
  });

  test('shows both server errors for an untouched empty form', async () => {
    const { pressButton } = await renderSetup({ isPaired: false });

    await pressButton('Save');

    expect(await screen.findByText('Enter the address of your server.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the token from your server.')).toBeOnTheScreen();
  });

  test('focuses an invalid field and saves no other field', async () => {
    const { app, typeInto, pressButton } = await renderSetup();
    await typeInto('Token', 'new-token');
    await typeInto('Distance threshold', '5');

    await pressButton('Save');

    await screen.findByText('Enter a whole number from 10 to 1000.');
    await waitFor(() => expect(getLastFocusedLabel()).toBe('Distance threshold'));
    expect(await readServerConfig(app)).toMatchObject({ token: DEV_TOKEN });
  });

  test('saves the preferences of a user without a server, even after a refused test', async () => {
    const { app, user, typeInto, pressButton } = await renderSetup({ isPaired: false });
    await pressButton('Test connection');
    await pressButton('Increase distance threshold');
    await typeInto('Look back', '45');
    await user.press(screen.getByRole('switch', { name: 'Workout sync' }));

    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await app.loadStatus()).settings).toMatchObject({
      distanceThresholdM: 75,
      workoutLookbackDays: 45,
      isWorkoutSyncEnabled: false,
    });
  });

  test('does not save the server again when only a preference changed', async () => {
    const { app, pressButton } = await renderSetup();
    const { serverRevision } = (await app.loadStatus()).settings;
    await pressButton('Decrease look back');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await app.loadStatus()).settings).toMatchObject({ serverRevision });
  });

  test('clears a token refusal although the server fields are unchanged', async () => {
    const { app, pressButton } = await renderSetup({
      async seed(app) {
        app.server.reply(401);
        await recordTrack(app, 1);
        await sendNow(app.context);
      },
    });
    await screen.findByText('Server refused the token');
    await pressButton('Decrease look back');

    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await app.loadStatus()).settings.isTokenRefused).toBe(false);
  });

  test('shows a failed save and keeps the typed token', async () => {
    const { app, typeInto, pressButton } = await renderSetup();
    await typeInto('Token', 'new-token');
    app.device.credentialStore.isLocked = true;

    await pressButton('Save');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Token')).toHaveDisplayValue('new-token');
  });

  test('accepts a new token when the saved one is unreadable', async () => {
    const { app, typeInto, pressButton } = await renderSetup({
      seed: ({ device }) => (device.credentialStore.isLocked = true),
    });
    await screen.findByText('The saved token can’t be read');
    await typeInto('Token', 'new-token');
    app.device.credentialStore.isLocked = false;

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await readServerConfig(app)).toMatchObject({ token: 'new-token' });
  });
});

describe('unsaved changes', () => {
  test('survive a data reload and a visit to another tab', async () => {
    const { app, typeInto, openTab } = await renderSetup();
    await typeInto('Token', 'new-token');

    await openTab('Status');
    await recordTrack(app, 2);
    await openTab('Setup');
    await screen.findByLabelText('Queue, 2 waiting');

    expect(screen.getByLabelText('Token')).toHaveDisplayValue('new-token');
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    const { typeInto, pressButton } = await renderSetup();
    await typeInto('Token', 'new-token');
    await typeInto('Distance threshold', '200');

    await pressButton('Discard');

    expect(await screen.findByDisplayValue(DEV_TOKEN)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance threshold')).toHaveDisplayValue('50');
  });
});

describe('fields', () => {
  test('the token is masked until it is revealed', async () => {
    const { pressButton } = await renderSetup();
    expect(screen.getByLabelText('Token')).toHaveProp('secureTextEntry', true);

    await pressButton('Show token');

    expect(screen.getByLabelText('Token')).toHaveProp('secureTextEntry', false);
  });

  test('the return key moves from the URL to the token', async () => {
    await renderSetup({ isPaired: false });

    fireEvent(screen.getByLabelText('Server URL'), 'submitEditing');

    expect(getLastFocusedLabel()).toBe('Token');
  });

  test.each([
    ['keeps the offset for a visible field', 200, 100],
    ['scrolls down to the end of a field behind the keyboard', 500, 296],
    ['scrolls up to a field behind the title bar', 110, 58],
  ])('getRevealOffset %s', (_title, top, expectedOffset) => {
    expect(getRevealOffset({ top, height: 80 }, { top: 100, height: 300 })).toBe(expectedOffset);
  });
});

test('Forget server empties the form and keeps the queue', async () => {
  const { app, pressButton } = await renderSetup({ seed: (app) => recordTrack(app, 3) });
  await pressButton(/^Forget server/);

  await pressButton('Forget');

  await screen.findByText('Server forgotten');
  expect(screen.getByLabelText('Token')).toHaveDisplayValue('');
  expect(await app.loadStatus()).toMatchObject({
    settings: { serverUrl: null },
    counts: { positions: { pending: 3 } },
  });
});

describe('permissions', () => {
  test('first launch leads to recording on Status without a server', async () => {
    const { pressButton } = await renderSetup({
      isPaired: false,
      seed: ({ device }) => device.resetPermissions(),
    });

    await pressButton('Start recording');
    await pressButton('Continue');

    expect(await screen.findByText(/^Recording \(Manual\)/)).toBeOnTheScreen();
  });

  const denyLocation = ({ device }) => (device.location.access.permission = 'denied');

  test('a denied location opens the settings', async () => {
    const { app, pressButton } = await renderSetup({ seed: denyLocation });

    await pressButton('Location: Settings');

    expect(app.device.ui.openedSettings).toEqual(['app']);
  });

  test('the location permission is read again on return to the foreground', async () => {
    const { app } = await renderSetup({ seed: denyLocation });
    await screen.findByRole('button', { name: 'Location: Settings' });

    app.device.location.access.permission = 'always';
    app.device.lifecycle.reopen();

    expect(await screen.findByText('Always')).toBeOnTheScreen();
  });

  test('a hidden health answer is not shown as allowed, and can be reviewed', async () => {
    const { app, pressButton } = await renderSetup({
      seed: ({ device }) =>
        Object.assign(device.health, { access: 'undetermined', accessAnswer: 'requested' }),
    });

    await pressButton('Health: Allow');
    await pressButton('Health: Review');

    expect(app.device.health.openedSettingsCount).toBe(1);
  });

  test('a phone without a health store says so and offers no button', async () => {
    await renderSetup({ seed: ({ device }) => (device.health.access = 'unavailable') });

    expect(screen.getByText('Not available on this phone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Health/ })).toBeNull();
  });
});
