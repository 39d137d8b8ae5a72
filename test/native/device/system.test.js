import { Appearance, AppState, BackHandler, Linking } from 'react-native';
import { system } from '../../../device/system';
import { describePlatform, pressSystemBack } from '../../support/native/platforms';

test.each([
  ['background', 0],
  ['active', 1],
])('after the app state "%s", openSettings has resolved %i times', async (state, expectedCount) => {
  const onResolved = jest.fn();
  system.openSettings().then(onResolved);
  await new Promise(setImmediate);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState(state);
  await new Promise(setImmediate);
  expect(onResolved).toHaveBeenCalledTimes(expectedCount);
});

test('openSettings rejects if the system settings cannot be opened', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('No activity found'));
  await expect(system.openSettings()).rejects.toThrow('No activity found');
});

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applyTheme("%s") sets the color scheme "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  system.applyTheme(theme);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

describePlatform('android', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = system.interceptBack(listener);
  });

  afterEach(() => unsubscribe());

  test('interceptBack replaces the default Back action', () => {
    pressSystemBack();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('unsubscribing restores the default Back action', () => {
    unsubscribe();
    pressSystemBack();
    expect(listener).not.toHaveBeenCalled();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
