import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { fileSystemModule } from './file-system';
import { imageManipulatorModule } from './image-manipulator';
import { legacyFileSystemModule } from './legacy-file-system';

const grantPermission = async () => ({ granted: true, status: 'granted' });

/** Fakes of Expo's native modules, by native name. The packages' JavaScript runs on top of them. */
export const expoModules = {
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { impactAsync: jest.fn(), performHapticsAsync: jest.fn() },
  ExpoImageManipulator: imageManipulatorModule,
  ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ExponentFileSystem: legacyFileSystemModule,
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(grantPermission),
    requestMediaLibraryPermissionsAsync: jest.fn(grantPermission),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: Platform.select({ android: jest.fn(async () => null) }),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  FileSystem: fileSystemModule,
};
