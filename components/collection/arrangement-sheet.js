import { SETTING_OPTIONS } from '../../catalog/settings';
import { useTranslator } from '../../global/language';
import { useSetting } from '../settings/use-setting';
import OptionSheet from '../ui/option-sheet';

const OPTION_ICONS = {
  sortKey: {
    number: 'pound',
    name_asc: 'sort-alphabetical-ascending',
    name_desc: 'sort-alphabetical-descending',
    pieces: 'puzzle-outline',
    year: 'calendar-blank-outline',
    recent: 'clock-outline',
  },
  groupKey: { none: 'format-list-bulleted', status: 'progress-check', series: 'bookshelf' },
};

/** The sort menu or the group menu, for `settingKey` "sortKey" or "groupKey". */
export default function ArrangementSheet({ settingKey }) {
  const { t } = useTranslator();
  const [value, setValue] = useSetting(settingKey);
  const options = SETTING_OPTIONS[settingKey].map((option) => ({
    value: option,
    label: t(`collection.${settingKey}.${option}`),
    icon: OPTION_ICONS[settingKey][option],
  }));
  return (
    <OptionSheet
      title={t(`collection.${settingKey}.title`)}
      options={options}
      value={value}
      onSelect={setValue}
    />
  );
}
