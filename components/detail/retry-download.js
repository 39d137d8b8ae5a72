import { downloadPuzzleImage } from '../../global/downloads';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import Notice from '../ui/notice';
import TaskProgress from '../ui/task-progress';
import { useTask } from '../ui/use-task';

export default function RetryDownload({ puzzle }) {
  const { t, formatError } = useTranslator();
  const task = useTask();
  if (task.isRunning) {
    return (
      <TaskProgress label={t('image.loading')} fraction={task.progress} onCancel={task.cancel} />
    );
  }
  return (
    <>
      {task.error && (
        <Notice tone="error" title={t('image.loadFailed')} message={formatError(task.error)} />
      )}
      <Button
        variant="outline"
        icon="refresh"
        label={t('detail.retryDownload')}
        onPress={() => task.run((options) => downloadPuzzleImage(puzzle, options))}
      />
    </>
  );
}
