import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createFakeAppLifecycle } from '../../../dev/fakes/fakeAppLifecycle';
import { createAndroidPhotoPicker } from '../../../src/adapters/photos/androidPhotoPicker';
import { createExpoPhotoFiles } from '../../../src/adapters/photos/expoPhotoFiles';
import { createExpoPhotoSource } from '../../../src/adapters/photos/expoPhotoSource';
import { createIosPhotoPicker } from '../../../src/adapters/photos/iosPhotoPicker';

jest.mock('expo-sqlite/kv-store', () => jest.requireActual('../support/kvStoreMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, data) =>
    jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, data),
}));

const COPY_OPTIONS = { fileName: 'copy.jpg', maxEdgePx: 1280, jpegQuality: 0.7 };

const photoFiles = createExpoPhotoFiles();
const iosSource = createExpoPhotoSource(createIosPhotoPicker());

function writeFile(directory: Directory, content = 'jpeg'): File {
  directory.create({ idempotent: true });
  const file = new File(directory, 'image.jpg');
  file.write(content);
  return file;
}

function pickPhoto(directory = new Directory(Paths.cache, 'ImagePicker')) {
  return { uri: writeFile(directory).uri, assetId: null };
}

function listCachedFiles(): string[] {
  return Paths.cache.list().flatMap((directory) => directory.list().map(({ uri }) => uri));
}

/** Like the library, it scales the other edge proportionally and saves to the cache directory. */
function mockDecodedImage(width: number, height: number, savedContent = 'jpeg') {
  const releaseMocks: jest.Mock[] = [];
  const addRelease = (nativeObject: object) => {
    releaseMocks.push(jest.fn());
    return { ...nativeObject, release: releaseMocks.at(-1) };
  };
  let size = { width, height };
  const saveAsync = jest.fn(async () => ({
    ...size,
    uri: writeFile(new Directory(Paths.cache, 'ImageManipulator'), savedContent).uri,
  }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(
    addRelease({
      renderAsync: async () => addRelease({ ...size, saveAsync }),
      resize(target) {
        const scale = target.width ? target.width / width : target.height / height;
        size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      },
    }),
  );
  return { saveAsync, releaseMocks };
}

afterEach(() => {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
});

describe('createCopy', () => {
  test.each([
    [4000, 3000, { widthPx: 1280, heightPx: 960 }],
    [3000, 4000, { widthPx: 960, heightPx: 1280 }],
    [800, 600, { widthPx: 800, heightPx: 600 }],
  ])('copies %i by %i pixels as %j', async (width, height, expected) => {
    mockDecodedImage(width, height);

    expect(await iosSource.createCopy(pickPhoto(), COPY_OPTIONS)).toEqual({
      ...expected,
      byteCount: 4,
    });
  });

  test('saves a JPEG of the given quality', async () => {
    const { saveAsync } = mockDecodedImage(4000, 3000);

    await iosSource.createCopy(pickPhoto(), COPY_OPTIONS);

    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  test('leaves the copy in the photo directory and nothing in the cache', async () => {
    mockDecodedImage(4000, 3000);

    await iosSource.createCopy(pickPhoto(), COPY_OPTIONS);

    expect(await photoFiles.listFileNames()).toEqual(['copy.jpg']);
    expect(listCachedFiles()).toEqual([]);
  });

  test('leaves no file when the encoder writes nothing', async () => {
    mockDecodedImage(4000, 3000, '');

    await expect(iosSource.createCopy(pickPhoto(), COPY_OPTIONS)).rejects.toThrow('is empty');

    expect([...(await photoFiles.listFileNames()), ...listCachedFiles()]).toEqual([]);
  });

  test('releases the context and both images when saving fails', async () => {
    const { saveAsync, releaseMocks } = mockDecodedImage(4000, 3000);
    saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(iosSource.createCopy(pickPhoto(), COPY_OPTIONS)).rejects.toThrow('Disk full');

    expect(releaseMocks.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
  });

  test("keeps the user's original that Android's picker returned", async () => {
    const source = createExpoPhotoSource(createAndroidPhotoPicker(createFakeAppLifecycle()));
    const original = pickPhoto(new Directory(Paths.document, 'Camera'));
    mockDecodedImage(4000, 3000);

    await source.createCopy(original, COPY_OPTIONS);
    await source.deleteTemporaryFiles();

    expect(new File(original.uri).exists).toBe(true);
  });
});

test("deleteTemporaryFiles deletes both libraries' files and no others", async () => {
  const [, , unrelatedFile] = ['ImagePicker', 'ImageManipulator', 'Fonts'].map((name) =>
    writeFile(new Directory(Paths.cache, name)),
  );

  await iosSource.deleteTemporaryFiles();

  expect(listCachedFiles()).toEqual([unrelatedFile.uri]);
});

test("hashes an original's content to hexadecimal SHA-256", async () => {
  const { uri } = writeFile(new Directory(Paths.cache, 'ImagePicker'), 'abc');

  const hash = await iosSource.hashOriginal(await iosSource.readOriginal({ uri, assetId: null }));

  expect(hash).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});
