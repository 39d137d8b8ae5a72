import { View } from 'react-native';
import { createThemedStyles } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

/** A row with an icon in a circle. With `onPress` it is a button, by default with a chevron. */
export default function ListRow({
  icon,
  iconColor,
  title,
  subtitle,
  accessory,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={20} color={iconColor} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="medium" selectable={!onPress}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size={12} color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 8 },
  iconCircle: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
    backgroundColor: colors.well,
  },
  texts: { flex: 1 },
}));
