import { useTranslator } from '../../global/language';
import StatTiles from '../ui/stat-tiles';

export default function PlanCounts({ plan }) {
  const { t, formatNumber } = useTranslator();
  const counts = {
    new: plan.newCount,
    updates: plan.updateCount,
    unchanged: plan.unchangedCount,
    rejected: plan.rejected.length,
  };
  const stats = Object.entries(counts).map(([key, count]) => ({
    label: t(`backup.counts.${key}`),
    value: formatNumber(count),
  }));
  return <StatTiles stats={stats} />;
}
