import '../../support/zip-entry';
import * as fields from '../../../catalog/fields';
import { confirmImport } from '../../../global/backup-import';
import { getPuzzles } from '../../../global/collection';
import { getServices } from '../../../global/services';
import { startTestApp } from '../../support/app';
import {
  importFile,
  previewSource,
  readImage,
  readStoredPuzzles,
  storePhoto,
  storePuzzles,
  withSource,
} from '../../support/backup';

const LARGE_CSV = `title,notes\n${`Heron,${'a'.repeat(200)}\n`.repeat(3000)}`;

beforeEach(() => startTestApp());
afterEach(() => jest.restoreAllMocks());

function confirmLargeCsv(options) {
  return withSource(LARGE_CSV, async (source) =>
    confirmImport(source, await previewSource(source, { mode: 'replace' }), options),
  );
}

test('a database that fills up in mid-import changes nothing', async () => {
  await storePuzzles([await storePhoto('photo')]);
  const puzzlesBefore = await readStoredPuzzles();
  await getServices().database.runExclusive((connection) =>
    connection.execAsync('PRAGMA max_page_count = 160'),
  );
  const onProgress = jest.fn();

  await expect(confirmLargeCsv({ onProgress })).rejects.toMatchObject({ code: 'importFailed' });

  expect(onProgress).toHaveBeenCalledWith(1 / 3);
  expect(await readStoredPuzzles()).toEqual(puzzlesBefore);
  expect(getPuzzles()).toEqual(puzzlesBefore);
  expect(String(readImage(puzzlesBefore[0]))).toBe('photo');
});

test('Cancel while rows are written changes nothing', async () => {
  const controller = new AbortController();

  await expect(
    confirmLargeCsv({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ code: 'canceled' });

  expect(await readStoredPuzzles()).toEqual([]);
});

test('a preview is refused once the collection has changed', async () => {
  await storePuzzles([{ title: 'Heron' }]);

  await withSource('title\nFox', async (source) => {
    const plan = await previewSource(source, { mode: 'replace' });
    await storePuzzles([{ title: 'Grey Heron' }]);

    await expect(confirmImport(source, plan)).rejects.toMatchObject({ code: 'importStale' });
  });
});

test('the stored puzzles are the ones that the preview showed', async () => {
  const { samplePuzzles, puzzles } = await importFile('title\nHeron\nFox');

  expect(puzzles).toHaveLength(2);
  expect(samplePuzzles).toEqual(puzzles);
});

test('a slow preview reports rising progress up to 1', async () => {
  const fractions = [];
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 25));

  await withSource(LARGE_CSV, (source) =>
    previewSource(source, {}, { onProgress: (fraction) => fractions.push(fraction) }),
  );

  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('changing the mode does not validate the rows again', async () => {
  const parseField = jest.spyOn(fields, 'parseField');

  await withSource('title\nHeron', async (source) => {
    await previewSource(source, { mode: 'merge' });
    await previewSource(source, { mode: 'replace' });
  });

  expect(parseField).toHaveBeenCalledTimes(1);
});

test('changing a column updates the preview', async () => {
  const plan = await withSource('title,Dutch\nHeron,Reiger', async (source) => {
    await previewSource(source);
    return previewSource(source, { columnTargets: [null, 'title'] });
  });

  expect(plan.samplePuzzles).toMatchObject([{ title: 'Reiger' }]);
});
