import { View } from 'react-native';
import { useTranslator } from '../../global/language';
import { openOverlay } from '../../global/overlay';
import { endSelection } from '../../global/selection';
import StatusSheet from '../puzzle/status-sheet';
import { changeStatus } from '../puzzle/undoable-edits';
import ListRow from '../ui/list-row';
import Sheet from '../ui/sheet';
import BulkFieldSheet from './bulk-field-sheet';

const FIELD_ICONS = {
  series: 'bookshelf',
  manufacturer: 'factory',
  boxNumber: 'package-variant-closed',
};

/** Asks which field to set on the puzzles in `ids`. */
export default function BulkEditSheet({ ids }) {
  const { t } = useTranslator();

  function applyStatus(status) {
    endSelection();
    changeStatus(ids, status);
  }

  return (
    <Sheet title={t('collection.selection.edit', { count: ids.length })}>
      <View>
        <ListRow
          icon="progress-check"
          title={t('fields.status')}
          onPress={() => openOverlay(<StatusSheet onSelect={applyStatus} />)}
        />
        {Object.entries(FIELD_ICONS).map(([field, icon]) => (
          <ListRow
            key={field}
            icon={icon}
            title={t(`fields.${field}`)}
            onPress={() => openOverlay(<BulkFieldSheet field={field} ids={ids} />)}
          />
        ))}
      </View>
    </Sheet>
  );
}
