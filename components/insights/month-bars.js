import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTranslator } from '../../global/language';
import { useTheme } from '../../global/theme';
import Text from '../ui/text';

const CHART_HEIGHT = 110;
const LABEL_HEIGHT = 20;
const EMPTY_BAR_HEIGHT = 3;
const BAR_GAP = 6;
// A single completion should not fill the chart.
const MIN_AXIS_MAX = 3;

function formatMonths(locale, month) {
  const format = new Intl.DateTimeFormat(locale, { month });
  return Array.from({ length: 12 }, (_, index) => format.format(new Date(2000, index, 15)));
}

/** A bar for each of the twelve `monthCounts`. A screen reader reads the figures as one sentence. */
export default function MonthBars({ monthCounts }) {
  const { locale, formatNumber } = useTranslator();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...monthCounts, MIN_AXIS_MAX);
  const barHeights = monthCounts.map((count) =>
    Math.max((CHART_HEIGHT * count) / maxCount, EMPTY_BAR_HEIGHT),
  );
  const description = formatMonths(locale, 'long')
    .map((name, index) => `${name} ${formatNumber(monthCounts[index])}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View style={styles.chart}>
        {width > 0 && (
          <BarChart
            data={barHeights.map((value, index) => ({
              value,
              frontColor: monthCounts[index] > 0 ? colors.brand : colors.line,
            }))}
            width={width}
            height={CHART_HEIGHT}
            maxValue={CHART_HEIGHT}
            barWidth={width / 12 - BAR_GAP}
            barBorderRadius={4}
            spacing={BAR_GAP}
            initialSpacing={0}
            endSpacing={0}
            xAxisThickness={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {formatMonths(locale, 'narrow').map((initial, index) => (
        <View key={index} style={styles.column}>
          <Text
            size={12}
            color="muted"
            allowFontScaling={false}
            style={[styles.label, { marginBottom: barHeights[index] }]}
          >
            {monthCounts[index] > 0 && formatNumber(monthCounts[index])}
          </Text>
          <Text size={12} color="muted" allowFontScaling={false} style={styles.label}>
            {initial}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', height: CHART_HEIGHT + 2 * LABEL_HEIGHT, overflow: 'hidden' },
  chart: { position: 'absolute', top: LABEL_HEIGHT, left: BAR_GAP / 2, right: 0 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  label: { width: 40, lineHeight: LABEL_HEIGHT, textAlign: 'center' },
});
