import { screen } from '@testing-library/react-native';
import { CACHE_DIRECTORY, disk } from '../support/native/disk';
import { expoModules } from '../support/native/expo-modules';
import { launchApp, openSettingsTab, pressControl } from '../support/native/phone-app';
import { buildPuzzle } from '../support/puzzles';

test('a picked CSV file is imported through the phone adapters', async () => {
  const uri = `${CACHE_DIRECTORY}picked.csv`;
  disk.writeFile(uri, new TextEncoder().encode('title,year\nHarbour at Dusk,2019\nToo old,1500\n'));
  expoModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri, name: 'puzzles.csv' }],
  });
  await launchApp();
  await pressControl('Import CSV');
  await pressControl('Choose file');
  await pressControl('Confirm');
  await pressControl('Back to collection');
  expect(screen.getByRole('button', { name: /^Harbour at Dusk,/ })).toBeOnTheScreen();
});

test('an exported CSV file reaches the share sheet', async () => {
  await launchApp({ puzzles: [buildPuzzle({ title: 'Harbour at Dusk' })] });
  await openSettingsTab();
  await pressControl(/^Export CSV,/);
  await pressControl('Export CSV');
  await pressControl('Share');
  const [uri] = expoModules.ExpoSharing.shareAsync.mock.lastCall;
  expect(new TextDecoder().decode(disk.readFile(uri))).toContain('Harbour at Dusk');
});
