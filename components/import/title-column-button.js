import { setColumnTarget } from '../../backup/match-columns';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import Button from '../ui/button';
import OptionSheet from '../ui/option-sheet';
import { formatColumnName, formatColumnSample } from './column-labels';

export default function TitleColumnButton({ columns, targets, onChange }) {
  const { t } = useTranslator();
  const label = t('backup.columns.chooseTitle');

  function openColumnOptions() {
    const options = columns.map((column, index) => ({
      value: index,
      label: formatColumnName(t, column, index),
      hint: formatColumnSample(column),
    }));
    openOverlay(
      <OptionSheet
        title={label}
        options={options}
        onSelect={(index) => onChange(setColumnTarget(targets, index, 'title'))}
      />,
    );
  }

  return <Button variant="outline" label={label} onPress={openColumnOptions} />;
}
