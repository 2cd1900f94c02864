// Adapts expo-image-picker and expo-media-library.

import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary, PickedPhoto } from '../photoLibrary';

const ANDROID_11_API_LEVEL = 30;

export const devicePhotoLibrary: PhotoLibrary = {
  // The system picker runs outside the app's process and needs no permission.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return { isPermissionDenied: false, photos: getPickedPhotos(result) };
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getPickedPhotos(result) : [];
  },

  async savePhoto(uri) {
    const needsPermission = Platform.OS !== 'android' || Platform.Version < ANDROID_11_API_LEVEL;
    const isWriteOnly = true;
    if (needsPermission && !(await MediaLibrary.requestPermissionsAsync(isWriteOnly)).granted) {
      return 'permissionDenied';
    }
    await MediaLibrary.Asset.create(uri);
    return 'saved';
  },
};

function getPickedPhotos(result: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
}
