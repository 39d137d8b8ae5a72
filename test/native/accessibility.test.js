import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { expoModules } from '../support/native/expo-modules';
import { launchApp, pressControl, waitUntilIdle } from '../support/native/phone-app';
import { buildPuzzle } from '../support/puzzles';

const CARD_NAME = /^Puzzle 1,/;

/** Chooses the action named `label` from the card's screen reader menu. */
async function performCardAction(label) {
  const card = screen.getByRole('button', { name: CARD_NAME });
  const { name } = card.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await waitUntilIdle();
}

beforeEach(() => launchApp({ puzzles: [buildPuzzle()] }));

describe('card actions', () => {
  test('"Change status" opens the long-press sheet', async () => {
    await performCardAction('Change status');
    expect(screen.getByRole('radio', { name: 'Not started' })).toBeChecked();
  });

  test('"Select several" selects the card', async () => {
    await performCardAction('Select several');
    expect(screen.getByRole('checkbox', { name: CARD_NAME })).toBeChecked();
  });
});

describe('announcements', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  test('a field error is announced with its label', async () => {
    await pressControl('Add puzzle');
    await pressControl('Save');
    expect(announceForAccessibility).toHaveBeenCalledWith('Title: Enter a title');
  });

  test('a denied permission is announced', async () => {
    const { requestMediaLibraryPermissionsAsync } = expoModules.ExponentImagePicker;
    requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await pressControl('Add puzzle');
    await pressControl('From gallery');
    expect(announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Allow photo access'),
    );
  });

  test('a toast is announced', async () => {
    await pressControl(CARD_NAME);
    await pressControl('Start puzzle');
    expect(announceForAccessibility).toHaveBeenCalledWith('Marked as in progress');
  });
});
