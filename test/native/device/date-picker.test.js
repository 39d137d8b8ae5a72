import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { datePicker } from '../../../device/date-picker';
import { describePlatform } from '../../support/native/platforms';

const INITIAL_DATE = new Date(2024, 1, 1);
const SELECTED_DATE = new Date(2024, 1, 20);
const onChange = jest.fn();

describePlatform('ios', () => {
  const { Calendar } = datePicker;

  beforeEach(() => {
    render(
      <Calendar
        date={INITIAL_DATE}
        label="Started on"
        locale="de-AT"
        colorScheme="dark"
        accentColor="red"
        onChange={onChange}
      />,
    );
  });

  test('Calendar configures an inline native date picker', () => {
    expect(screen.getByLabelText('Started on').props).toMatchObject({
      mode: 'date',
      displayIOS: 'inline',
      date: INITIAL_DATE.getTime(),
      locale: 'de-AT',
      themeVariant: 'dark',
      accentColor: 'red',
    });
  });

  test('Calendar reports the selected date', () => {
    const nativeEvent = { timestamp: SELECTED_DATE.getTime() };
    fireEvent(screen.getByLabelText('Started on'), 'change', { nativeEvent });
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

describePlatform('android', () => {
  const openNativeDialog = NativeModules.RNCDatePicker.open;

  async function completeDialog(nativeResult) {
    openNativeDialog.mockResolvedValueOnce(nativeResult);
    datePicker.openDialog({
      date: INITIAL_DATE,
      confirmLabel: 'Fertig',
      cancelLabel: 'Abbrechen',
      onChange,
    });
    // openDialog returns no promise, so this flushes the microtasks that deliver its result.
    await new Promise(setImmediate);
  }

  test('openDialog passes the date and the button labels to the system dialog', async () => {
    await completeDialog({ action: 'dismissedAction' });
    expect(openNativeDialog.mock.lastCall[0]).toMatchObject({
      value: INITIAL_DATE.getTime(),
      dialogButtons: { positive: { label: 'Fertig' }, negative: { label: 'Abbrechen' } },
    });
  });

  test('openDialog reports the confirmed date', async () => {
    await completeDialog({ action: 'dateSetAction', timestamp: SELECTED_DATE.getTime() });
    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('openDialog reports nothing if the user cancels', async () => {
    await completeDialog({ action: 'dismissedAction' });
    expect(onChange).not.toHaveBeenCalled();
  });
});
