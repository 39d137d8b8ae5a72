import { useTranslator } from '../../global/language';
import { useOpenCollection } from '../collection/use-open-collection';
import Card from '../ui/card';
import ListRow from '../ui/list-row';

export default function InfoCard({ puzzle: { manufacturer, imageUrl, createdAt, updatedAt } }) {
  const { t, formatDate } = useTranslator();
  const openCollection = useOpenCollection();
  return (
    <Card isList>
      {manufacturer && (
        <ListRow
          icon="factory"
          title={manufacturer}
          subtitle={t('fields.manufacturer')}
          onPress={() => openCollection({ manufacturer })}
        />
      )}

      {imageUrl && <ListRow icon="link-variant" title={imageUrl} subtitle={t('fields.imageUrl')} />}
      <ListRow
        icon="calendar-plus"
        title={t('detail.added', { date: formatDate(createdAt) })}
        subtitle={t('detail.updated', { date: formatDate(updatedAt) })}
      />
    </Card>
  );
}
