import { stopDownloads, useDownloadStore } from '../../global/downloads';
import { useTranslator } from '../../global/language';
import TaskProgress from '../ui/task-progress';

export default function DownloadProgress() {
  const { t } = useTranslator();
  const { settledCount, totalCount } = useDownloadStore();
  if (totalCount === 0) return null;
  return (
    <TaskProgress
      label={t('collection.downloading', { settledCount, totalCount })}
      fraction={settledCount / totalCount}
      cancelLabel={t('actions.stop')}
      onCancel={stopDownloads}
    />
  );
}
