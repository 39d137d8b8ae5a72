import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { expoModules } from '../support/native/expo-modules';
import { launchApp, pressControl } from '../support/native/phone-app';
import { buildPuzzle } from '../support/puzzles';

const { impactAsync, performHapticsAsync } = expoModules.ExpoHaptics;
const playNativeHaptic = Platform.select({ ios: impactAsync, android: performHapticsAsync });

beforeEach(async () => {
  await launchApp({ puzzles: [buildPuzzle()] });
  await pressControl(/^Puzzle 1,/);
});

test('a status change plays one haptic', async () => {
  await pressControl('Start puzzle');
  expect(playNativeHaptic).toHaveBeenCalledTimes(1);
});

test('a failed haptic does not turn the status change into an error', async () => {
  playNativeHaptic.mockRejectedValueOnce(new Error('Haptics are not supported'));
  await pressControl('Start puzzle');
  expect(screen.getByText('Marked as in progress')).toBeOnTheScreen();
});
