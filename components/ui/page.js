import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, GUTTER, MAX_CONTENT_WIDTH } from '../../global/theme';

/** A scrolling column of readable width. `scrollComponent` replaces the plain ScrollView. */
export default function Page({ scrollComponent: ScrollComponent = ScrollView, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollComponent
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + 2 * CARD_GAP }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: CARD_GAP,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingTop: CARD_GAP,
  },
});
