import { useState } from 'react';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { getServices } from '../../global/services';
import { useTheme } from '../../global/theme';
import Button from '../ui/button';
import Sheet from '../ui/sheet';

export default function DateSheet({ label, date, onChange }) {
  const { t, locale } = useTranslator();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(date);
  const { Calendar } = getServices().device.datePicker;

  function confirmDate() {
    closeOverlay();
    onChange(selectedDate);
  }

  return (
    <Sheet title={label} footer={<Button label={t('actions.done')} onPress={confirmDate} />}>
      <Calendar
        date={selectedDate}
        label={label}
        locale={locale}
        colorScheme={colorScheme}
        accentColor={colors.accent}
        onChange={setSelectedDate}
      />
    </Sheet>
  );
}
