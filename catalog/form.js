import { mixed, object } from 'yup';
import { isCompletedBeforeStarted, parseField, TEXT_INPUT_FIELDS } from './fields';
import { findNumberConflict } from './numbering';
import { EMPTY_PUZZLE, NO_IMAGE } from './puzzle';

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
  if (imageUrl)
    return {
      imageSource: 'url',
      imageUrl,
      imageFile: imageUrl === imageFileUrl ? imageFile : null,
    };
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

/** Like toPuzzleFields, but omits an unedited image, which a download may have set in the meantime. */
export function toPuzzlePatch(values, initialValues, today) {
  const fields = toPuzzleFields(values, today);
  const { imageSource, imageUrl, imageFile, ...otherFields } = fields;
  const isImageEdited =
    values.imageFile !== initialValues.imageFile || values.imageUrl !== initialValues.imageUrl;
  return isImageEdited ? fields : otherFields;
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
