import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fillField, launchApp, pressControl } from '../support/native/phone-app';
import { pressSystemBack } from '../support/native/platforms';
import { buildPuzzle } from '../support/puzzles';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

beforeEach(() => launchApp({ puzzles: [buildPuzzle()] }));

describe('in selection mode', () => {
  beforeEach(async () => {
    await userEvent.longPress(screen.getByRole('button', { name: /^Puzzle 1,/ }));
    await pressControl('Select several');
  });

  test('Back ends the selection instead of leaving the app', () => {
    act(pressSystemBack);
    expect(screen.getByRole('button', { name: 'Add puzzle' })).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('a second Back leaves the app', () => {
    act(pressSystemBack);
    act(pressSystemBack);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

test('Back asks before discarding an edited form', async () => {
  await pressControl('Add puzzle');
  await fillField('Title', 'Harbour at Dusk');
  act(pressSystemBack);
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
