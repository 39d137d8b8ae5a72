import { getTotals } from '../../catalog/insights';
import { useTranslator } from '../../global/language';
import StatTiles from '../ui/stat-tiles';
import OmissionNote from './omission-note';

export default function Totals({ entries }) {
  const { t, formatNumber } = useTranslator();
  const { omittedCount, ...totals } = getTotals(entries);
  const stats = Object.entries(totals).map(([key, total]) => ({
    label: t(`insights.totals.${key}`),
    value: formatNumber(total),
  }));
  return (
    <>
      <StatTiles stats={stats} />
      <OmissionNote reason="pieceTotals" count={omittedCount} />
    </>
  );
}
