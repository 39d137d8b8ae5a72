import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import Card from '../ui/card';
import ListRow from '../ui/list-row';
import { formatColumnName } from './column-labels';
import ColumnsSheet from './columns-sheet';

export default function ColumnsCard({ columns, targets, onChange }) {
  const { t } = useTranslator();
  const ignoredNames = columns
    .map((column, index) => formatColumnName(t, column, index))
    .filter((_, index) => targets[index] === null);
  return (
    <Card isList>
      <ListRow
        icon="table-column"
        title={t('backup.columns.matched', {
          count: columns.length,
          matchedCount: columns.length - ignoredNames.length,
        })}
        subtitle={
          ignoredNames.length > 0 && t('backup.columns.ignored', { names: ignoredNames.join(', ') })
        }
        onPress={() =>
          openOverlay(
            <ColumnsSheet columns={columns} initialTargets={targets} onChange={onChange} />,
          )
        }
      />
    </Card>
  );
}
