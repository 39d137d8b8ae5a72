import { useTranslator } from '../../global/language';
import { joinParts } from '../puzzle/labels';
import Card from '../ui/card';
import IconButton from '../ui/icon-button';
import ListRow from '../ui/list-row';

export default function FileCard({ source, plan, onClose }) {
  const { t } = useTranslator();
  const { fileName, kind, skippedLineCount } = source;
  return (
    <Card isList>
      <ListRow
        icon={kind === 'archive' ? 'archive-outline' : 'file-delimited-outline'}
        title={fileName}
        subtitle={joinParts(
          plan && t('backup.preview.rowsFound', { count: plan.totalRows }),
          skippedLineCount > 0 && t('backup.preview.linesSkipped', { count: skippedLineCount }),
        )}
        accessory={
          <IconButton
            icon="close"
            color="muted"
            label={t('backup.preview.chooseAnother')}
            onPress={onClose}
          />
        }
      />
    </Card>
  );
}
