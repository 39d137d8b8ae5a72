import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { confirmImport } from '../../global/backup-import';
import { useTranslator } from '../../global/language';
import { downloadImages } from '../backup/download-images';
import BackHeader from '../ui/back-header';
import FooterBar from '../ui/footer-bar';
import Notice from '../ui/notice';
import Page from '../ui/page';
import Screen from '../ui/screen';
import TaskProgress from '../ui/task-progress';
import { useTask } from '../ui/use-task';
import ConfirmControls from './confirm-controls';
import FileCard from './file-card';
import PlanPreview from './plan-preview';
import { useImportPlan } from './use-import-plan';

export default function ImportPreview({ source, onImported, onClose }) {
  const { t, formatError } = useTranslator();
  const [choices, setChoices] = useState(source.defaultChoices);
  const updateChoices = useCallback(
    (patch) => setChoices((current) => ({ ...current, ...patch })),
    [],
  );
  const preview = useImportPlan(source, choices);
  const importTask = useTask('importFailed');
  const { plan } = preview;
  const error = importTask.error ?? preview.error;

  async function runImport(options) {
    try {
      await confirmImport(source, plan, options);
    } catch (failure) {
      // A new choices object makes useImportPlan plan again, against the current collection.
      if (failure.code === 'importStale') updateChoices({});
      throw failure;
    }
    downloadImages(plan.change.puzzles);
    onImported(plan);
  }

  function renderFooterControls() {
    if (importTask.isRunning) {
      return (
        <TaskProgress
          label={t('backup.import.importing')}
          fraction={importTask.progress}
          onCancel={importTask.cancel}
        />
      );
    }
    if (!preview.isCurrent) {
      return (
        <TaskProgress
          label={t('backup.import.checking')}
          fraction={preview.progress}
          onCancel={onClose}
        />
      );
    }
    const canConfirm = plan !== null && !plan.blocker;
    return (
      <ConfirmControls
        requiresWord={canConfirm && choices.mode === 'replace'}
        disabled={!canConfirm}
        onConfirm={() => importTask.run(runImport)}
      />
    );
  }

  const footer = (
    <FooterBar>
      {error && <Notice tone="error" title={formatError(error)} />}
      {renderFooterControls()}
    </FooterBar>
  );
  return (
    <Screen header={<BackHeader title={t('backup.title')} />} footer={footer}>
      <Page style={importTask.isRunning && styles.locked}>
        <FileCard source={source} plan={plan} onClose={onClose} />
        {plan && (
          <PlanPreview
            columns={source.columns}
            plan={plan}
            choices={choices}
            onChange={updateChoices}
          />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.5, pointerEvents: 'none' },
});
