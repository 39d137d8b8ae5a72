import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toFormValues } from '../../catalog/form';
import { getNextFreeNumber } from '../../catalog/numbering';
import { getPuzzle, getPuzzles } from '../../global/collection';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import Notice from '../ui/notice';
import WrappingRow from '../ui/wrapping-row';
import FormScreen from './form-screen';
import ImageSection from './image-section';
import PuzzleFields from './puzzle-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useFieldFocus } from './use-field-focus';
import { useImageInput } from './use-image-input';
import { usePuzzleForm } from './use-puzzle-form';
import { useSave } from './use-save';

function getSavedValues(editedId, prefill) {
  return toFormValues(
    editedId ? getPuzzle(editedId) : { ...prefill, catalogNumber: getNextFreeNumber(getPuzzles()) },
  );
}

/**
 * The form for the puzzle `editedId`, or for a new puzzle that starts from the fields in `prefill`.
 * `draftValues` restores the form that was open when the system killed the app.
 */
export default function PuzzleForm({
  editedId,
  prefill,
  draftValues,
  isTitleAutoFocused,
  onAddAnother,
}) {
  const { t, formatError } = useTranslator();
  const navigation = useNavigation();
  const [savedValues] = useState(() => getSavedValues(editedId, prefill));
  const [savedPuzzle, setSavedPuzzle] = useState(null);
  const { scrollViewRef, contentRef, ...fieldFocus } = useFieldFocus();
  const form = usePuzzleForm({ editedId, initialValues: draftValues ?? savedValues, fieldFocus });
  const imageInput = useImageInput({ form, editedId, isRecovered: Boolean(draftValues) });
  const { save, error } = useSave({ form, savedValues, editedId });

  const isEdited = Object.keys(savedValues).some(
    (field) => form.values[field] !== savedValues[field],
  );
  useDiscardGuard(isEdited && !savedPuzzle);
  // The guard uses its last rendered flag, so leaving has to wait for the render after the save.
  useEffect(() => {
    if (savedPuzzle) navigation.popTo('Detail', { id: savedPuzzle.id });
  }, [navigation, savedPuzzle]);

  const isImageLoading = imageInput.task.isRunning;
  const footer = (
    <>
      {error && <Notice tone="error" title={t('editor.saveFailed')} message={formatError(error)} />}
      <WrappingRow>
        {!editedId && (
          <Button
            variant="secondary"
            label={t('editor.saveAndAdd')}
            disabled={isImageLoading}
            onPress={() => save(onAddAnother)}
          />
        )}
        <Button
          label={t('actions.save')}
          disabled={isImageLoading}
          onPress={() => save(setSavedPuzzle)}
        />
      </WrappingRow>
    </>
  );

  return (
    <FormScreen
      title={t(editedId ? 'editor.editTitle' : 'actions.addPuzzle')}
      footer={footer}
      scrollViewRef={scrollViewRef}
      contentRef={contentRef}
    >
      <ImageSection
        form={form}
        imageInput={imageInput}
        catalogNumber={Number(savedValues.catalogNumber)}
      />
      <PuzzleFields
        form={form}
        savedValues={savedValues}
        editedId={editedId}
        isTitleAutoFocused={isTitleAutoFocused}
      />
    </FormScreen>
  );
}
