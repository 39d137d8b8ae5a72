import { getStatusFields } from '../../catalog/status';
import { getToday } from '../../global/clock';
import { editPuzzles } from '../../global/puzzle-edits';
import { getServices } from '../../global/services';
import { showErrorToast, showToast } from '../../global/toasts';

/** Runs editPuzzles and reports the result in a toast that offers Undo. Never rejects. */
export async function editWithUndo(ids, getPatch, messageKey) {
  try {
    const { changedCount, undo } = await editPuzzles(ids, getPatch);
    if (changedCount === 0) return;
    showToast(messageKey, { count: changedCount }, { onUndo: () => undo().catch(showErrorToast) });
    // The edit has succeeded even if the device cannot vibrate.
    getServices()
      .device.playHaptic()
      .catch(() => {});
  } catch (error) {
    showErrorToast(error);
  }
}

export function changeStatus(ids, status) {
  const today = getToday();
  return editWithUndo(
    ids,
    (puzzle) => getStatusFields(puzzle, status, today),
    `statusChanged.${status}`,
  );
}
