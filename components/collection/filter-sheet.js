import { useMemo, useState } from 'react';
import { NO_FILTERS, PIECE_RANGES } from '../../catalog/filters';
import { listNamesByUse, MAX_SUGGESTIONS, suggestNames } from '../../catalog/suggestions';
import { getNameKey } from '../../catalog/text';
import { updateFilters, useBrowsingStore, useVisibleCollection } from '../../global/browsing';
import { useEntries } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { formatPieceRange } from '../puzzle/labels';
import Button from '../ui/button';
import Chip from '../ui/chip';
import ChipGroup from '../ui/chip-group';
import SearchField from '../ui/search-field';
import Section from '../ui/section';
import Sheet from '../ui/sheet';
import WrappingRow from '../ui/wrapping-row';

function PieceRangeFilter() {
  const { t } = useTranslator();
  const selectedRange = useBrowsingStore((state) => state.filters.pieceRange);
  return (
    <Section title={t('fields.pieceCount')}>
      <ChipGroup label={t('fields.pieceCount')}>
        {PIECE_RANGES.map((range) => (
          <Chip
            key={range.min}
            label={formatPieceRange(t, range)}
            isSelected={range === selectedRange}
            onPress={() => updateFilters({ pieceRange: range === selectedRange ? null : range })}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

/** Offers the most used names of `field`, and a search field when there are more. */
function NameFilter({ field }) {
  const { t } = useTranslator();
  const entries = useEntries();
  const selectedKey = useBrowsingStore((state) => getNameKey(state.filters[field]));
  const names = useMemo(() => listNamesByUse(entries, field), [entries, field]);
  const [query, setQuery] = useState('');
  if (names.length === 0) return null;

  return (
    <Section title={t(`fields.${field}`)}>
      {names.length > MAX_SUGGESTIONS && (
        <SearchField
          isOutlined
          label={t(`collection.filter.search.${field}`)}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipGroup label={t(`fields.${field}`)}>
        {suggestNames(names, query).map((name) => {
          const isSelected = getNameKey(name) === selectedKey;
          return (
            <Chip
              key={name}
              label={name}
              isSelected={isSelected}
              onPress={() => updateFilters({ [field]: isSelected ? null : name })}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}

export default function FilterSheet() {
  const { t } = useTranslator();
  const matchCount = useVisibleCollection().entries.length;
  const footer = (
    <WrappingRow>
      <Button
        variant="secondary"
        label={t('collection.filter.clear')}
        onPress={() => updateFilters(NO_FILTERS)}
      />
      <Button label={t('collection.filter.show', { count: matchCount })} onPress={closeOverlay} />
    </WrappingRow>
  );
  return (
    <Sheet title={t('collection.filter.title')} footer={footer}>
      <PieceRangeFilter />
      <NameFilter field="series" />
      <NameFilter field="manufacturer" />
    </Sheet>
  );
}
