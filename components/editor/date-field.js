import { View } from 'react-native';
import { toIsoDate, toLocalDate } from '../../catalog/dates';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { getServices } from '../../global/services';
import { createThemedStyles } from '../../global/theme';
import Field, { getFieldBoxStyle } from '../ui/field';
import IconButton from '../ui/icon-button';
import Text from '../ui/text';
import Touchable from '../ui/touchable';
import DateSheet from './date-sheet';

/** `value` is an ISO date or null. */
export default function DateField({ ref, label, value, error, onChange }) {
  const { t, formatDate } = useTranslator();
  const styles = useStyles();
  const text = value ? formatDate(value) : t('editor.chooseDate');

  function openPicker() {
    const { openDialog } = getServices().device.datePicker;
    const pickerProps = {
      date: toLocalDate(value ?? getToday()),
      onChange: (date) => onChange(toIsoDate(date)),
    };
    if (openDialog) {
      openDialog({
        ...pickerProps,
        confirmLabel: t('actions.done'),
        cancelLabel: t('actions.cancel'),
      });
    } else openOverlay(<DateSheet label={label} {...pickerProps} />);
  }

  return (
    <Field label={label} error={error}>
      <View ref={ref} style={[styles.box, error && styles.invalid]}>
        <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.button}>
          <Text color={value ? 'text' : 'muted'}>{text}</Text>
        </Touchable>
        {value && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('editor.clearDate', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { ...getFieldBoxStyle(colors), flexDirection: 'row', alignItems: 'center' },
  invalid: { borderColor: colors.error },
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 12 },
}));
