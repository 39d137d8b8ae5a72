import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { toFormValues } from '../../catalog/form';
import { getNextFreeNumber } from '../../catalog/numbering';
import { getPuzzle, getPuzzles } from '../../global/collection';
import { useTranslator } from '../../global/language';
import Button from '../ui/button';
import Notice from '../ui/notice';
import { useCooldown } from '../ui/use-cooldown';
import WrappingRow from '../ui/wrapping-row';
import FormScreen from './form-screen';
import ImageSection from './image-section';
import PuzzleFields from './puzzle-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useFieldFocus } from './use-field-focus';
import { useImageInput } from './use-image-input';
import { usePuzzleForm } from './use-puzzle-form';
import { useSave } from './use-save';

function getBaselineValues(editedId, prefill) {
  return toFormValues(
    editedId ? getPuzzle(editedId) : { ...prefill, catalogNumber: getNextFreeNumber(getPuzzles()) },
  );
}

/**
 * The form for the puzzle `editedId`, or for a new puzzle that starts from the fields in `prefill`.
 * `draftValues` restores the form that was open when the system killed the app.
 * `isFollowUp` marks a form that "Save and add another" opened.
 */
export default function PuzzleForm({ editedId, prefill, draftValues, isFollowUp, onAddAnother }) {
  const { t, formatError } = useTranslator();
  const navigation = useNavigation();
  const [baselineValues] = useState(() => getBaselineValues(editedId, prefill));
  const [savedPuzzle, setSavedPuzzle] = useState(null);
  const { scrollViewRef, contentRef, ...fieldFocus } = useFieldFocus();
  const form = usePuzzleForm({
    editedId,
    initialValues: draftValues ?? baselineValues,
    fieldFocus,
  });
  const imageInput = useImageInput({ form, editedId, isRecovered: Boolean(draftValues) });
  const { savePuzzle, error } = useSave({ form, baselineValues, editedId });

  const isEdited = Object.keys(baselineValues).some(
    (field) => form.values[field] !== baselineValues[field],
  );
  useDiscardGuard(isEdited && !savedPuzzle);
  // The guard uses its last rendered flag, so leaving has to wait for the render after the save.
  useEffect(() => {
    if (savedPuzzle) navigation.popTo('Detail', { id: savedPuzzle.id });
  }, [navigation, savedPuzzle]);

  const [isCoolingDown] = useCooldown(isFollowUp);
  const isSaveDisabled = isCoolingDown || imageInput.task.isRunning;
  const footer = (
    <>
      {error && <Notice tone="error" title={t('editor.saveFailed')} message={formatError(error)} />}
      <WrappingRow>
        {!editedId && (
          <Button
            variant="secondary"
            label={t('editor.saveAndAdd')}
            disabled={isSaveDisabled}
            onPress={() => savePuzzle(onAddAnother)}
          />
        )}
        <Button
          label={t('actions.save')}
          disabled={isSaveDisabled}
          onPress={() => savePuzzle(setSavedPuzzle)}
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
        catalogNumber={Number(baselineValues.catalogNumber)}
      />
      <PuzzleFields
        form={form}
        baselineValues={baselineValues}
        editedId={editedId}
        isTitleAutoFocused={isFollowUp}
      />
    </FormScreen>
  );
}
