import { File } from 'expo-file-system';
import Storage from 'expo-sqlite/kv-store';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createAndroidPhotoPicker } from '../../../src/adapters/photos/androidPhotoPicker';

jest.mock('expo-sqlite/kv-store', () => jest.requireActual('../support/kvStoreMock'));

const PHOTO_URI = 'content://com.android.providers.media.documents/document/image%3A42';

const lifecycle = createFakeAppLifecycle();
const picker = createAndroidPhotoPicker(lifecycle);

beforeEach(() => {
  jest.useFakeTimers();
  Storage.clearSync();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ canceled: false, result: [new File(PHOTO_URI)] });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('opens the document picker for several images', async () => {
  await picker.pickPhotos();

  expect(File.pickFileAsync).toHaveBeenCalledWith({ multipleFiles: true, mimeTypes: 'image/*' });
});

test('returns the photos without any permission', async () => {
  expect(await picker.pickPhotos()).toEqual([{ uri: PHOTO_URI, assetId: null }]);
});

test('requests access to GPS tags', async () => {
  await picker.requestAccess();

  expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual([
    ['android.permission.ACCESS_MEDIA_LOCATION'],
  ]);
});

test('reports access as undetermined before the first request', async () => {
  expect(await picker.getAccess()).toBe('undetermined');
});

test('reports a refused request as denied', async () => {
  await picker.requestAccess();

  expect(await picker.getAccess()).toBe('denied');
});

test('reports access as granted before Android 10, which removes no GPS tags', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

  expect(await picker.getAccess()).toBe('granted');
});

test('resolves to no photos when the user cancels', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ canceled: true, result: null });

  expect(await picker.pickPhotos()).toEqual([]);
});

describe('without a picker result', () => {
  async function openPicker() {
    jest.mocked(File.pickFileAsync).mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();
    picker.pickPhotos().catch(onError);
    await jest.advanceTimersByTimeAsync(0);
    return onError;
  }

  test('rejects after the app has returned to the foreground', async () => {
    const onError = await openPicker();

    lifecycle.reopen();
    await jest.runAllTimersAsync();

    expect(onError.mock.lastCall[0].message).toContain('No picker result');
  });

  test('keeps waiting when the picker opens just after the permission dialog closed', async () => {
    const onError = await openPicker();

    lifecycle.setActive(true);
    lifecycle.setActive(false);
    await jest.runAllTimersAsync();

    expect(onError).not.toHaveBeenCalled();
  });
});
