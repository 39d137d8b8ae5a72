import NameField from '../puzzle/name-field';
import TextField from '../ui/text-field';
import WrappingRow from '../ui/wrapping-row';
import DuplicateHint from './duplicate-hint';
import PieceCountChips from './piece-count-chips';
import StatusFields from './status-fields';

/** Every field below the image section. `baselineValues` is what the form holds when it is unedited. */
export default function PuzzleFields({ form, baselineValues, editedId, isTitleAutoFocused }) {
  const { values, updateValues, getLineFieldProps, getTextFieldProps } = form;
  const isTitleNew = !editedId || values.title !== baselineValues.title;
  return (
    <>
      <TextField
        {...getLineFieldProps('title')}
        autoCapitalize="words"
        autoFocus={isTitleAutoFocused}
      />
      {isTitleNew && <DuplicateHint title={values.title} editedId={editedId} />}
      <NameField field="series" {...getLineFieldProps('series')} />
      <WrappingRow minChildWidth={130} gap={12}>
        <TextField {...getLineFieldProps('pieceCount')} inputMode="numeric" />
        <TextField {...getLineFieldProps('year')} inputMode="numeric" />
      </WrappingRow>
      <PieceCountChips
        value={values.pieceCount}
        onChange={(pieceCount) => updateValues({ pieceCount })}
      />
      <StatusFields form={form} />
      <NameField field="manufacturer" {...getLineFieldProps('manufacturer')} />
      <WrappingRow minChildWidth={130} gap={12}>
        <TextField
          {...getLineFieldProps('boxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField {...getLineFieldProps('catalogNumber')} inputMode="numeric" />
      </WrappingRow>
      <TextField {...getTextFieldProps('notes')} multiline />
    </>
  );
}
