import { useNavigation } from '@react-navigation/native';
import { usePuzzleCount } from '../../global/collection';
import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import Section from '../ui/section';
import { useLastBackupLabel } from './use-last-backup-label';

export default function DataSection() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const count = usePuzzleCount();
  const lastBackupLabel = useLastBackupLabel();
  const openBackup = (task) => navigation.navigate('Backup', { task });
  return (
    <Section title={t('settings.data.title')}>
      <Card isList>
        <ListRow
          icon="tray-arrow-up"
          title={t('actions.exportCsv')}
          subtitle={t('settings.data.exportHint', { count })}
          onPress={() => openBackup('csv')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('actions.importCsv')}
          subtitle={t('settings.data.importHint')}
          onPress={() => openBackup('import')}
        />
        <ListRow
          icon="archive-outline"
          title={t('actions.fullBackup')}
          subtitle={lastBackupLabel}
          onPress={() => openBackup('archive')}
        />
      </Card>
    </Section>
  );
}
