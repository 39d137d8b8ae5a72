import { screen } from '@testing-library/react-native';
import { expoModules } from '../support/native/expo-modules';
import { readImageFile, writeImageFile } from '../support/native/image-manipulator';
import {
  fillField,
  killApp,
  launchApp,
  pressControl,
  recreateActivity,
} from '../support/native/phone-app';

const { getPendingResultAsync, launchImageLibraryAsync } = expoModules.ExponentImagePicker;

function createPickerResult(label) {
  return { canceled: false, assets: [{ uri: writeImageFile({ label }) }] };
}

async function killAppWhilePicking() {
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('From gallery');
  await killApp();
}

function readPreviewImage() {
  const [{ uri }] = screen.getByLabelText('Picture preview').props.source;
  return readImageFile(uri);
}

beforeEach(async () => {
  await launchApp();
  await pressControl('Add puzzle');
  await fillField('Title', 'Harbour at Dusk');
});

test('the editor reopens with the typed text', async () => {
  await killAppWhilePicking();
  await launchApp();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour at Dusk');
});

test('the photo picked while the app was dead is added to the form', async () => {
  await killAppWhilePicking();
  getPendingResultAsync.mockResolvedValueOnce(createPickerResult('pending'));
  await launchApp();
  expect(await readPreviewImage()).toMatchObject({ label: 'pending' });
});

test('the unsaved photo stays in the form if the picker was canceled', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult('unsaved'));
  await pressControl('From gallery');
  await killAppWhilePicking();
  await launchApp();
  expect(await readPreviewImage()).toMatchObject({ label: 'unsaved' });
});

test('a recovered form that was saved does not reopen', async () => {
  await killAppWhilePicking();
  await launchApp();
  await pressControl('Save');
  await killApp();
  await launchApp();
  expect(screen.getByRole('button', { name: /^Harbour at Dusk,/ })).toBeOnTheScreen();
});

test('the unsaved photo survives the activity being recreated behind the picker', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult('unsaved'));
  await pressControl('From gallery');
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('From gallery');
  await recreateActivity();
  expect(await readPreviewImage()).toMatchObject({ label: 'unsaved' });
});

test('a dialog does not outlive its screen when the activity is recreated', async () => {
  await pressControl('Cancel');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await recreateActivity();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
