import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

function getPickedUri(result) {
  return result?.assets?.[0]?.uri ?? null;
}

/** `source` is "gallery" or "camera". A picked URI names a cache copy that the caller deletes. */
export const imagePicker = {
  async requestPermission(source) {
    const response = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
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
