import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from '../../global/theme';

export const ICON_FONT_FILES = MaterialCommunityIcons.font;

/** A decorative icon. The control or text beside it carries the accessible name. */
export default memo(function Icon({ name, size = 22, color = 'heading' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
