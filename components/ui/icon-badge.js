import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../global/theme';
import Icon from './icon';

/** A large icon in a tinted circle, for an EmptyState. `tone` is a color token that has a tint. */
export default function IconBadge({ icon, tone = 'brand' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={44} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    borderRadius: 48,
  },
});
