import { mixed, object } from 'yup';
import { isCompletedBeforeStarted, parseField, TEXT_INPUT_FIELDS } from './fields';
import { findNumberConflict } from './numbering';
import { EMPTY_PUZZLE, NO_IMAGE } from './puzzle';

// The fields of a group constrain each other, so they are always saved together.
const DEPENDENT_FIELDS = [['status', 'startedAt', 'completedAt'], Object.keys(NO_IMAGE)];

/**
 * Returns the editor's values for the puzzle fields in `fields`. `imageUrl` is the typed text, while
 * `imageFileUrl` is the URL that `imageFile` was downloaded from, or null for the user's own photo.
 */
export function toFormValues(fields) {
  const puzzle = { ...EMPTY_PUZZLE, ...fields };
  return {
    ...Object.fromEntries(TEXT_INPUT_FIELDS.map((field) => [field, String(puzzle[field] ?? '')])),
    status: puzzle.status,
    startedAt: puzzle.startedAt,
    completedAt: puzzle.completedAt,
    imageFile: puzzle.imageFile,
    imageFileUrl: puzzle.imageFile && puzzle.imageUrl,
  };
}

function getImageFields({ imageFile, imageFileUrl }, imageUrl) {
  if (imageUrl) {
    return {
      imageSource: 'url',
      imageUrl,
      imageFile: imageUrl === imageFileUrl ? imageFile : null,
    };
  }
  return imageFile ? { imageSource: 'gallery', imageUrl: null, imageFile } : NO_IMAGE;
}

/** Converts valid editor `values` to puzzle fields. */
export function toPuzzleFields(values, today) {
  const { status, startedAt, completedAt } = values;
  const fields = Object.fromEntries(
    TEXT_INPUT_FIELDS.map((field) => [field, parseField(field, values[field], today).value]),
  );
  return { ...fields, status, startedAt, completedAt, ...getImageFields(values, fields.imageUrl) };
}

/**
 * Returns only the puzzle fields that differ from `baselineValues`, so that saving does not revert
 * an Undo or a download that happened while the editor was open.
 */
export function toPuzzlePatch(values, baselineValues, today) {
  const fields = toPuzzleFields(values, today);
  const baselineFields = toPuzzleFields(baselineValues, today);
  const editedFields = Object.keys(fields)
    .filter((field) => fields[field] !== baselineFields[field])
    .flatMap((field) => DEPENDENT_FIELDS.find((group) => group.includes(field)) ?? field);
  return Object.fromEntries(editedFields.map((field) => [field, fields[field]]));
}

/** Returns the fields of `puzzle` that the next box on the same shelf is likely to share. */
export function getSharedFields({ series, manufacturer, pieceCount }) {
  return { series, manufacturer, pieceCount };
}

/** Builds a yup rule from `findError(value, allValues)`, which returns `{ code, values }` or nothing. */
function createRule(findError) {
  return mixed()
    .nullable()
    .test((value, context) => {
      // Formik turns empty strings into undefined before it validates.
      const error = findError(value ?? '', context.parent);
      return error ? context.createError({ message: error }) : true;
    });
}

/** Builds the editor's yup schema. `editedId` is undefined for a new puzzle. */
export function createFormSchema({ puzzles, editedId, today }) {
  function findCatalogNumberError(text) {
    const { value, error } = parseField('catalogNumber', text, today);
    if (value === null) return { code: 'numberRequired' };
    const conflict = findNumberConflict(puzzles, value, editedId);
    return conflict ? { code: 'numberInUse', values: { title: conflict.title } } : error;
  }

  return object({
    ...Object.fromEntries(
      TEXT_INPUT_FIELDS.map((field) => [
        field,
        createRule((text) => parseField(field, text, today).error),
      ]),
    ),
    catalogNumber: createRule(findCatalogNumberError),
    completedAt: createRule(
      (_, values) => isCompletedBeforeStarted(values) && { code: 'completedBeforeStarted' },
    ),
  });
}
