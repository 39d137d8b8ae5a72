import { isDownloadPending } from '../../catalog/puzzle';
import { useEntries } from '../../global/collection';
import { useDownloadStore } from '../../global/downloads';
import { useTranslator } from '../../global/language';
import DownloadProgress from '../collection/download-progress';
import Button from '../ui/button';
import { downloadImages } from './download-images';
import TaskCard from './task-card';

export default function MissingImagesCard() {
  const { t } = useTranslator();
  const isDownloading = useDownloadStore((state) => state.totalCount > 0);
  const puzzles = useEntries()
    .map((entry) => entry.puzzle)
    .filter(isDownloadPending);
  if (puzzles.length === 0) return null;
  return (
    <TaskCard
      icon="image-sync-outline"
      title={t('backup.missing.title', { count: puzzles.length })}
      subtitle={t('backup.missing.hint')}
    >
      {isDownloading ? (
        <DownloadProgress />
      ) : (
        <Button
          variant="secondary"
          label={t('backup.missing.download')}
          onPress={() => downloadImages(puzzles)}
        />
      )}
    </TaskCard>
  );
}
