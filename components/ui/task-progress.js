import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import Button from './button';
import ProgressBar from './progress-bar';
import Text from './text';

/** A labeled progress bar with a button that cancels the task. */
export default function TaskProgress({ label, fraction, cancelLabel, onCancel }) {
  const { t } = useTranslator();
  // A locked phone suspends the app, and a large backup outlasts the auto-lock delay.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text size={12} color="muted">
          {label}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button variant="plain" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48 },
  progress: { flex: 1, gap: 4 },
});
