import { useTranslator } from '../../global/language';
import { useSettingsStore } from '../../global/settings';

/** Describes the latest full backup. The share sheet reports no result, so sharing is not "saved". */
export function useLastBackupLabel() {
  const { t, formatDate } = useTranslator();
  const { backupSavedAt, backupSharedAt } = useSettingsStore();
  if (backupSharedAt && (!backupSavedAt || backupSharedAt > backupSavedAt)) {
    return t('settings.data.lastShared', { date: formatDate(backupSharedAt) });
  }
  return backupSavedAt
    ? t('settings.data.lastSaved', { date: formatDate(backupSavedAt) })
    : t('settings.data.neverSaved');
}
