import { StyleSheet, View } from 'react-native';
import { usePuzzleCount } from '../../global/collection';
import { useTranslator } from '../../global/language';
import DownloadProgress from '../collection/download-progress';
import { useOpenCollection } from '../collection/use-open-collection';
import { joinParts } from '../puzzle/labels';
import BackHeader from '../ui/back-header';
import Button from '../ui/button';
import FooterBar from '../ui/footer-bar';
import IconBadge from '../ui/icon-badge';
import Page from '../ui/page';
import Screen from '../ui/screen';
import Text from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useCooldown } from '../ui/use-cooldown';
import PlanCounts from './plan-counts';
import PlanMessages from './plan-messages';

export default function ImportSummary({ plan }) {
  const { t } = useTranslator();
  const openCollection = useOpenCollection();
  const puzzleCount = usePuzzleCount();
  const title = t('backup.summary.title');
  useAnnouncement(title);
  const [isCoolingDown] = useCooldown(true);

  const footer = (
    <FooterBar>
      <Button
        label={t('backup.summary.backToCollection')}
        disabled={isCoolingDown}
        onPress={() => openCollection()}
      />
    </FooterBar>
  );
  return (
    <Screen header={<BackHeader title={t('backup.title')} />} footer={footer}>
      <Page>
        <View style={styles.banner}>
          <IconBadge icon="check" tone="success" />
          <Text role="heading" size={24} weight="semibold" style={styles.text}>
            {title}
          </Text>
          <Text color="muted" style={styles.text}>
            {joinParts(
              t('backup.summary.total', { count: puzzleCount }),
              plan.removedCount > 0 && t('backup.summary.removed', { count: plan.removedCount }),
              plan.restoredImageCount > 0 &&
                t('backup.summary.restoredImages', { count: plan.restoredImageCount }),
            )}
          </Text>
        </View>
        <PlanCounts plan={plan} />
        <DownloadProgress />
        <PlanMessages plan={plan} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: 8, paddingVertical: 16 },
  text: { textAlign: 'center' },
});
