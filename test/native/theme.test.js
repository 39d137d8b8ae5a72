import { Appearance } from 'react-native';
import { killApp, launchApp, openSettingsTab, pressControl } from '../support/native/phone-app';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(async () => {
  await launchApp();
  await openSettingsTab();
  await pressControl('Dark', 'radio');
});

test('the Dark theme overrides the native color scheme', () => {
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the System theme removes the override', async () => {
  await pressControl('System', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('the override is applied again after a restart', async () => {
  await killApp();
  setColorScheme.mockClear();
  await launchApp();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
