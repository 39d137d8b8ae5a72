import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../global/theme';
import Text from './text';

/** The top bar: a `leading` control, the title, and the children as actions. */
export default function HeaderBar({ leading, title, titleSize = 18, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        {leading}
        <Text
          role="heading"
          size={titleSize}
          weight="semibold"
          color="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1, marginLeft: 8 },
}));
