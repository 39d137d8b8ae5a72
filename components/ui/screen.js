import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../global/theme';

/** The frame of a screen. The content stays clear of a notch in landscape. */
export default function Screen({ header, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {header}
      <View style={[styles.content, { marginLeft: insets.left, marginRight: insets.right }]}>
        {children}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
