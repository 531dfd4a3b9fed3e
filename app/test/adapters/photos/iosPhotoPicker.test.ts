import { launchImageLibraryAsync } from 'expo-image-picker';

import { createIosPhotoPicker } from '../../../src/adapters/photos/iosPhotoPicker';

jest.mock('expo-image-picker');

const launchPicker = jest.mocked(launchImageLibraryAsync);
const picker = createIosPhotoPicker();

beforeEach(() => launchPicker.mockResolvedValue({ canceled: true, assets: null }));

test('asks for a limited number of unmodified originals', async () => {
  await picker.pickPhotos();

  expect(launchPicker).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 50,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test('resolves to no photos when the user cancels', async () => {
  expect(await picker.pickPhotos()).toEqual([]);
});

test('returns each photo with its asset id or null', async () => {
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic', assetId: 'A' }, { uri: 'file:///b.jpg' }],
  });

  expect(await picker.pickPhotos()).toEqual([
    { uri: 'file:///a.heic', assetId: 'A' },
    { uri: 'file:///b.jpg', assetId: null },
  ]);
});
