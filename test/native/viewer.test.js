import { expoModules } from '../support/native/expo-modules';
import { addPuzzles, launchApp, pressControl } from '../support/native/phone-app';
import { buildPuzzle } from '../support/puzzles';
import { storePhoto } from '../support/stored-images';

const { activate, deactivate } = expoModules.ExpoKeepAwake;

/** Returns the tags of the active wake locks. Expo's development wrapper holds one of its own. */
function getWakeLockTags() {
  const releasedTags = deactivate.mock.calls.flat();
  return activate.mock.calls.flat().filter((tag) => !releasedTags.includes(tag));
}

let initialTags;

beforeEach(async () => {
  await launchApp();
  await addPuzzles([buildPuzzle(await storePhoto())]);
  await pressControl(/^Puzzle 1,/);
  initialTags = getWakeLockTags();
  await pressControl('View picture');
});

test('the viewer keeps the screen awake', () => {
  expect(getWakeLockTags()).toHaveLength(initialTags.length + 1);
});

test('closing the viewer lets the screen sleep', async () => {
  await pressControl('Close');
  expect(getWakeLockTags()).toEqual(initialTags);
});
