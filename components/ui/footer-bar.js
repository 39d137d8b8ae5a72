import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER, MAX_CONTENT_WIDTH } from '../../global/theme';

/** The bottom bar that holds the main action of a stacked screen. */
export default function FooterBar({ onLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  content: {
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
}));
