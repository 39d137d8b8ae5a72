import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../global/theme';

/** A row of chips that scrolls sideways, across its parent's gutter. Other props go to the row. */
export default function ChipRow({ ref, children, ...props }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View style={styles.row} {...props}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
});
