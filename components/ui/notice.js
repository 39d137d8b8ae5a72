import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS, useTheme } from '../../global/theme';
import Icon from './icon';
import Text from './text';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
};

/** A tinted message. `tone` is a key of TONE_ICONS, `leading` replaces the icon, children go below. */
export default function Notice({
  tone,
  icon = TONE_ICONS[tone],
  leading,
  title,
  message,
  children,
}) {
  const { colors } = useTheme();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View role="alert" style={styles.row}>
        {leading ?? <Icon name={icon} size={20} color={tone} />}
        <View style={styles.texts}>
          <Text weight="medium" color={tone}>
            {title}
          </Text>
          {message && (
            <Text size={12} color={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 10, borderRadius: CONTROL_RADIUS },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, justifyContent: 'center' },
});
