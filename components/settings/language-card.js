import { SETTING_OPTIONS } from '../../catalog/settings';
import { useDeviceLanguage, useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import OptionSheet from '../ui/option-sheet';
import { useSetting } from './use-setting';

export default function LanguageCard() {
  const { t } = useTranslator();
  const [language, setLanguage] = useSetting('language');
  const deviceLanguage = useDeviceLanguage();
  const title = t('settings.language.title');

  function getLabel(option) {
    if (option === 'system') {
      return t('settings.language.system', { name: getLabel(deviceLanguage) });
    }
    return t('settings.language.ownName', { locale: option });
  }

  function openLanguageSheet() {
    const options = SETTING_OPTIONS.language.map((value) => ({ value, label: getLabel(value) }));
    openOverlay(
      <OptionSheet title={title} options={options} value={language} onSelect={setLanguage} />,
    );
  }

  return (
    <Card isList>
      <ListRow
        icon="translate"
        title={title}
        subtitle={getLabel(language)}
        onPress={openLanguageSheet}
      />
    </Card>
  );
}
