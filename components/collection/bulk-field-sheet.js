import { useState } from 'react';
import { parseField } from '../../catalog/fields';
import { getToday } from '../../global/clock';
import { useTranslator } from '../../global/language';
import { closeOverlay } from '../../global/overlay';
import { endSelection } from '../../global/selection';
import NameField from '../puzzle/name-field';
import { editWithUndo } from '../puzzle/undoable-edits';
import Button from '../ui/button';
import Sheet from '../ui/sheet';
import TextField from '../ui/text-field';

/** Sets `field` ("series", "manufacturer" or "boxNumber") on every puzzle in `ids`. */
export default function BulkFieldSheet({ field, ids }) {
  const { t, formatError } = useTranslator();
  const [text, setText] = useState('');
  const { value, error } = parseField(field, text, getToday());
  const count = ids.length;

  function applyValue() {
    closeOverlay();
    endSelection();
    editWithUndo(ids, () => ({ [field]: value }), 'collection.selection.updated');
  }

  const inputProps = {
    autoFocus: true,
    value: text,
    error: error && formatError(error),
    onChangeText: setText,
  };
  const applyButton = (
    <Button
      variant={value === null ? 'secondary' : 'primary'}
      label={t(value === null ? 'collection.selection.clearField' : 'collection.selection.apply', {
        count,
      })}
      disabled={Boolean(error)}
      onPress={applyValue}
    />
  );
  return (
    <Sheet title={t('collection.selection.edit', { count })} footer={applyButton}>
      {field === 'boxNumber' ? (
        <TextField
          label={t('fields.boxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...inputProps}
        />
      ) : (
        <NameField field={field} {...inputProps} />
      )}
    </Sheet>
  );
}
