import { CONTROL_RADIUS, createThemedStyles, TOUCH_TARGET } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'heading',
  outline: 'heading',
  plain: 'accent',
};

/** `variant` is a key of LABEL_COLORS. */
export default function Button({ label, icon, variant = 'primary', style, ...props }) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.well },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  plain: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1, textAlign: 'center' },
}));
