import { memo, useEffect, useRef } from 'react';
import { STATUSES } from '../../catalog/status';
import { updateFilters, useBrowsingStore } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import Chip from '../ui/chip';
import ChipRow from '../ui/chip-row';
import FilterSheet from './filter-sheet';

const FilterButton = memo(function FilterButton() {
  const { t } = useTranslator();
  return (
    <Chip
      icon="tune-variant"
      aria-label={t('collection.filter.title')}
      onPress={() => openOverlay(<FilterSheet />)}
    />
  );
});

/** `status` is null for the pill that shows every status. */
const StatusPill = memo(function StatusPill({ status, count }) {
  const { t, formatNumber } = useTranslator();
  const isSelected = useBrowsingStore((state) => state.filters.status === status);
  const name = t(status ? `status.${status}` : 'collection.all');
  return (
    <Chip
      label={`${name} ${formatNumber(count)}`}
      isSelected={isSelected}
      onPress={() => updateFilters({ status })}
    />
  );
});

export default function StatusPills({ statusCounts }) {
  const totalCount = STATUSES.reduce((sum, status) => sum + statusCounts[status], 0);
  const scrollViewRef = useRef(null);
  // On a phone the last pills start off screen, and Insights can select one of them.
  const isEndSelected = useBrowsingStore((state) => STATUSES.indexOf(state.filters.status) > 0);
  useEffect(() => {
    if (isEndSelected) scrollViewRef.current.scrollToEnd();
    else scrollViewRef.current.scrollTo({ x: 0 });
  }, [isEndSelected]);

  return (
    <ChipRow ref={scrollViewRef}>
      <FilterButton />
      <StatusPill status={null} count={totalCount} />
      {STATUSES.map((status) => (
        <StatusPill key={status} status={status} count={statusCounts[status]} />
      ))}
    </ChipRow>
  );
}
