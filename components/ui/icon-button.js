import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../global/theme';
import Icon from './icon';
import Touchable from './touchable';

export default function IconButton({ icon, label, color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
});
