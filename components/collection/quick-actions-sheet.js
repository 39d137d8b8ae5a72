import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { selectPuzzles } from '../../global/selection';
import StatusSheet from '../puzzle/status-sheet';
import { changeStatus } from '../puzzle/undoable-edits';
import Button from '../ui/button';

/** The long-press sheet of a card. */
export default function QuickActionsSheet({ puzzle }) {
  const { t } = useTranslator();

  function startSelection() {
    closeOverlay();
    selectPuzzles([puzzle.id]);
  }

  return (
    <StatusSheet
      title={puzzle.title}
      value={puzzle.status}
      onSelect={(status) => changeStatus([puzzle.id], status)}
    >
      <Button
        variant="secondary"
        icon="checkbox-multiple-marked-outline"
        label={t('collection.selection.start')}
        onPress={startSelection}
      />
    </StatusSheet>
  );
}
