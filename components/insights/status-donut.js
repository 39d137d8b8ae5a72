import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { countByStatus } from '../../catalog/filters';
import { STATUSES } from '../../catalog/status';
import { useTranslator } from '../../global/language';
import { TOUCH_TARGET, useTheme } from '../../global/theme';
import { useOpenCollection } from '../collection/use-open-collection';
import { formatCompletion } from '../puzzle/labels';
import { STATUS_APPEARANCE } from '../puzzle/status-appearance';
import StatusChip from '../puzzle/status-chip';
import Card from '../ui/card';
import Text from '../ui/text';
import Touchable from '../ui/touchable';

const RADIUS = 62;
const LEGEND_ORDER = STATUSES.toReversed();

export default function StatusDonut({ entries }) {
  const { t, formatNumber } = useTranslator();
  const { colors } = useTheme();
  const openCollection = useOpenCollection();
  const counts = countByStatus(entries);
  // Rounded down, so that 100% means every puzzle.
  const percent = Math.floor((100 * counts.completed) / entries.length);
  const slices = LEGEND_ORDER.filter((status) => counts[status] > 0).map((status) => ({
    value: counts[status],
    color: colors[`${STATUS_APPEARANCE[status].tone}Fill`],
  }));

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={formatCompletion(t, entries)} style={styles.donut}>
        <PieChart
          donut
          data={slices}
          radius={RADIUS}
          innerRadius={RADIUS - 18}
          innerCircleColor={colors.card}
        />
        <View style={styles.center}>
          <Text size={20} weight="semibold" maxFontSizeMultiplier={1.3}>
            {t('insights.percent', { percent })}
          </Text>
        </View>
      </View>
      <View style={styles.legend}>
        {LEGEND_ORDER.map((status) => (
          <Touchable
            key={status}
            aria-label={`${t(`status.${status}`)}, ${t('counts.puzzles', { count: counts[status] })}`}
            onPress={() => openCollection({ status })}
            style={styles.legendRow}
          >
            <StatusChip status={status} />
            <Text weight="semibold">{formatNumber(counts[status])}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 20,
  },
  donut: { width: 2 * RADIUS, height: 2 * RADIUS },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: 8,
    minHeight: TOUCH_TARGET,
  },
});
