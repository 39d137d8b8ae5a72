import { useRef } from 'react';
import { toPuzzleFields, toPuzzlePatch } from '../../catalog/form';
import { getToday } from '../../global/clock';
import { getPuzzle } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { addPuzzle, editPuzzles } from '../../global/puzzle-edits';
import ConfirmDialog from '../ui/confirm-dialog';
import { useTask } from '../ui/use-task';

/** Returns `savePuzzle(onSaved)`, which validates and stores the form, and its last `error`. */
export function useSave({ form, baselineValues, editedId }) {
  const { t } = useTranslator();
  const task = useTask('saveFailed');
  // The form stays on screen during the closing animation, where a second tap must not save again.
  const isSavedRef = useRef(false);
  const { values } = form;

  async function storePuzzle() {
    if (!editedId) return addPuzzle(toPuzzleFields(values, getToday()));
    await editPuzzles([editedId], () => toPuzzlePatch(values, baselineValues, getToday()));
    return getPuzzle(editedId);
  }

  function savePuzzle(onSaved, { mayDropImage = false } = {}) {
    return task.run(async () => {
      if (isSavedRef.current || !(await form.validateForSave())) return;
      // An address that was typed but not fetched replaces the image that the form still shows.
      const dropsImage =
        values.imageFile !== null && toPuzzleFields(values, getToday()).imageFile === null;
      if (dropsImage && !mayDropImage) {
        openOverlay(
          <ConfirmDialog
            title={t('editor.replaceImage.title')}
            message={t('editor.replaceImage.message')}
            confirmLabel={t('editor.replaceImage.confirm')}
            cancelLabel={t('editor.keepEditing')}
            onConfirm={() => savePuzzle(onSaved, { mayDropImage: true })}
          />,
        );
        return;
      }
      const puzzle = await storePuzzle();
      isSavedRef.current = true;
      onSaved(puzzle);
    });
  }

  return { savePuzzle, error: task.error };
}
