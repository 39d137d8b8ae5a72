import { useVisibleCollection } from '../../global/browsing';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { endSelection, useSelectionStore } from '../../global/selection';
import DeleteDialog from '../puzzle/delete-dialog';
import Button from '../ui/button';
import FooterBar from '../ui/footer-bar';
import Notice from '../ui/notice';
import WrappingRow from '../ui/wrapping-row';
import BulkEditSheet from './bulk-edit-sheet';

/** Replaces the tab bar in selection mode. */
export default function SelectionBar() {
  const { t } = useTranslator();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const ids = [...selectedIds];
  const { entries } = useVisibleCollection();
  const hiddenCount =
    ids.length - entries.filter(({ puzzle }) => selectedIds.has(puzzle.id)).length;
  const hiddenWarning = hiddenCount > 0 && (
    <Notice tone="warning" title={t('collection.selection.hidden', { count: hiddenCount })} />
  );

  function confirmDeletion() {
    const title = t('collection.selection.deleteTitle', { count: ids.length });
    openOverlay(
      <DeleteDialog title={title} ids={ids} onDeleted={endSelection}>
        {hiddenWarning}
      </DeleteDialog>,
    );
  }

  return (
    <FooterBar isSticky={false}>
      {hiddenWarning}
      <WrappingRow minChildWidth={120}>
        <Button
          variant="secondary"
          icon="trash-can-outline"
          label={t('actions.delete')}
          disabled={ids.length === 0}
          onPress={confirmDeletion}
        />
        <Button
          icon="pencil-outline"
          label={t('actions.edit')}
          disabled={ids.length === 0}
          onPress={() => openOverlay(<BulkEditSheet ids={ids} />)}
        />
      </WrappingRow>
    </FooterBar>
  );
}
