import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expoModules } from '../support/native/expo-modules';
import { fillField, killApp, launchApp, pressControl } from '../support/native/phone-app';

beforeEach(async () => {
  expoModules.ExponentImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await launchApp();
  await pressControl('Add puzzle');
  await fillField('Title', 'Harbour at Dusk');
  await pressControl('From gallery');
  await pressControl('Open settings');
});

test('Open settings opens the system settings', () => {
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the form survives iOS killing the app when the permission changes', async () => {
  await killApp();
  await launchApp();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour at Dusk');
});
