import SkeletonList from '../components/collection/skeleton-list';
import Button from '../components/ui/button';
import EmptyState from '../components/ui/empty-state';
import IconBadge from '../components/ui/icon-badge';
import Screen from '../components/ui/screen';
import { useTask } from '../components/ui/use-task';
import { useTranslator } from '../global/language';

/** Shown until the collection is in memory: skeleton cards, or the `error` that prevents loading. */
export default function Startup({ header, error, onRetry }) {
  const { t, formatError } = useTranslator();
  const retryTask = useTask();
  return (
    <Screen header={header}>
      {error && !retryTask.isRunning ? (
        <EmptyState
          illustration={<IconBadge icon="database-alert-outline" />}
          title={t('collection.loadFailed')}
          message={formatError(error)}
        >
          <Button label={t('actions.retry')} onPress={() => retryTask.run(onRetry)} />
        </EmptyState>
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
