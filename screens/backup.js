import { useEffect, useState } from 'react';
import { resumeDownloads } from '../components/backup/download-images';
import TaskList from '../components/backup/task-list';
import ImportPreview from '../components/import/import-preview';
import ImportSummary from '../components/import/import-summary';
import BackHeader from '../components/ui/back-header';
import Screen from '../components/ui/screen';
import { closeImportFile } from '../global/backup-import';
import { useTranslator } from '../global/language';

export default function Backup({ route }) {
  const { t } = useTranslator();
  const [source, setSource] = useState(null);
  const [appliedPlan, setAppliedPlan] = useState(null);

  useEffect(() => {
    if (!source) return undefined;
    return () => {
      closeImportFile(source);
      resumeDownloads();
    };
  }, [source]);

  function showSummary(plan) {
    setAppliedPlan(plan);
    setSource(null);
  }

  if (appliedPlan) return <ImportSummary plan={appliedPlan} />;
  if (source) {
    return (
      <ImportPreview source={source} onImported={showSummary} onClose={() => setSource(null)} />
    );
  }
  return (
    <Screen header={<BackHeader title={t('backup.title')} />}>
      <TaskList mainTask={route.params.task} onImportOpened={setSource} />
    </Screen>
  );
}
