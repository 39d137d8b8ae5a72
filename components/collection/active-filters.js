import { memo } from 'react';
import { NO_FILTERS } from '../../catalog/filters';
import { updateFilters, useBrowsingStore } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { formatPieceRangeWithUnit } from '../puzzle/labels';
import Button from '../ui/button';
import Chip from '../ui/chip';
import ChipRow from '../ui/chip-row';

/** One removable chip for each filter that is set in the filter sheet. */
export default memo(function ActiveFilters() {
  const { t } = useTranslator();
  const { pieceRange, series, manufacturer } = useBrowsingStore((state) => state.filters);
  const labels = {
    pieceRange: pieceRange && formatPieceRangeWithUnit(t, pieceRange),
    series,
    manufacturer,
  };
  const activeKeys = Object.keys(labels).filter((key) => labels[key]);
  if (activeKeys.length === 0) return null;

  return (
    <ChipRow>
      {activeKeys.length > 1 && (
        <Button
          variant="plain"
          label={t('collection.filter.clear')}
          onPress={() => updateFilters(NO_FILTERS)}
        />
      )}
      {activeKeys.map((key) => (
        <Chip
          key={key}
          label={labels[key]}
          icon="close"
          isHighlighted
          aria-label={t('collection.filter.remove', { name: labels[key] })}
          onPress={() => updateFilters({ [key]: null })}
        />
      ))}
    </ChipRow>
  );
});
