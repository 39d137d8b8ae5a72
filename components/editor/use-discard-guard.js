import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import ConfirmDialog from '../ui/confirm-dialog';

/** Asks before Cancel, Android's Back button or the iOS swipe discards unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    openOverlay(
      <ConfirmDialog
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.keepEditing')}
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    ),
  );
}
