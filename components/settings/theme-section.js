import { SETTING_OPTIONS } from '../../catalog/settings';
import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import Section from '../ui/section';
import SegmentedControl from '../ui/segmented-control';
import { useSetting } from './use-setting';

export default function ThemeSection() {
  const { t } = useTranslator();
  const [theme, setTheme] = useSetting('theme');
  return (
    <Section title={t('settings.theme.title')}>
      <Card>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={SETTING_OPTIONS.theme}
          getOptionLabel={(option) => t(`settings.theme.${option}`)}
          value={theme}
          onChange={setTheme}
        />
      </Card>
    </Section>
  );
}
