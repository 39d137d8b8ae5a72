import { useNavigation } from '@react-navigation/native';
import { NO_FILTERS } from '../../catalog/filters';
import { searchEntries } from '../../catalog/search';
import { resetBrowsing, updateFilters, useBrowsingStore } from '../../global/browsing';
import { useEntries } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { useIsSelecting } from '../../global/selection';
import Button from '../ui/button';
import EmptyState from '../ui/empty-state';

export default function NoMatches() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const entries = useEntries();
  const title = useBrowsingStore((state) => state.query.trim());
  // A forgotten filter must not make a collector in a shop believe that they do not own a puzzle.
  const hiddenCount = title === '' ? 0 : searchEntries(entries, title).length;
  const isSelecting = useIsSelecting();
  const canAddTitle = !isSelecting && hiddenCount === 0 && title !== '' && !title.startsWith('#');

  return (
    <EmptyState
      isCompact
      title={t('collection.noMatches.title')}
      message={
        hiddenCount > 0
          ? t('collection.noMatches.hidden', { count: hiddenCount })
          : t('collection.noMatches.message')
      }
    >
      {hiddenCount > 0 && (
        <Button
          label={t('collection.noMatches.searchAll')}
          onPress={() => updateFilters(NO_FILTERS)}
        />
      )}
      {canAddTitle && (
        <Button
          icon="plus"
          label={t('collection.noMatches.add', { title })}
          onPress={() => navigation.navigate('Editor', { prefill: { title } })}
        />
      )}
      <Button variant="outline" label={t('actions.clear')} onPress={() => resetBrowsing()} />
    </EmptyState>
  );
}
