import {
  DurationCard,
  ManufacturerCard,
  SeriesCard,
  SizeCard,
} from '../components/insights/breakdown-cards';
import CompletionsCard from '../components/insights/completions-card';
import StatusDonut from '../components/insights/status-donut';
import Totals from '../components/insights/totals';
import BackHeader from '../components/ui/back-header';
import Button from '../components/ui/button';
import EmptyState from '../components/ui/empty-state';
import IconBadge from '../components/ui/icon-badge';
import Page from '../components/ui/page';
import Screen from '../components/ui/screen';
import { useEntries } from '../global/collection';
import { useTranslator } from '../global/language';

export default function Insights({ navigation }) {
  const { t } = useTranslator();
  const entries = useEntries();
  return (
    <Screen header={<BackHeader title={t('insights.title')} />}>
      {entries.length === 0 ? (
        <EmptyState
          illustration={<IconBadge icon="chart-donut" />}
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
        >
          <Button
            icon="plus"
            label={t('actions.addPuzzle')}
            onPress={() => navigation.replace('Editor')}
          />
        </EmptyState>
      ) : (
        <Page>
          <Totals entries={entries} />
          <StatusDonut entries={entries} />
          <CompletionsCard entries={entries} />
          <SeriesCard entries={entries} />
          <SizeCard entries={entries} />
          <ManufacturerCard entries={entries} />
          <DurationCard entries={entries} />
        </Page>
      )}
    </Screen>
  );
}
