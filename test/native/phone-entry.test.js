import { screen } from '@testing-library/react-native';
import { fillField, killApp, launchApp, pressControl } from '../support/native/phone-app';

const CARD_NAME = 'Harbour at Dusk, #1, 1,000 pieces, Not started';

async function addPuzzleInEditor() {
  await pressControl('Add puzzle');
  await fillField('Title', 'Harbour at Dusk');
  await fillField('Pieces', '1000');
  await pressControl('Save');
}

beforeEach(() => launchApp());

test('a fresh install shows the empty collection', () => {
  expect(screen.getByText('No puzzles yet')).toBeOnTheScreen();
});

test('a saved puzzle opens on Detail', async () => {
  await addPuzzleInEditor();
  expect(screen.getByRole('heading', { name: 'Harbour at Dusk' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Pieces: 1,000')).toBeOnTheScreen();
});

test('a saved puzzle has a card in the collection', async () => {
  await addPuzzleInEditor();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: CARD_NAME })).toBeOnTheScreen();
});

test('a saved puzzle survives a restart', async () => {
  await addPuzzleInEditor();
  await killApp();
  await launchApp();
  expect(screen.getByRole('button', { name: CARD_NAME })).toBeOnTheScreen();
});

test('Insights counts a saved puzzle', async () => {
  await addPuzzleInEditor();
  await pressControl('Back');
  await pressControl('Insights');
  expect(screen.getByRole('img', { name: '0 of 1 completed' })).toBeOnTheScreen();
});
