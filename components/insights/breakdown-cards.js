import { getCountsByName, getCountsBySize, getDurationsBySize } from '../../catalog/insights';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import { formatPieceRangeWithUnit } from '../puzzle/labels';
import BarList from './bar-list';
import ChartCard from './chart-card';

export function SeriesCard({ entries }) {
  const { t } = useTranslator();
  const { rows, omittedCount } = getCountsByName(entries, 'series');
  const toBar = ({ name, count, completedCount }) => ({
    label: name,
    value: t('counts.partOfTotal', { part: completedCount, total: count }),
    fraction: completedCount / count,
    filters: { series: name },
  });
  return (
    <ChartCard title={t('insights.series')} omission={{ reason: 'series', count: omittedCount }}>
      <BarList rows={rows} toBar={toBar} color="successFill" />
    </ChartCard>
  );
}

export function SizeCard({ entries }) {
  const { t } = useTranslator();
  const { rows, omittedCount } = getCountsBySize(entries);
  const maxCount = Math.max(...rows.map((row) => row.count));
  const toBar = ({ pieceRange, count }) => ({
    label: formatPieceRangeWithUnit(t, pieceRange),
    value: t('counts.puzzles', { count }),
    fraction: count / maxCount,
    filters: { pieceRange },
  });
  return (
    <ChartCard title={t('insights.sizes')} omission={{ reason: 'pieceCount', count: omittedCount }}>
      <BarList rows={rows} toBar={toBar} color="brand" />
    </ChartCard>
  );
}

export function ManufacturerCard({ entries }) {
  const { t } = useTranslator();
  const { rows, omittedCount } = getCountsByName(entries, 'manufacturer');
  const toBar = ({ name, count }) => ({
    label: name,
    value: t('counts.puzzles', { count }),
    fraction: count / rows[0].count,
    filters: { manufacturer: name },
  });
  return (
    <ChartCard
      title={t('insights.manufacturers')}
      omission={{ reason: 'manufacturer', count: omittedCount }}
    >
      <BarList rows={rows} toBar={toBar} color="muted" />
    </ChartCard>
  );
}

export function DurationCard({ entries }) {
  const { t } = useTranslator();
  const { rows, omittedCount } = getDurationsBySize(entries, getToday());
  if (rows.length === 0 && omittedCount === 0) return null;
  const maxDays = Math.max(...rows.map((row) => row.medianDays));
  const toBar = ({ pieceRange, medianDays }) => ({
    label: formatPieceRangeWithUnit(t, pieceRange),
    value: t('counts.days', { count: medianDays }),
    fraction: medianDays / maxDays,
    filters: { pieceRange, status: 'completed' },
  });
  return (
    <ChartCard
      title={t('insights.durations')}
      omission={{ reason: 'duration', count: omittedCount }}
    >
      <BarList rows={rows} toBar={toBar} color="warningFill" />
    </ChartCard>
  );
}
