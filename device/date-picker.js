import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

function Calendar({ date, label, locale, colorScheme, accentColor, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={date}
      accessibilityLabel={label}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_, selectedDate) => onChange(selectedDate)}
    />
  );
}

function openDialog({ date, confirmLabel, cancelLabel, onChange }) {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: date,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
    onValueChange: (_, selectedDate) => onChange(selectedDate),
  });
}

/** Android's picker is a system dialog. iOS's is a view that the app embeds in its own sheet. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { Calendar };
