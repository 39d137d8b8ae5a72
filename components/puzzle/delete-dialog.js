import { useTranslator } from '../../global/language';
import { deletePuzzles } from '../../global/puzzle-edits';
import { showErrorToast, showToast } from '../../global/toasts';
import ConfirmDialog from '../ui/confirm-dialog';

export default function DeleteDialog({ title, ids, onDeleted, children }) {
  const { t } = useTranslator();
  const count = ids.length;

  async function handleConfirm() {
    try {
      await deletePuzzles(ids);
      showToast('deletion.done', { count });
      onDeleted?.();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmDialog
      title={title}
      message={t('deletion.warning', { count })}
      confirmLabel={t('actions.delete')}
      onConfirm={handleConfirm}
    >
      {children}
    </ConfirmDialog>
  );
}
