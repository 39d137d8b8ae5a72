import { useState } from 'react';
import { exportArchive, exportCsv } from '../../global/backup-export';
import { usePuzzleCount } from '../../global/collection';
import { useTranslator } from '../../global/language';
import { showToast } from '../../global/toasts';
import Button from '../ui/button';
import Notice from '../ui/notice';
import TaskProgress from '../ui/task-progress';
import { useTask } from '../ui/use-task';
import ExportedFile from './exported-file';
import TaskCard from './task-card';

const EXPORTERS = {
  csv: { icon: 'tray-arrow-up', createFile: exportCsv },
  archive: { icon: 'archive-outline', createFile: exportArchive },
};

/** `kind` is "csv" or "archive". */
export default function ExportCard({ kind, buttonVariant }) {
  const { t, formatError } = useTranslator();
  const { icon, createFile } = EXPORTERS[kind];
  const isEmpty = usePuzzleCount() === 0;
  const task = useTask();
  const [file, setFile] = useState(null);

  async function runExport(options) {
    const newFile = await createFile(options);
    setFile(newFile);
    if (kind === 'csv') showToast('backup.csv.exported', { count: newFile.rowCount });
  }

  return (
    <TaskCard
      icon={icon}
      title={t(`backup.${kind}.title`)}
      subtitle={t(isEmpty ? 'backup.nothingToExport' : `backup.${kind}.hint`)}
    >
      {task.error && <Notice tone="error" title={formatError(task.error)} />}
      {file && <ExportedFile file={file} />}
      {!file && task.isRunning && (
        <TaskProgress label={t('backup.writing')} fraction={task.progress} onCancel={task.cancel} />
      )}
      {!file && !task.isRunning && (
        <Button
          variant={buttonVariant}
          label={t(`backup.${kind}.create`)}
          disabled={isEmpty}
          onPress={() => task.run(runExport)}
        />
      )}
    </TaskCard>
  );
}
