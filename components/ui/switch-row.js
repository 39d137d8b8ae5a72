import { View } from 'react-native';
import { createThemedStyles } from '../../global/theme';
import ListRow from './list-row';

/** A row that is a switch as a whole. The native Switch alone is smaller than a touch target. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
}));
