import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { PhotoAccess } from '../../src/domain/permissions';
import type { PhotoSource, PickedPhoto } from '../../src/ports/photoSource';
import {
  getCopyPath,
  getOriginalPath,
  SAMPLE_PHOTOS,
  type SampleFileReader,
  type SamplePhoto,
} from '../samplePhotos/catalog';
import type { FakePhotoFiles } from './fakePhotoFiles';
import { createGate } from './gate';

export type LibraryPhoto = {
  assetId: string | null;
  sample: SamplePhoto;
  /** Replaces the bytes that `readOriginal` returns. The copy still shows `sample`. */
  original?: Uint8Array;
  /** Makes `readOriginal` and `createCopy` reject. */
  isUnreadable?: boolean;
};

/** Each `index` has its own `assetId`. The pictures repeat after the last sample. */
export function buildLibraryPhoto(index: number, fields: Partial<LibraryPhoto> = {}): LibraryPhoto {
  const sample = SAMPLE_PHOTOS[index % SAMPLE_PHOTOS.length];
  if (sample === undefined) {
    throw new RangeError(`index must be a non-negative integer, received ${index}`);
  }
  return { assetId: `asset-${index}`, sample, ...fields };
}

export function buildLibraryPhotos(photoCount: number, firstIndex = 0): LibraryPhoto[] {
  return Array.from({ length: photoCount }, (_, offset) => buildLibraryPhoto(firstIndex + offset));
}

export function createFakePhotoSource(
  photoFiles: FakePhotoFiles,
  readSampleFile: SampleFileReader,
) {
  let pickedCount = 0;
  const state = {
    access: 'granted' as PhotoAccess,
    /** The access after the user answers the system's request. */
    accessAnswer: 'granted' as PhotoAccess,
    /** What the user selects each time the picker opens. An empty array cancels. */
    selection: buildLibraryPhotos(SAMPLE_PHOTOS.length),
    /** Makes `pickPhotos` reject. */
    pickError: null as Error | null,
    /** `copyGate.close(2)` pauses before the third photo's copy. */
    copyGate: createGate(),
    /** The full-size files that the picker leaves in the cache, by URI. */
    temporaryFiles: new Map<string, LibraryPhoto>(),
  };

  function openTemporaryFile({ uri }: PickedPhoto): LibraryPhoto {
    const photo = state.temporaryFiles.get(uri);
    if (photo === undefined || photo.isUnreadable) {
      throw new Error(`The photo at ${uri} cannot be read`);
    }
    return photo;
  }

  const port: PhotoSource = {
    getAccess: async () => state.access,
    async requestAccess() {
      if (state.access === 'undetermined') {
        state.access = state.accessAnswer;
      }
    },
    async pickPhotos() {
      if (state.pickError !== null) {
        throw state.pickError;
      }
      return state.selection.map((photo) => {
        pickedCount += 1;
        const uri = `file:///cache/picked-${pickedCount}.jpg`;
        state.temporaryFiles.set(uri, photo);
        return { uri, assetId: photo.assetId };
      });
    },
    async readOriginal(pickedPhoto) {
      const { original, sample } = openTemporaryFile(pickedPhoto);
      return new Uint8Array(original ?? (await readSampleFile(getOriginalPath(sample)))).buffer;
    },
    hashOriginal: async (original) => bytesToHex(sha256(new Uint8Array(original))),
    async createCopy(pickedPhoto, { fileName, maxEdgePx }) {
      await state.copyGate.pass();
      const { sample } = openTemporaryFile(pickedPhoto);
      const size = sample.sizes.find(
        ({ widthPx, heightPx }) => Math.max(widthPx, heightPx) <= maxEdgePx,
      );
      if (size === undefined) {
        throw new RangeError(`Sample ${sample.name} has no copy within maxEdgePx ${maxEdgePx}`);
      }
      const bytes = await readSampleFile(getCopyPath(sample, size));
      photoFiles.files.set(fileName, bytes);
      return { ...size, byteCount: bytes.length };
    },
    async deleteTemporaryFiles() {
      state.temporaryFiles.clear();
    },
  };
  return Object.assign(state, port);
}
