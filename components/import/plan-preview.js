import { memo } from 'react';
import { useTranslator } from '../../global/language';
import { ListSummary, summaryFrameStyles } from '../puzzle/puzzle-summary';
import Card from '../ui/card';
import Notice from '../ui/notice';
import Section from '../ui/section';
import SegmentedControl from '../ui/segmented-control';
import ColumnsCard from './columns-card';
import DateOrderQuestion from './date-order-question';
import ImportSwitches from './import-switches';
import PlanCounts from './plan-counts';
import PlanEffects from './plan-effects';
import PlanMessages from './plan-messages';
import TitleColumnButton from './title-column-button';

function SamplePuzzles({ puzzles }) {
  const { t } = useTranslator();
  if (puzzles.length === 0) return null;
  return (
    <Section title={t('backup.preview.firstPuzzles')}>
      {puzzles.map((puzzle) => (
        <Card key={puzzle.id} style={summaryFrameStyles.list}>
          <ListSummary puzzle={puzzle} />
        </Card>
      ))}
    </Section>
  );
}

/** The plan and the choices that shape it. `onChange` takes a patch of `choices`. */
export default memo(function PlanPreview({ columns, plan, choices, onChange }) {
  const { t, formatError } = useTranslator();
  const { blocker, ambiguousDate } = plan;
  const columnProps = {
    columns,
    targets: choices.columnTargets,
    onChange: (columnTargets) => onChange({ columnTargets }),
  };

  if (blocker?.code === 'importNoTitleColumn') {
    return (
      <Notice tone="error" title={formatError(blocker)}>
        <TitleColumnButton {...columnProps} />
      </Notice>
    );
  }
  return (
    <>
      {blocker && <Notice tone="warning" title={formatError(blocker)} />}
      {ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          value={choices.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      <SegmentedControl
        label={t('backup.mode.title')}
        options={['merge', 'replace']}
        getOptionLabel={(mode) => t(`backup.mode.${mode}`)}
        value={choices.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <PlanCounts plan={plan} />
      <PlanEffects plan={plan} mode={choices.mode} />
      <ImportSwitches plan={plan} choices={choices} onChange={onChange} />
      <ColumnsCard {...columnProps} />
      <PlanMessages plan={plan} />
      <SamplePuzzles puzzles={plan.samplePuzzles} />
    </>
  );
});
