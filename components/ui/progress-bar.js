import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../global/theme';

/** `fraction` is 0 to 1. Without a `label` the bar is decorative, and text beside it gives the value. */
export default function ProgressBar({ fraction, label, color = 'brand' }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: 8, borderRadius: 4 },
}));
