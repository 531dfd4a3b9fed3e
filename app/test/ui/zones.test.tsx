import { screen, waitFor } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { recordTrack } from '../../dev/seeding/seedData';
import { CURRENT_FIX_TIMEOUT_MS } from '../../src/services/readZoneCenter';
import { saveZone } from '../../src/services/saveZone';
import { buildFix, ORIGIN } from '../support/builders';
import { renderSetup } from '../support/renderSetup';

const addHome = ({ context }) => saveZone(context, { ...ORIGIN, name: 'Home', radiusM: 200 });

async function openNewZone(seed?) {
  const setup = await renderSetup({ isPaired: false, seed });
  await setup.pressButton('Add private zone');
  return setup;
}

async function openHomeZone() {
  const setup = await renderSetup({ isPaired: false, seed: addHome });
  await setup.pressButton(/^Home/);
  return setup;
}

test('a zone is added at the current location and listed in Setup', async () => {
  const { app, typeInto, pressButton } = await openNewZone();
  await typeInto('Name', ' Home ');
  await typeInto('Radius', '1,000');

  await pressButton('Save zone');

  expect(await screen.findByText('1,000 m radius')).toBeOnTheScreen();
  expect((await app.loadStatus()).zones).toMatchObject([{ ...ORIGIN, name: 'Home' }]);
});

test('a missing name and a radius below 100 m are refused', async () => {
  const { app, typeInto, pressButton } = await openNewZone();
  await typeInto('Radius', '99');

  await pressButton('Save zone');

  expect(await screen.findByText('Enter a name, such as Home.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 100 to 2000.')).toBeOnTheScreen();
  expect((await app.loadStatus()).zones).toEqual([]);
});

describe('a zone around waiting positions', () => {
  async function startSaving() {
    const setup = await openNewZone((app) => recordTrack(app, 2));
    await setup.typeInto('Name', 'Home');
    await setup.pressButton('Save zone');
    await screen.findByText('2 positions');
    return setup;
  }

  test('changes nothing when the confirmation is cancelled', async () => {
    const { app, pressButton } = await startSaving();

    await pressButton('Cancel');

    expect(await app.loadStatus()).toMatchObject({
      zones: [],
      counts: { positions: { pending: 2 } },
    });
  });

  test('deletes them once confirmed', async () => {
    const { app, pressButton } = await startSaving();

    await pressButton('Save and apply');

    await screen.findByText('Private zone saved');
    expect((await app.loadStatus()).counts.positions.pending).toBe(0);
  });
});

test('editing replaces the zone', async () => {
  const { app, pressButton } = await openHomeZone();
  await pressButton('Increase radius');

  await pressButton('Save zone');

  await screen.findByText('Private zone saved');
  expect((await app.loadStatus()).zones).toMatchObject([{ name: 'Home', radiusM: 250 }]);
});

test('a zone is removed after a confirmation', async () => {
  const { app, pressButton } = await openHomeZone();
  await pressButton('Remove zone');

  await pressButton('Remove');

  await screen.findByText('Private zone removed');
  expect((await app.loadStatus()).zones).toEqual([]);
});

test('a failed save is shown and keeps the name', async () => {
  const { app, typeInto, pressButton } = await openNewZone();
  await typeInto('Name', 'Home');
  jest.spyOn(app.context.database, 'runTransaction').mockRejectedValue(new Error('disk I/O error'));

  await pressButton('Save zone');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
});

test('going back with a typed name asks first', async () => {
  const { typeInto, pressButton } = await openNewZone();
  await typeInto('Name', 'Home');

  // The back button belongs to the native header.
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.onHeaderBackButtonClicked();
  await pressButton('Discard changes');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
});

describe('the current location', () => {
  test('times out, and can be read again', async () => {
    const { app, pressButton } = await openNewZone(({ device }) =>
      jest.spyOn(device.location, 'readCurrentFix').mockReturnValueOnce(new Promise(() => {})),
    );
    await screen.findByText('Finding your location…');

    app.device.clock.advance(CURRENT_FIX_TIMEOUT_MS);
    await pressButton('Try again');

    expect(await screen.findByLabelText(/^Map of the zone/)).toBeOnTheScreen();
  });

  test('is not used when it is inaccurate', async () => {
    await openNewZone(({ device }) =>
      jest.spyOn(device.location, 'readCurrentFix').mockResolvedValue(buildFix({ accuracyM: 800 })),
    );

    expect(await screen.findByText('Could not find your location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save zone' })).toBeDisabled();
  });

  test('is read once the permission is given', async () => {
    const { pressButton } = await openNewZone(({ device }) => device.resetPermissions());

    await pressButton('Allow location');
    await pressButton('Continue');

    expect(await screen.findByLabelText(/^Map of the zone/)).toBeOnTheScreen();
  });
});
