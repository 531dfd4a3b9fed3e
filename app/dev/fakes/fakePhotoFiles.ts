import { fromByteArray } from 'base64-js';

import type { PhotoFiles } from '../../src/ports/photoFiles';

export type FakePhotoFiles = ReturnType<typeof createFakePhotoFiles>;

export function createFakePhotoFiles() {
  const state = {
    /** Delete an entry to simulate a missing file. */
    files: new Map<string, Uint8Array>(),
    freeByteCount: 32e9 as number | null,
  };

  const port: PhotoFiles = {
    getUri(fileName) {
      const base64 = fromByteArray(state.files.get(fileName) ?? new Uint8Array());
      return `data:image/jpeg;base64,${base64}`;
    },
    async readFile(fileName) {
      const bytes = state.files.get(fileName);
      if (bytes === undefined) {
        throw new Error(`No photo file has fileName ${fileName}`);
      }
      return bytes;
    },
    async deleteFile(fileName) {
      state.files.delete(fileName);
    },
    listFileNames: async () => [...state.files.keys()],
    getFreeByteCount: async () => state.freeByteCount,
  };
  return Object.assign(state, port);
}
