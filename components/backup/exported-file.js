import { useEffect, useState } from 'react';
import { discardExport, saveExport, shareExport } from '../../global/backup-export';
import { useTranslator } from '../../global/language';
import { joinParts } from '../puzzle/labels';
import Button from '../ui/button';
import Notice from '../ui/notice';
import { useTask } from '../ui/use-task';
import WrappingRow from '../ui/wrapping-row';

function describeContents(t, { kind, rowCount, imageCount }) {
  if (kind === 'csv') return t('backup.rowCount', { count: rowCount });
  return joinParts(
    t('counts.puzzles', { count: rowCount }),
    t('backup.imageCount', { count: imageCount }),
  );
}

function ExportWarnings({ file: { galleryPhotoCount, missingImageCount, exceedsImportLimit } }) {
  const { t } = useTranslator();
  const hint = t('backup.csv.useFullBackup');
  return (
    <>
      {galleryPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={t('backup.csv.photosOmitted', { count: galleryPhotoCount })}
          message={hint}
        />
      )}
      {exceedsImportLimit && (
        <Notice tone="warning" title={t('backup.csv.tooLarge')} message={hint} />
      )}
      {missingImageCount > 0 && (
        <Notice
          tone="warning"
          title={t('backup.archive.imagesOmitted', { count: missingImageCount })}
        />
      )}
    </>
  );
}

/** A temporary export `file` with the two ways to get it out of the app. Unmounting discards it. */
export default function ExportedFile({ file }) {
  const { t, formatError } = useTranslator();
  const task = useTask();
  const [savedName, setSavedName] = useState(null);

  useEffect(() => {
    return () => {
      discardExport(file);
    };
  }, [file]);

  const shareFile = () => task.run(() => shareExport(file, file.fileName));
  const saveFile = () => task.run(async () => setSavedName(await saveExport(file)));

  return (
    <>
      <Notice
        tone="neutral"
        icon="file-outline"
        title={file.fileName}
        message={joinParts(describeContents(t, file), !savedName && t('backup.ready'))}
      />
      <ExportWarnings file={file} />
      {savedName && <Notice tone="success" title={t('backup.savedAs', { name: savedName })} />}
      {task.error && <Notice tone="error" title={formatError(task.error)} />}
      <WrappingRow>
        <Button
          icon="share-variant-outline"
          label={t('backup.share')}
          disabled={task.isRunning}
          onPress={shareFile}
        />
        <Button
          variant="secondary"
          icon="folder-outline"
          label={t('backup.saveToFolder')}
          disabled={task.isRunning}
          onPress={saveFile}
        />
      </WrappingRow>
    </>
  );
}
