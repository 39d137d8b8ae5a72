import { useTranslator } from '../../global/language';
import Notice from '../ui/notice';

/** Returns the sentences that say what a "Replace all" `plan` destroys. */
function describeRemovals(t, { removedCount, removedPhotoCount }) {
  return [
    removedCount > 0
      ? t('backup.replace.removed', { count: removedCount })
      : t('backup.replace.noneRemoved'),
    removedPhotoCount > 0 && t('backup.replace.photosRemoved', { count: removedPhotoCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What the import does besides adding and updating puzzles. */
export default function PlanEffects({ plan, mode }) {
  const { t } = useTranslator();
  const { downloadCount, replacedPhotoCount, restoredImageCount, restoresSettings } = plan;
  if (plan.blocker) return null;
  return (
    <>
      {mode === 'replace' && (
        <Notice
          tone="warning"
          title={describeRemovals(t, plan)}
          message={restoresSettings && t('backup.replace.settings')}
        />
      )}
      {replacedPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={t('backup.replace.photosReplaced', { count: replacedPhotoCount })}
        />
      )}
      {restoredImageCount > 0 && (
        <Notice
          tone="neutral"
          icon="image-outline"
          title={t('backup.preview.restoredImages', { count: restoredImageCount })}
        />
      )}
      {downloadCount > 0 && (
        <Notice
          tone="neutral"
          icon="download-outline"
          title={t('backup.preview.downloads', { count: downloadCount })}
        />
      )}
    </>
  );
}
