import { useTranslator } from '../../global/language';
import Card from '../ui/card';
import Section from '../ui/section';
import Text from '../ui/text';

export default function NotesSection({ notes }) {
  const { t } = useTranslator();
  return (
    <Section title={t('fields.notes')}>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  );
}
