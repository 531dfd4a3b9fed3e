import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoSource } from '../../ports/photoSource';
import { deleteIfPresent, getPhotoDirectory } from './expoPhotoFiles';
import type { PhotoPicker } from './photoPicker';
import { saveResizedJpeg } from './saveResizedJpeg';

// Where expo-image-picker and expo-image-manipulator write, within the cache directory.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Returns the size of the moved file in bytes. */
async function moveToPhotoDirectory(temporaryUri: string, fileName: string): Promise<number> {
  try {
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    await new File(temporaryUri).move(destination);
    // On Android the library ignores the JPEG encoder's failure result.
    if (!destination.size) {
      deleteIfPresent(destination);
      throw new Error(`The copy ${fileName} is empty`);
    }
    return destination.size;
  } finally {
    deleteIfPresent(new File(temporaryUri));
  }
}

export function createExpoPhotoSource(picker: PhotoPicker): PhotoSource {
  return {
    getAccess: picker.getAccess,
    requestAccess: picker.requestAccess,
    pickPhotos: picker.pickPhotos,

    readOriginal: async ({ uri }) => new File(uri).arrayBuffer(),

    async hashOriginal(original) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(original));
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },

    async createCopy(photo, options) {
      try {
        const { uri, width, height } = await saveResizedJpeg(photo.uri, options);
        const byteCount = await moveToPhotoDirectory(uri, options.fileName);
        return { widthPx: width, heightPx: height, byteCount };
      } finally {
        picker.releasePhoto(photo);
      }
    },

    async deleteTemporaryFiles() {
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        deleteIfPresent(new Directory(Paths.cache, name));
      }
    },
  };
}
