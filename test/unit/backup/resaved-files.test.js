import { execFileSync } from 'node:child_process';
import '../../support/zip-entry';
import { exportArchive } from '../../../global/backup-export';
import { editPuzzles } from '../../../global/puzzle-edits';
import { startTestApp } from '../../support/app';
import {
  createDocument,
  exportBytes,
  importFile,
  listNotes,
  storePuzzles,
} from '../../support/backup';
import { createTestId, NOW } from '../../support/puzzles';

const ID = createTestId(1);
const REPLACE = { mode: 'replace' };

beforeEach(() => startTestApp());

describe('text that a spreadsheet reformatted', () => {
  async function importBoxNumber(storedText, cell, choices, updatedAt = NOW.toISOString()) {
    await storePuzzles([{ title: 'Heron', boxNumber: storedText }]);
    return importFile(`id;title;box_number;updated_at\n${ID};Heron;${cell};${updatedAt}`, choices);
  }

  test.each([
    ['00448', '448'],
    ['4005556123456', '4.00556E+12'],
    ['4005556123456', '4,01E+12'],
    ['3-12', '12-Mar'],
    ['3.12', '03. Dez'],
    ['3-45', 'mars-45'],
    ['3/12', '03/12/2027'],
  ])('the box number %s survives as the cell %s', async (storedText, cell) => {
    const { puzzles } = await importBoxNumber(storedText, cell, REPLACE);

    expect(puzzles[0].boxNumber).toBe(storedText);
  });

  test.each([
    ['00448', '449'],
    ['448', '00448'],
    ['4005556123456', '4005556123457'],
    ['3-12', '3-13'],
  ])('the edit from %s to %s is applied', async (storedText, cell) => {
    expect((await importBoxNumber(storedText, cell, REPLACE)).puzzles[0].boxNumber).toBe(cell);
  });

  test('the preview says that the stored text stays', async () => {
    expect(listNotes(await importBoxNumber('007', '7', REPLACE))).toEqual([
      '1: A spreadsheet seems to have turned text in this row into a number or date, so the stored text stays',
    ]);
  });

  test('it does not count as an edit in Merge', async () => {
    expect((await importBoxNumber('007', '7', { mode: 'merge' })).olderEditCount).toBe(0);
  });

  test('a newer row can remove leading zeros', async () => {
    const { puzzles } = await importBoxNumber('007', '7', REPLACE, '2030-01-01T00:00:00Z');

    expect(puzzles[0].boxNumber).toBe('7');
  });

  test('a full backup can remove leading zeros', async () => {
    await storePuzzles([{ boxNumber: '7' }]);
    const bytes = await exportBytes(exportArchive);
    await editPuzzles([ID], () => ({ boxNumber: '007' }));

    expect((await importFile(bytes, REPLACE)).puzzles[0].boxNumber).toBe('7');
  });

  test('a row without an id still matches its puzzle', async () => {
    await storePuzzles([{ title: 'Heron', boxNumber: '00448' }]);

    const { puzzles } = await importFile('title,box_number\nHeron,448', REPLACE);

    expect(puzzles).toMatchObject([{ id: ID, boxNumber: '00448' }]);
  });
});

// Jest cannot change the time zone of its own process.
test.each([
  ['America/Los_Angeles', '3/21/2024 10:00'],
  ['Asia/Tokyo', '3/21/2024 19:00'],
])('in %s, 10:00 UTC resaved as %s does not overwrite a later edit', (timeZone, cell) => {
  const filePaths = [`Edited,2024-03-21T10:30:00.000Z`, `Exported,${cell}`].map(
    (cells) => createDocument(`id,title,updated_at\n${ID},${cells}`).uri,
  );

  const output = execFileSync(
    process.execPath,
    ['--require', 'sucrase/register/js', 'dev/import-check.js', ...filePaths],
    { env: { ...process.env, TZ: timeZone } },
  );

  expect(JSON.parse(output).puzzles).toMatchObject([{ title: 'Edited' }]);
});
