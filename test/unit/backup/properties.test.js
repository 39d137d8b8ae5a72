import * as fc from 'fast-check';
import Papa from 'papaparse';
import '../../support/zip-entry';
import { MAX_LENGTHS } from '../../../catalog/fields';
import { NO_IMAGE } from '../../../catalog/puzzle';
import { LANGUAGES } from '../../../catalog/settings';
import { STATUSES } from '../../../catalog/status';
import { normalizeText } from '../../../catalog/text';
import { exportCsv } from '../../../global/backup-export';
import { commitChange } from '../../../global/collection';
import { formatImportNote, formatRejection } from '../../../locales/import-messages';
import { createTranslator } from '../../../locales/translator';
import { startTestApp } from '../../support/app';
import { exportBytes, importFile, previewFile, readStoredPuzzles } from '../../support/backup';
import { buildPuzzles, createTestId } from '../../support/puzzles';

const CSV_TOKENS = [
  '"',
  "'",
  ',',
  ';',
  ' ',
  ', "',
  '\n',
  '\r',
  '\t',
  '=',
  '-',
  '+',
  '@',
  '?',
  'n/a',
  'title',
  'Total',
  '007',
];
const csvText = fc.string({ unit: fc.constantFrom(...CSV_TOKENS) });

function createTextArbitrary(field) {
  return fc
    .oneof(csvText, fc.string({ unit: 'binary' }))
    .map((text) => normalizeText(text, { isMultiline: field === 'notes' }))
    .filter((text) => text !== '' && text.length <= MAX_LENGTHS[field]);
}

const timestamp = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const optionalDate = fc.option(timestamp.map((text) => text.slice(0, 10)));

const puzzle = fc
  .record({
    id: fc.uuid(),
    catalogNumber: fc.integer({ min: 1, max: 999_999 }),
    title: createTextArbitrary('title'),
    series: fc.option(createTextArbitrary('series')),
    manufacturer: fc.option(createTextArbitrary('manufacturer')),
    boxNumber: fc.option(createTextArbitrary('boxNumber')),
    notes: fc.option(createTextArbitrary('notes')),
    year: fc.option(fc.integer({ min: 1700, max: 2025 })),
    pieceCount: fc.option(fc.integer({ min: 1, max: 60_000 })),
    status: fc.constantFrom(...STATUSES),
    startedAt: optionalDate,
    completedAt: optionalDate,
    imageUrl: fc.option(fc.webUrl({ withQueryParameters: true })),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .filter(({ startedAt, completedAt }) => !startedAt || !completedAt || startedAt <= completedAt)
  .map((fields) => ({ ...NO_IMAGE, ...fields, imageSource: fields.imageUrl ? 'url' : 'none' }));

const collection = fc.uniqueArray(puzzle, {
  minLength: 1,
  comparator: (a, b) => a.id === b.id || a.catalogNumber === b.catalogNumber,
});

// Few distinct values, so that ids, numbers and titles collide often.
const CELLS_BY_HEADER = {
  id: ['', '7', createTestId(1), createTestId(5)],
  catalog_number: ['', '1', '2', '3', '999999', 'A'],
  pieces: ['', '500', '2x250', 'many'],
  status: ['', 'done', 'not started', 'lent'],
  started_at: ['', '2024-03-21', '2024-05-01'],
  completed_at: ['', '2024-04-01'],
  notes: ['', 'Gift'],
  image_url: ['', 'https://example.com/a.jpg', 'a.jpg'],
  updated_at: ['', '2020-01-01T00:00:00Z', '2030-01-01T00:00:00Z'],
};

const sheet = fc.subarray(Object.keys(CELLS_BY_HEADER)).chain((headers) => {
  const cells = headers.map((header) => fc.constantFrom(...CELLS_BY_HEADER[header]));
  return fc
    .array(fc.tuple(fc.constantFrom('Heron', 'Fox'), ...cells))
    .map((rows) => Papa.unparse([['title', ...headers], ['Owl'], ...rows]));
});

function resetCollection(puzzles) {
  return commitChange((currentPuzzles) => ({
    puzzles,
    deletedIds: currentPuzzles.map(({ id }) => id),
  }));
}

beforeEach(() => startTestApp());

test('export then import returns every field', async () => {
  await fc.assert(
    fc.asyncProperty(collection, async (puzzles) => {
      await resetCollection(puzzles);
      const expectedPuzzles = await readStoredPuzzles();
      const bytes = await exportBytes(exportCsv);
      await resetCollection([]);

      expect((await importFile(bytes)).puzzles).toEqual(expectedPuzzles);
    }),
  );
});

test.each([
  ['Merge', { mode: 'merge' }],
  ['Merge with spreadsheet edits', { mode: 'merge', applyOlderEdits: true }],
  ['Replace all', { mode: 'replace' }],
])('a second %s of the same file changes nothing', async (_, choices) => {
  await fc.assert(
    fc.asyncProperty(sheet, fc.boolean(), async (content, keepInvalidRows) => {
      await resetCollection(buildPuzzles([{ title: 'Heron', pieceCount: 500 }, { title: 'Fox' }]));
      const { puzzles } = await importFile(content, { ...choices, keepInvalidRows });

      const result = await importFile(content, { ...choices, keepInvalidRows });

      expect(result).toMatchObject({ newCount: 0, updateCount: 0, removedCount: 0, puzzles });
    }),
  );
});

test('any bytes are imported or refused with a named cause', async () => {
  const content = fc.oneof(
    fc.uint8Array(),
    csvText,
    csvText.map((text) => `title,year\n${text}`),
  );
  await fc.assert(
    fc.asyncProperty(content, async (bytes) => {
      const outcome = await importFile(bytes).then(
        () => 'imported',
        (error) => error.code,
      );

      expect(outcome).toMatch(/^import(ed|Empty|NotUtf8|Bad\w+|No[A-Z]\w+)$/);
    }),
    { numRuns: 500 },
  );
});

test.each(LANGUAGES)('every rejection and note is a complete sentence in %s', async (language) => {
  const translator = createTranslator({ language, locale: language });
  await fc.assert(
    fc.asyncProperty(sheet, fc.boolean(), async (content, keepInvalidRows) => {
      const { rejected, notes } = await previewFile(content, { keepInvalidRows });
      const messages = [
        ...rejected.map((rejection) => formatRejection(translator, rejection)),
        ...notes.map((note) => formatImportNote(translator, note)),
      ];

      expect(messages.join('\n')).not.toMatch(/undefined|\[missing|\[object|%\{/);
    }),
    { numRuns: 30 },
  );
});
