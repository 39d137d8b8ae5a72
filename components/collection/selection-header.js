import { useEffect } from 'react';
import { useBrowsingStore, useVisibleCollection } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { endSelection, selectPuzzles, useSelectionStore } from '../../global/selection';
import { getServices } from '../../global/services';
import Button from '../ui/button';
import HeaderBar from '../ui/header-bar';
import IconButton from '../ui/icon-button';

export default function SelectionHeader() {
  const { t } = useTranslator();
  const { groups } = useVisibleCollection();
  const collapsedGroups = useBrowsingStore((state) => state.collapsedGroups);
  const count = useSelectionStore((state) => state.selectedIds?.size ?? 0);
  useEffect(() => getServices().device.system.interceptBack(endSelection), []);

  function selectAllShown() {
    const shownEntries = groups.flatMap((group) =>
      collapsedGroups[group.key] ? [] : group.entries,
    );
    selectPuzzles(shownEntries.map(({ puzzle }) => puzzle.id));
  }

  return (
    <HeaderBar
      leading={
        <IconButton icon="close" label={t('collection.selection.end')} onPress={endSelection} />
      }
      title={t('collection.selection.count', { count })}
    >
      <Button
        variant="plain"
        label={t('collection.selection.all')}
        aria-label={t('collection.selection.allShown')}
        onPress={selectAllShown}
      />
    </HeaderBar>
  );
}
