import type { PhotoAccess } from '../domain/permissions';

export type PickedPhoto = { uri: string; assetId: string | null };

export type PhotoCopyOptions = { fileName: string; maxEdgePx: number; jpegQuality: number };

export type PhotoCopy = { widthPx: number; heightPx: number; byteCount: number };

export interface PhotoSource {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<void>;
  /** Opens the system picker. Resolves to an empty array when the user cancels. */
  pickPhotos(): Promise<PickedPhoto[]>;
  readOriginal(photo: PickedPhoto): Promise<ArrayBuffer>;
  /** Returns a hexadecimal content hash. */
  hashOriginal(original: ArrayBuffer): Promise<string>;
  /** Writes an upright, never enlarged JPEG without metadata to the `PhotoFiles` directory. */
  createCopy(photo: PickedPhoto, options: PhotoCopyOptions): Promise<PhotoCopy>;
  /** Deletes every temporary file of picking and copying. Never deletes a library original. */
  deleteTemporaryFiles(): Promise<void>;
}
