import { startTestApp } from '../../support/app';
import {
  importFile,
  listImageFiles,
  listNotes,
  previewFile,
  readImage,
  storeDownload,
  storePhoto,
  storePuzzles,
} from '../../support/backup';
import { createTestId, NOW } from '../../support/puzzles';

const FIRST_ID = createTestId(1);
const SECOND_ID = createTestId(2);
const OLDER = '2020-01-01T00:00:00.000Z';
const NEWER = '2030-01-01T00:00:00.000Z';
const IMAGE_URL = 'https://example.com/heron.jpg';

beforeEach(() => startTestApp());

function listNumberedTitles({ puzzles }) {
  return puzzles.map(({ catalogNumber, title }) => `${catalogNumber} ${title}`);
}

describe('Merge by id', () => {
  beforeEach(() =>
    storePuzzles([
      { title: 'Heron', series: 'Birds', status: 'in_progress', startedAt: '2024-03-21' },
    ]),
  );

  function importNewerCell(header, cell) {
    return importFile(`id,title,${header},updated_at\n${FIRST_ID},Heron,${cell},${NEWER}`);
  }

  test('a newer row updates the puzzle', async () => {
    expect(await importNewerCell('year', 2020)).toMatchObject({
      updateCount: 1,
      puzzles: [{ year: 2020, updatedAt: NEWER }],
    });
  });

  test('an empty cell clears the field', async () => {
    expect((await importNewerCell('series', '')).puzzles[0].series).toBeNull();
  });

  test('a missing column leaves the field alone', async () => {
    expect((await importNewerCell('year', 2020)).puzzles).toMatchObject([
      { catalogNumber: 1, series: 'Birds', status: 'in_progress' },
    ]);
  });

  test('a new completion date completes the puzzle', async () => {
    expect((await importNewerCell('completed_at', '2024-04-01')).puzzles[0].status).toBe(
      'completed',
    );
  });

  test('a completion date before the stored start date is rejected', async () => {
    const plan = await previewFile(
      `id,title,completed_at,updated_at\n${FIRST_ID},Heron,2024-01-01,${NEWER}`,
    );

    expect(plan.rejected).toMatchObject([{ errors: [{ code: 'completedBeforeStarted' }] }]);
  });

  describe('a row edited in a spreadsheet', () => {
    const content = `id,title,updated_at\n${FIRST_ID},Grey Heron,${NOW.toISOString()}`;

    test('is counted but not applied', async () => {
      expect(await importFile(content)).toMatchObject({
        olderEditCount: 1,
        unchangedCount: 1,
        puzzles: [{ title: 'Heron' }],
      });
    });

    test('is applied by the switch', async () => {
      expect(await importFile(content, { applyOlderEdits: true })).toMatchObject({
        olderEditCount: 1,
        updateCount: 1,
        puzzles: [{ title: 'Grey Heron' }],
      });
    });

    test('counts as a new edit once applied', async () => {
      const { puzzles } = await importFile(content, { applyOlderEdits: true });

      expect(Date.parse(puzzles[0].updatedAt)).toBeGreaterThan(NOW.getTime());
    });
  });

  test('a second row with the same id becomes a new puzzle', async () => {
    const result = await importFile(`id,title\n${FIRST_ID},Heron\n${FIRST_ID},Fox`);

    expect(listNumberedTitles(result)).toEqual(['1 Heron', '2 Fox']);
    expect(result.notes).toMatchObject([{ row: 2, code: 'repeatedId' }]);
  });
});

describe('Merge without ids', () => {
  test("another program's ids do not match puzzles", async () => {
    await importFile('id,title\n1,Heron');

    expect(listNumberedTitles(await importFile('id,title\n1,Fox'))).toEqual(['1 Heron', '2 Fox']);
  });

  test('a second equal row comes in as a second copy', async () => {
    await storePuzzles([{ title: 'Heron', pieceCount: 500, series: 'Birds' }]);

    expect(await importFile('title,pieces\nHeron,500\nHeron,500')).toMatchObject({
      unchangedCount: 1,
      newCount: 1,
    });
  });

  test('the same title in another size is a new puzzle', async () => {
    await storePuzzles([{ title: 'Heron', pieceCount: 500 }]);

    expect((await importFile('title,pieces\nHeron,1000')).newCount).toBe(1);
  });

  test('copies find their own rows in a re-sorted sheet', async () => {
    await importFile('title,notes\nHeron,Sealed\nHeron,Worn');

    expect(await previewFile('title,notes\nHeron,Worn\nHeron,Sealed')).toMatchObject({
      unchangedCount: 2,
      olderEditCount: 0,
    });
  });

  test('text added to the notes follows the stored notes', async () => {
    await storePuzzles([{ title: 'Heron', pieceCount: 1000, notes: 'Gift' }]);

    const { puzzles } = await importFile('title,Pieces\nHeron,2x500', { applyOlderEdits: true });

    expect(puzzles).toMatchObject([{ notes: 'Gift\nPieces: 2x500' }]);
  });
});

