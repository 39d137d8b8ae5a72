import appConfig from '../../app.json';
import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import Section from '../ui/section';

export default function AboutSection() {
  const { t } = useTranslator();
  return (
    <Section title={t('settings.about.title')}>
      <Card isList>
        <ListRow
          icon="shield-check-outline"
          title={t('settings.about.privacy')}
          subtitle={t('settings.about.privacyDetail')}
        />
        <ListRow
          icon="information-outline"
          title={t('appName')}
          subtitle={t('settings.about.version', { version: appConfig.expo.version })}
        />
      </Card>
    </Section>
  );
}
