import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { launchApp, pressControl } from '../support/native/phone-app';
import { describePlatform } from '../support/native/platforms';
import { buildPuzzle } from '../support/puzzles';

const INITIAL_FIELD_NAME = 'Started on, Feb 1, 2024';
const CHANGED_FIELD_NAME = 'Started on, Feb 20, 2024';
const SELECTED_TIMESTAMP = new Date(2024, 1, 20).getTime();

beforeEach(async () => {
  await launchApp({ puzzles: [buildPuzzle({ status: 'in_progress', startedAt: '2024-02-01' })] });
  await pressControl(/^Puzzle 1,/);
  await pressControl('Edit');
});

describePlatform('ios', () => {
  beforeEach(async () => {
    await pressControl(INITIAL_FIELD_NAME);
    fireEvent(screen.getByLabelText('Started on'), 'change', {
      nativeEvent: { timestamp: SELECTED_TIMESTAMP },
    });
  });

  test('Done applies the date selected in the calendar sheet', async () => {
    await pressControl('Done');
    expect(screen.getByRole('button', { name: CHANGED_FIELD_NAME })).toBeOnTheScreen();
  });

  test('closing the calendar sheet keeps the date', async () => {
    await pressControl('Close');
    expect(screen.getByRole('button', { name: INITIAL_FIELD_NAME })).toBeOnTheScreen();
  });
});

describePlatform('android', () => {
  test('the date confirmed in the system dialog is applied', async () => {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp: SELECTED_TIMESTAMP,
    });
    await pressControl(INITIAL_FIELD_NAME);
    expect(screen.getByRole('button', { name: CHANGED_FIELD_NAME })).toBeOnTheScreen();
  });
});
