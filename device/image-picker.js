import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const PICKER_OPTIONS = { mediaTypes: ['images'] };
const ANDROID_10_API_LEVEL = 29;

async function requestCameraPermissions() {
  const response = await ImagePicker.requestCameraPermissionsAsync();
  // Before Android 10, launchCameraAsync also rejects without the storage permission.
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return response.granted && needsStorage
    ? ImagePicker.requestMediaLibraryPermissionsAsync()
    : response;
}

function getPickedUri(result) {
  return result?.assets?.[0]?.uri ?? null;
}

/** `source` is "gallery" or "camera". A picked URI names a cache copy that the caller deletes. */
export const imagePicker = {
  async requestPermission(source) {
    const response = await (source === 'camera'
      ? requestCameraPermissions()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    return response.granted;
  },

  /** Resolves to the picked URI, or to null if the user cancels. */
  async pickImage(source) {
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    return getPickedUri(result);
  },

  /** Resolves, once, to the URI picked after Android destroyed the activity, or else to null. */
  async getPendingImage() {
    return getPickedUri(await ImagePicker.getPendingResultAsync());
  },
};
