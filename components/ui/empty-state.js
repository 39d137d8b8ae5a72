import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_GAP, GUTTER } from '../../global/theme';
import Text from './text';

/**
 * A centered illustration, title and message. The children are the actions.
 * `isCompact` keeps everything at the top, where an open keyboard does not cover it.
 */
export default function EmptyState({ illustration, title, message, isCompact, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCompact && styles.compact]}
    >
      {illustration}
      <Text role="heading" size={isCompact ? 20 : 24} weight="semibold" style={styles.title}>
        {title}
      </Text>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2 * GUTTER,
    paddingVertical: GUTTER,
  },
  compact: { justifyContent: 'flex-start' },
  title: { marginTop: 16, textAlign: 'center' },
  message: { marginTop: 8, maxWidth: 340, textAlign: 'center' },
  actions: { gap: CARD_GAP, width: '100%', maxWidth: 340, marginTop: 20 },
});
