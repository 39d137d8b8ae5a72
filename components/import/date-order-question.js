import { toLocalDate } from '../../catalog/dates';
import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import OptionList from '../ui/option-list';
import Section from '../ui/section';

/** Asks whether the day or the month comes first, by showing both readings of one of the dates. */
export default function DateOrderQuestion({ ambiguousDate, value, onChange }) {
  const { t, locale } = useTranslator();
  const question = t('backup.dateOrder.question', { value: ambiguousDate.value });
  // The month is spelled out, since a numeric format would be as ambiguous as the file.
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  const options = ['dayFirst', 'monthFirst'].map((order) => ({
    value: order,
    label: t(`backup.dateOrder.${order}`),
    hint: dateFormat.format(toLocalDate(ambiguousDate[order])),
  }));
  return (
    <Section title={question}>
      <Card isList>
        <OptionList label={question} options={options} value={value} onSelect={onChange} />
      </Card>
    </Section>
  );
}
