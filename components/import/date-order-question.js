import { toLocalDate } from '../../catalog/dates';
import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import SegmentedControl from '../ui/segmented-control';
import Text from '../ui/text';

/** Asks whether the day or the month comes first, by showing both readings of one of the dates. */
export default function DateOrderQuestion({ ambiguousDate, value, onChange }) {
  const { t, locale } = useTranslator();
  const question = t('backup.dateOrder.question', { value: ambiguousDate.value });
  // The month is spelled out, since a numeric format would be as ambiguous as the file.
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  return (
    <Card>
      <Text weight="medium">{question}</Text>
      <SegmentedControl
        label={question}
        options={['dayFirst', 'monthFirst']}
        getOptionLabel={(order) =>
          `${t(`backup.dateOrder.${order}`)}\n${dateFormat.format(toLocalDate(ambiguousDate[order]))}`
        }
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