describe('catalog numbers', () => {
  test('free numbers are kept before a clash gets the next one', async () => {
    await storePuzzles([{ title: 'Heron' }]);

    const result = await importFile('catalog_number,title\n1,Fox\n2,Owl\n,Elk');

    expect(listNumberedTitles(result)).toEqual(['1 Heron', '2 Owl', '3 Fox', '4 Elk']);
    expect(listNotes(result)).toEqual([
      '1: Number 1 is already used, so this puzzle gets number 3',
    ]);
  });

  test('two updated puzzles can swap numbers', async () => {
    await storePuzzles([{}, {}]);

    const result = await importFile(
      `id,catalog_number,title,updated_at\n${FIRST_ID},2,Heron,${NEWER}\n${SECOND_ID},1,Fox,${NEWER}`,
    );

    expect(listNumberedTitles(result)).toEqual(['1 Fox', '2 Heron']);
  });

  test('a new row cannot take the number of an updated puzzle', async () => {
    await storePuzzles([{}]);

    const result = await importFile(
      `id,catalog_number,title,updated_at\n,1,Fox,\n${FIRST_ID},1,Heron,${NEWER}`,
    );

    expect(listNumberedTitles(result)).toEqual(['1 Heron', '2 Fox']);
  });

  test('a puzzle is not renumbered again by the same sheet', async () => {
    const content = 'catalog_number,title\n1,Heron\n1,Fox\n,Owl';
    await importFile(content);

    const result = await importFile(content, { applyOlderEdits: true });

    expect(listNumberedTitles(result)).toEqual(['1 Heron', '2 Fox', '3 Owl']);
  });

  test('after 999,999 comes the lowest free number', async () => {
    const result = await importFile('catalog_number,title\n999999,Heron\n1,Fox\n1,Owl');

    expect(listNumberedTitles(result)).toEqual(['1 Fox', '2 Owl', '999999 Heron']);
  });
});

describe.each(['merge', 'replace'])('pictures in %s mode', (mode) => {
  function importImageUrl(imageUrl) {
    return importFile(`id,title,image_url,updated_at\n${FIRST_ID},Heron,${imageUrl},${NEWER}`, {
      mode,
    });
  }

  test.each(['', IMAGE_URL])('an own photo survives the image URL "%s"', async (imageUrl) => {
    await storePuzzles([await storePhoto('photo')]);

    const { puzzles } = await importImageUrl(imageUrl);

    expect(String(readImage(puzzles[0]))).toBe('photo');
  });

  test('a download is kept while its address is unchanged', async () => {
    const image = await storeDownload('download', IMAGE_URL);
    await storePuzzles([image]);

    expect(await importImageUrl(IMAGE_URL)).toMatchObject({ downloadCount: 0, puzzles: [image] });
  });

  test('a new address replaces the downloaded file with a pending download', async () => {
    await storePuzzles([await storeDownload('download', 'https://example.com/old.jpg')]);

    expect(await importImageUrl(IMAGE_URL)).toMatchObject({
      downloadCount: 1,
      puzzles: [{ imageUrl: IMAGE_URL, imageFile: null }],
    });
    expect(listImageFiles()).toEqual([]);
  });
});

describe('Replace all', () => {
  const REPLACE = { mode: 'replace' };

  beforeEach(async () =>
    storePuzzles([{ title: 'Heron', ...(await storePhoto('photo')) }, { title: 'Fox' }]),
  );

  test('the preview counts the puzzles and photos that will go', async () => {
    expect(await previewFile('title\nOwl', REPLACE)).toMatchObject({
      removedCount: 2,
      removedPhotoCount: 1,
    });
  });

  test('puzzles that the file lacks are deleted with their photos', async () => {
    expect(listNumberedTitles(await importFile('title\nOwl', REPLACE))).toEqual(['1 Owl']);
    expect(listImageFiles()).toEqual([]);
  });

  test('an older row wins', async () => {
    const { puzzles } = await importFile(`id,title,updated_at\n${SECOND_ID},Cub,${OLDER}`, REPLACE);

    expect(puzzles).toMatchObject([{ id: SECOND_ID, title: 'Cub', updatedAt: OLDER }]);
  });

  test.each([
    ['id', `${FIRST_ID},Egret,20`],
    ['title', ',heron,20'],
  ])('a rejected row keeps the puzzle that has its %s', async (_, line) => {
    const result = await importFile(`id,title,year\n${line}\n,Owl,2020`, REPLACE);

    expect(listNumberedTitles(result)).toEqual(['1 Heron', '2 Owl']);
  });

  test.each([
    ['title,year\n', 'importNoRows'],
    ['title,year\nOwl,20', 'importNoValidRows'],
  ])('the file %j is refused', async (content, code) => {
    await expect(importFile(content, REPLACE)).rejects.toMatchObject({ code });
  });
});

test.each([
  ['in its title', 'title,pieces', 'Bryce Canyon, Utah,500'],
  ['before its title', 'series,title', 'Parks, West,"Bryce Canyon, Utah"'],
])('Replace all keeps a puzzle whose row has an unquoted comma %s', async (_, header, line) => {
  await storePuzzles([{ title: 'Bryce Canyon, Utah' }]);

  const { puzzles } = await importFile(`${header}\n${line}\nHeron,500`, { mode: 'replace' });

  expect(puzzles[0]).toMatchObject({ id: createTestId(1), title: 'Bryce Canyon, Utah' });
});
