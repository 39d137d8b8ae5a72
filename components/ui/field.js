import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../global/theme';
import Text from './text';
import { useAnnouncement } from './use-announcement';

/** Returns the bordered box that text and date fields share. */
export function getFieldBoxStyle(colors) {
  return {
    minHeight: 48,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  };
}

/** A form control with its label above and its `error` message below. */
export default function Field({ label, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text weight="medium" color="heading">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" size={12} color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
