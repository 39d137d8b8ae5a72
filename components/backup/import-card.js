import { pickImportFile } from '../../global/backup-import';
import { pauseDownloads } from '../../global/downloads';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import Notice from '../ui/notice';
import TaskProgress from '../ui/task-progress';
import { useTask } from '../ui/use-task';
import TaskCard from './task-card';

export default function ImportCard({ buttonVariant, onOpened }) {
  const { t, formatError } = useTranslator();
  const task = useTask();

  async function chooseFile(options) {
    const source = await pickImportFile(options);
    if (!source) return;
    // A download that finished during the preview would make its plan stale.
    await pauseDownloads();
    onOpened(source);
  }

  return (
    <TaskCard
      icon="tray-arrow-down"
      title={t('backup.import.title')}
      subtitle={t('backup.import.hint')}
    >
      {task.error && <Notice tone="error" title={formatError(task.error)} />}
      {task.isRunning ? (
        <TaskProgress
          label={t('backup.import.reading')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Button
          variant={buttonVariant}
          label={t('backup.import.choose')}
          onPress={() => task.run(chooseFile)}
        />
      )}
    </TaskCard>
  );
}
