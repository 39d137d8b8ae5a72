import { StyleSheet, View } from 'react-native';

/** Chips that wrap and of which at most one is selected. */
export default function ChipGroup({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
