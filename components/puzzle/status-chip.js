import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../global/language';
import { useTheme } from '../../global/theme';
import Icon from '../ui/icon';
import Text from '../ui/text';
import { STATUS_APPEARANCE } from './status-appearance';

export default memo(function StatusChip({ status }) {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_APPEARANCE[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <Text size={12} weight="medium" color={tone} style={styles.label}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingLeft: 6,
    paddingRight: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
