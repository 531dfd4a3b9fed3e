import { screen } from '@testing-library/react-native';

import { addPhotos } from '../../dev/seeding/seedData';
import { sendNow } from '../../src/services/sendNow';
import { buildLibraryPhoto, buildLibraryPhotos } from '../support/builders';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

const PHOTO_WITHOUT_GPS = buildLibraryPhoto(1);

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ mode: 'manual' });
});

async function pickPhotos() {
  const controls = await renderApp(app);
  await controls.openTab('Photos');
  await controls.pressButton('Pick photos');
  return controls;
}

test('shows which photo is being prepared', async () => {
  app.device.photoSource.selection = buildLibraryPhotos(12);
  app.device.photoSource.copyGate.close(2);

  await pickPhotos();

  expect(await screen.findByRole('progressbar', { name: 'Preparing 3 of 12' })).toBeOnTheScreen();
});

test('marks a photo without a location as "no place"', async () => {
  app.device.photoSource.selection = [PHOTO_WITHOUT_GPS];

  await pickPhotos();

  expect(await screen.findByText('no place')).toBeOnTheScreen();
});

test('keeps a sent photo in the grid', async () => {
  await addPhotos(app, [buildLibraryPhoto(0)]);
  const { openTab } = await renderApp(app);
  await openTab('Photos');

  await sendNow(app.context);

  expect(await screen.findByRole('button', { name: /^Photo, .*Sent$/ })).toBeOnTheScreen();
});

test('reports an unreadable photo beside the added ones', async () => {
  app.device.photoSource.selection = [
    buildLibraryPhoto(0, { isUnreadable: true }),
    PHOTO_WITHOUT_GPS,
  ];

  await pickPhotos();

  expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
  expect(screen.getByText('1 photo could not be read')).toBeOnTheScreen();
});

test('reports the photos that low storage left out', async () => {
  app.device.photoFiles.freeByteCount = 150e6;
  app.device.photoSource.selection = buildLibraryPhotos(2);

  await pickPhotos();

  expect(await screen.findByText(/^2\sphotos left out/)).toBeOnTheScreen();
});

test('reports a picker that fails to open', async () => {
  app.device.photoSource.pickError = new Error('The picker could not be presented');

  await pickPhotos();

  expect(await screen.findByText('Could not open your photos')).toBeOnTheScreen();
});

test('picks photos while access is denied', async () => {
  app.device.photoSource.access = 'denied';
  app.device.photoSource.selection = [PHOTO_WITHOUT_GPS];

  await pickPhotos();

  expect(await screen.findByText('1 photo added')).toBeOnTheScreen();
});

test('opens the system settings while access is denied', async () => {
  app.device.photoSource.access = 'denied';
  const { openTab, pressButton } = await renderApp(app);
  await openTab('Photos');

  await pressButton('Open Settings');

  expect(app.device.ui.openedSettings).toEqual(['app']);
});
