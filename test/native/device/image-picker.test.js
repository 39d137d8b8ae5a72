import { Platform } from 'react-native';
import { imagePicker } from '../../../device/image-picker';
import { expoModules } from '../../support/native/expo-modules';
import { describePlatform } from '../../support/native/platforms';

const PICKED_URI = 'file:///app/cache/ImagePicker/1.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };
const DENIED_RESPONSE = { granted: false, status: 'denied' };
const nativeModule = expoModules.ExponentImagePicker;

describe.each([
  [
    'gallery',
    nativeModule.requestMediaLibraryPermissionsAsync,
    nativeModule.launchImageLibraryAsync,
  ],
  ['camera', nativeModule.requestCameraPermissionsAsync, nativeModule.launchCameraAsync],
])('source "%s"', (source, requestNativePermission, launchNativePicker) => {
  test('requestPermission resolves to true if the user allows access', async () => {
    expect(await imagePicker.requestPermission(source)).toBe(true);
  });

  test('requestPermission resolves to false if the user denies access', async () => {
    requestNativePermission.mockResolvedValueOnce(DENIED_RESPONSE);
    expect(await imagePicker.requestPermission(source)).toBe(false);
  });

  test('pickImage resolves to the picked URI', async () => {
    launchNativePicker.mockResolvedValueOnce(PICKED_RESULT);
    expect(await imagePicker.pickImage(source)).toBe(PICKED_URI);
  });

  test('pickImage offers no videos', async () => {
    await imagePicker.pickImage(source);
    expect(launchNativePicker).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  });

  test('pickImage resolves to null if the user cancels', async () => {
    launchNativePicker.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await imagePicker.pickImage(source)).toBeNull();
  });
});

test('getPendingImage resolves to null without a pending result', async () => {
  expect(await imagePicker.getPendingImage()).toBeNull();
});

describePlatform('android', () => {
  test('getPendingImage resolves to the URI picked while the activity was destroyed', async () => {
    nativeModule.getPendingResultAsync.mockResolvedValueOnce(PICKED_RESULT);
    expect(await imagePicker.getPendingImage()).toBe(PICKED_URI);
  });

  test('the camera needs the storage permission on API level 28', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(28);
    nativeModule.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce(DENIED_RESPONSE);
    expect(await imagePicker.requestPermission('camera')).toBe(false);
  });

  test('the camera does not request the storage permission on API level 29', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValueOnce(29);
    await imagePicker.requestPermission('camera');
    expect(nativeModule.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});
