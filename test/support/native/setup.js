import { format } from 'node:util';
import { NativeModules } from 'react-native';
import { disk } from './disk';
import { expoModules } from './expo-modules';
import { openHandles } from './file-system';
import { unreleasedObjects } from './image-manipulator';

// jest-expo stubs this package's JavaScript, which would hide a wrong call.
jest.unmock('expo-file-system/legacy');

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => expoModules[name] ?? requirePresetModule(name);
}

// On Android, the date picker package requires all four of its modules at import.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn() };
}

// Throwing from console.error would not fail a test whose code catches the exception.
const consoleErrors = [];
jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));

function assertNoConsoleErrors() {
  expect(consoleErrors.splice(0)).toEqual([]);
}

beforeEach(() => {
  disk.reset();
  openHandles.clear();
  unreleasedObjects.clear();
});

afterEach(assertNoConsoleErrors);
// The last test's tree unmounts after the hook above.
afterAll(assertNoConsoleErrors);
