import type { PhotoSource, PickedPhoto } from '../../ports/photoSource';

/** The part of `PhotoSource` that differs between iOS and Android. */
export type PhotoPicker = Pick<PhotoSource, 'getAccess' | 'requestAccess' | 'pickPhotos'> & {
  /** Deletes the picker's temporary copy of the photo, if it made one. */
  releasePhoto(photo: PickedPhoto): void;
};
