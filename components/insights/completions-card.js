import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getYear } from '../../catalog/dates';
import { getCompletionsByMonth } from '../../catalog/insights';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import IconButton from '../ui/icon-button';
import ChartCard from './chart-card';
import MonthBars from './month-bars';

export default function CompletionsCard({ entries }) {
  const { t } = useTranslator();
  const today = getToday();
  const { years, omittedCount } = useMemo(
    () => getCompletionsByMonth(entries, today),
    [entries, today],
  );
  const [selectedYear, setSelectedYear] = useState(getYear(today));
  // An Undo can remove the selected year's only completion while this card is open.
  const index = Math.max(
    years.findIndex(({ year }) => year === selectedYear),
    0,
  );
  const [previous, current, next] = [years[index - 1], years[index], years[index + 1]];

  const yearButtons = (
    <View style={styles.yearButtons}>
      <IconButton
        icon="chevron-left"
        label={t('insights.previousYear')}
        disabled={!previous}
        onPress={() => setSelectedYear(previous.year)}
      />
      <IconButton
        icon="chevron-right"
        label={t('insights.nextYear')}
        disabled={!next}
        onPress={() => setSelectedYear(next.year)}
      />
    </View>
  );
  return (
    <ChartCard
      title={t('insights.completedIn', { year: String(current.year) })}
      accessory={yearButtons}
      omission={{ reason: 'completedAt', count: omittedCount }}
    >
      <MonthBars monthCounts={current.monthCounts} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  yearButtons: { flexDirection: 'row', marginVertical: -10, marginRight: -10 },
});
