import { validateYupSchema, yupToFormErrors } from 'formik';
import {
  createFormSchema,
  toFormValues,
  toPuzzleFields,
  toPuzzlePatch,
} from '../../../catalog/form';
import { buildPuzzle, TODAY } from '../../support/puzzles';

const IMAGE_URL = 'https://example.com/mill.jpg';
const STORED_PUZZLE = buildPuzzle({
  catalogNumber: 12,
  title: 'Old Mill',
  series: 'Rivers',
  year: 2019,
  pieceCount: 1000,
  manufacturer: 'Fernhill',
  boxNumber: '007',
  notes: 'One\nTwo',
  status: 'completed',
  startedAt: '2024-02-01',
  completedAt: '2024-02-20',
  imageSource: 'url',
  imageUrl: IMAGE_URL,
  imageFile: 'mill.jpg',
});
const STORED_VALUES = toFormValues(STORED_PUZZLE);

function findErrors(edits, editedId = STORED_PUZZLE.id) {
  const schema = createFormSchema({ puzzles: [STORED_PUZZLE], editedId, today: TODAY });
  return validateYupSchema({ ...STORED_VALUES, ...edits }, schema).then(
    () => ({}),
    yupToFormErrors,
  );
}

describe('validation', () => {
  test('a puzzle may keep its own number', async () => {
    expect(await findErrors({})).toEqual({});
  });

  test('a number in use names the puzzle that has it', async () => {
    expect(await findErrors({}, 'another-id')).toEqual({
      catalogNumber: { code: 'numberInUse', values: { title: 'Old Mill' } },
    });
  });

  test('every invalid field gets an error at once', async () => {
    const errors = await findErrors({ title: '', year: '1500', catalogNumber: '' });
    expect(errors).toMatchObject({
      title: { code: 'required' },
      year: { code: 'outOfRange' },
      catalogNumber: { code: 'numberRequired' },
    });
  });

  test('the completion may not precede the start', async () => {
    expect(await findErrors({ completedAt: '2024-01-31' })).toEqual({
      completedAt: { code: 'completedBeforeStarted' },
    });
  });

  test('a completed puzzle may have no dates', async () => {
    expect(await findErrors({ startedAt: null, completedAt: null })).toEqual({});
  });
});

describe('saving', () => {
  test('an unedited form gives back every field', () => {
    const { id, createdAt, updatedAt, ...expectedFields } = STORED_PUZZLE;
    expect(toPuzzleFields(STORED_VALUES, TODAY)).toEqual(expectedFields);
  });

  test.each([
    [
      'an address that was never fetched is kept without a file',
      { imageUrl: `${IMAGE_URL}?2` },
      { imageSource: 'url', imageUrl: `${IMAGE_URL}?2`, imageFile: null },
    ],
    [
      'clearing the address keeps the picture as a photo',
      { imageUrl: '' },
      { imageSource: 'gallery', imageUrl: null, imageFile: 'mill.jpg' },
    ],
    [
      'a removed picture leaves no source',
      { imageUrl: '', imageFile: null },
      { imageSource: 'none', imageUrl: null, imageFile: null },
    ],
  ])('%s', (_, edits, expectedImage) => {
    expect(toPuzzlePatch({ ...STORED_VALUES, ...edits }, STORED_VALUES, TODAY)).toMatchObject(
      expectedImage,
    );
  });

  test('editing the title does not overwrite a picture or status that changed meanwhile', () => {
    expect(toPuzzlePatch({ ...STORED_VALUES, title: 'New Mill' }, STORED_VALUES, TODAY)).toEqual({
      title: 'New Mill',
    });
  });

  test('an edited date is saved with the status and date that it was checked against', () => {
    expect(toPuzzlePatch({ ...STORED_VALUES, startedAt: null }, STORED_VALUES, TODAY)).toEqual({
      status: 'completed',
      startedAt: null,
      completedAt: '2024-02-20',
    });
  });
});
