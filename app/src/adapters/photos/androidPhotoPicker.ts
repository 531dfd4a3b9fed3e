import { File } from 'expo-file-system';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoAccess } from '../../domain/permissions';
import type { AppLifecycle } from '../../ports/appLifecycle';
import { getMissingPermissionState, recordPermissionRequest } from '../permissionHistory';
import type { PhotoPicker } from './photoPicker';

const MEDIA_LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';
const MEDIA_LOCATION_MIN_API_LEVEL = 29;
const PICKER_RESULT_TIMEOUT_MS = 5000;

/** The permission does not affect picking. Without it, Android removes the photos' GPS tags. */
async function getAccess(): Promise<PhotoAccess> {
  const isGranted =
    Number(Platform.Version) < MEDIA_LOCATION_MIN_API_LEVEL ||
    (await PermissionsAndroid.check(MEDIA_LOCATION_PERMISSION));
  return isGranted ? 'granted' : getMissingPermissionState('mediaLocation');
}

async function requestAccess(): Promise<void> {
  await PermissionsAndroid.request(MEDIA_LOCATION_PERMISSION);
  await recordPermissionRequest('mediaLocation');
}

/**
 * If Android recreates the activity while the picker is open, the library discards the selection
 * and never settles its promise. A result otherwise arrives as the app returns to the foreground.
 */
async function pickImageFiles(lifecycle: AppLifecycle): Promise<File[]> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  const resultTimeout = new Promise<never>((_resolve, reject) => {
    unsubscribe = lifecycle.subscribe((isActive) => {
      clearTimeout(timer);
      if (isActive) {
        const message = `No picker result within ${PICKER_RESULT_TIMEOUT_MS} ms of foregrounding`;
        timer = setTimeout(() => reject(new Error(message)), PICKER_RESULT_TIMEOUT_MS);
      }
    });
  });
  try {
    const selection = File.pickFileAsync({ multipleFiles: true, mimeTypes: 'image/*' });
    return (await Promise.race([selection, resultTimeout])).result ?? [];
  } finally {
    clearTimeout(timer);
    unsubscribe?.();
  }
}

/** Uses the document picker, because Android's photo picker always removes GPS tags. */
export function createAndroidPhotoPicker(lifecycle: AppLifecycle): PhotoPicker {
  return {
    getAccess,
    requestAccess,

    async pickPhotos() {
      const files = await pickImageFiles(lifecycle);
      return files.map(({ uri }) => ({ uri, assetId: null }));
    },

    // The URI refers to the user's original and carries write access, so it must not be deleted.
    releasePhoto() {},
  };
}
