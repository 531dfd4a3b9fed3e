import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { deleteIfPresent } from './expoPhotoFiles';
import type { PhotoPicker } from './photoPicker';

// The picker copies the whole selection to the cache at full size before it resolves.
const MAX_SELECTION_COUNT = 50;

export function createIosPhotoPicker(): PhotoPicker {
  return {
    getAccess: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).status,

    async requestAccess() {
      await ImagePicker.requestMediaLibraryPermissionsAsync();
    },

    async pickPhotos() {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
        // Only these two values together copy the original file, with its metadata.
        quality: 1,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map(({ uri, assetId }) => ({ uri, assetId: assetId ?? null }));
    },

    releasePhoto: ({ uri }) => deleteIfPresent(new File(uri)),
  };
}
