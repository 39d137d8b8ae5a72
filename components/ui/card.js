import { View } from 'react-native';
import { CARD_GAP, CARD_RADIUS, createThemedStyles } from '../../global/theme';

/** Returns the raised surface that cards, tiles and the search bar share. */
export function getSurfaceStyle(colors) {
  return {
    backgroundColor: colors.card,
    borderRadius: CARD_RADIUS,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
}

/** `isList` tightens the spacing for ListRow children, which bring their own. */
export default function Card({ isList, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getSurfaceStyle(colors), gap: CARD_GAP, paddingHorizontal: 14, paddingVertical: 14 },
  list: { gap: 0, paddingVertical: 6 },
}));
