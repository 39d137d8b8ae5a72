import { openNodeConnection } from '../../../dev/node/sqlite';
import { writeChange } from '../../../storage/changes';
import { openDatabase } from '../../../storage/database';
import { readPuzzles } from '../../../storage/puzzles';
import { buildPuzzle, buildPuzzles, createTestId } from '../../support/puzzles';

let database;

beforeEach(async () => {
  database = await openDatabase(openNodeConnection);
});

afterEach(() => database.close());

const storeChange = (change, options) =>
  database.runExclusive((connection) => writeChange(connection, change, options));
const loadPuzzles = () => database.runExclusive(readPuzzles);

test.each([
  "'); DROP TABLE puzzles; --",
  '{"a": [1]}',
  'null',
  '007',
  '1e3',
  'back\\slash "quoted"',
  '🧩',
])('the text %j is stored as text', async (text) => {
  const puzzles = buildPuzzles([{ title: text, boxNumber: text, notes: `${text}\n${text}` }]);
  await storeChange({ puzzles });
  expect(await loadPuzzles()).toEqual(puzzles);
});

test('a collection larger than one batch is read back whole', async () => {
  const puzzles = buildPuzzles(Array(10_001).fill({}));
  await storeChange({ puzzles });
  expect(await loadPuzzles()).toEqual(puzzles);
});

test('two puzzles can swap numbers', async () => {
  const [first, second] = buildPuzzles([{}, {}]);
  await storeChange({ puzzles: [first, second] });

  await storeChange({
    puzzles: [
      { ...first, catalogNumber: 2 },
      { ...second, catalogNumber: 1 },
    ],
  });

  expect((await loadPuzzles()).map((puzzle) => puzzle.id)).toEqual([second.id, first.id]);
});

test.each([
  ['a number in use', { catalogNumber: 1 }],
  ['an empty title', { title: '' }],
  ['an unknown status', { status: 'lost' }],
  ['too many pieces', { pieceCount: 60_001 }],
  ['a completion before the start', { startedAt: '2024-02-02', completedAt: '2024-02-01' }],
  ['a gallery photo without a file', { imageSource: 'gallery' }],
])('the database refuses %s and keeps what it had', async (_, fields) => {
  const storedPuzzles = buildPuzzles([{}]);
  await storeChange({ puzzles: storedPuzzles });
  const invalidPuzzle = buildPuzzle({ catalogNumber: 2, id: createTestId(2), ...fields });

  await expect(storeChange({ puzzles: [invalidPuzzle] })).rejects.toThrow('constraint failed');

  expect(await loadPuzzles()).toEqual(storedPuzzles);
});

test('a failing write does not undo another write that was started at the same time', async () => {
  const validPuzzle = buildPuzzle();

  await Promise.allSettled([
    storeChange({ puzzles: [validPuzzle] }),
    storeChange({ puzzles: [buildPuzzle({ catalogNumber: 0 })] }),
  ]);

  expect(await loadPuzzles()).toEqual([validPuzzle]);
});

test('a full disk is reported as such and leaves the edited puzzles as they were', async () => {
  const puzzles = buildPuzzles(Array(5).fill({}));
  await storeChange({ puzzles });
  await database.runExclusive((connection) => connection.execAsync('PRAGMA max_page_count = 1'));
  const editedPuzzles = puzzles.map((puzzle) => ({ ...puzzle, notes: 'x'.repeat(5000) }));

  await expect(storeChange({ puzzles: editedPuzzles })).rejects.toThrow('disk is full');

  expect(await loadPuzzles()).toEqual(puzzles);
});
