import { View } from 'react-native';
import { createThemedStyles, TOUCH_TARGET } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A pill. It is a radio button if `isSelected` is given, and a plain button otherwise. */
export default function Chip({ label, icon, isSelected, isHighlighted = isSelected, ...props }) {
  const styles = useStyles();
  const color = isHighlighted ? 'card' : 'heading';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.pill, isHighlighted && styles.highlighted]}>
        {label && (
          <Text size={12} weight="medium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
        {icon && <Icon name={icon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { justifyContent: 'center', minHeight: TOUCH_TARGET, maxWidth: 280 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: TOUCH_TARGET,
    minHeight: 35,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.heading, backgroundColor: colors.heading },
  label: { flexShrink: 1 },
}));
