import { DeviceEventEmitter, Platform } from 'react-native';

/** Defines a suite only under the preset of `platform` ("ios" or "android"). */
export function describePlatform(platform, defineSuite) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineSuite);
}

/** Emits the event of Android's Back button or gesture. */
export function pressSystemBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}
