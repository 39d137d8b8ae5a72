import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, GUTTER, MAX_CONTENT_WIDTH } from '../../global/theme';

/** The bottom bar that holds a screen's main action. With `isSticky` it stays above the keyboard. */
export default function FooterBar({ isSticky = true, onContentLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View onLayout={onContentLayout} style={styles.content}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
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
