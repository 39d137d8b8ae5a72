import { getStatusFields } from '../../../catalog/status';
import { getPuzzles, sortCollection } from '../../../global/collection';
import { addPuzzle, deletePuzzles, editPuzzles } from '../../../global/puzzle-edits';
import { startTestApp } from '../../support/app';
import { buildPuzzles, TODAY } from '../../support/puzzles';

const COMPLETED = { status: 'completed', startedAt: '2024-02-01', completedAt: '2024-02-20' };
const PUZZLES = buildPuzzles([{ ...COMPLETED, series: 'Coast' }, { series: 'Peaks' }, {}]);
const IDS = PUZZLES.map((puzzle) => puzzle.id);

const setStatus = (ids, status) =>
  editPuzzles(ids, (puzzle) => getStatusFields(puzzle, status, TODAY));
const getValues = (field) => getPuzzles().map((puzzle) => puzzle[field]);

beforeEach(async () => {
  sortCollection('number', 'en');
  await startTestApp({ puzzles: PUZZLES });
});

test('Undo restores the dates along with the status', async () => {
  const { undo } = await setStatus([IDS[0]], 'not_started');
  await undo();
  expect(getPuzzles()[0]).toMatchObject(COMPLETED);
});

test('Undo of a bulk edit gives each puzzle its own value back', async () => {
  const { undo } = await editPuzzles(IDS, () => ({ series: 'Rivers' }));
  await undo();
  expect(getValues('series')).toEqual(['Coast', 'Peaks', null]);
});

test('Undo keeps a later edit of another field', async () => {
  const { undo } = await setStatus([IDS[0]], 'not_started');
  await editPuzzles([IDS[0]], () => ({ title: 'Renamed' }));
  await undo();
  expect(getPuzzles()[0].title).toBe('Renamed');
});

test('Undo does not bring back a deleted puzzle', async () => {
  const { undo } = await setStatus(IDS, 'in_progress');
  await deletePuzzles([IDS[1]]);
  await undo();
  expect(getValues('catalogNumber')).toEqual([1, 3]);
});

test('setting the status that a puzzle already has leaves it untouched', async () => {
  const { changedCount } = await setStatus(IDS, 'completed');
  expect(changedCount).toBe(2);
  expect(getPuzzles()[0]).toEqual(PUZZLES[0]);
});

test('a bulk edit that fails for one puzzle changes none', async () => {
  const edit = editPuzzles(IDS, (puzzle) => ({ title: puzzle.id === IDS[2] ? '' : 'Renamed' }));
  await expect(edit).rejects.toThrow('constraint failed');
  expect(getPuzzles()).toEqual(PUZZLES);
});

test('an edit is newer than the record even if that is dated in the future', async () => {
  const { id, updatedAt } = await addPuzzle({
    catalogNumber: 4,
    title: 'Imported',
    updatedAt: '2999-01-01T00:00:00.000Z',
  });
  await editPuzzles([id], () => ({ title: 'Renamed' }));
  expect(Date.parse(getPuzzles()[3].updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

test('a renamed puzzle moves to its position in the sort order', async () => {
  sortCollection('name_asc', 'en');
  await editPuzzles([IDS[2]], () => ({ title: 'Alps' }));
  expect(getValues('title')).toEqual(['Alps', 'Puzzle 1', 'Puzzle 2']);
});
