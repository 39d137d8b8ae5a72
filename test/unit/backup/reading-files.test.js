import fs from 'node:fs';
import '../../support/zip-entry';
import { ADD_TO_NOTES, setColumnTarget } from '../../../backup/match-columns';
import { openImportFile, pickImportFile } from '../../../global/backup-import';
import { getServices } from '../../../global/services';
import { startTestApp } from '../../support/app';
import {
  createDocument,
  importFile,
  listCacheFiles,
  listRejections,
  previewFile,
  withSource,
} from '../../support/backup';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;

beforeEach(() => startTestApp());

function getColumnTargets(content) {
  return withSource(content, (source) => source.defaultChoices.columnTargets);
}

describe('layout', () => {
  test.each([
    ['commas', 'title,pieces,notes\n"Fox, Red",500,\nHeron,1000,Gift\n'],
    ['a byte order mark', '\ufefftitle,pieces,notes\n"Fox, Red",500,\nHeron,1000,Gift'],
    ['semicolons', 'title;pieces;notes\nFox, Red;500;\nHeron;1000;Gift\n'],
    ['tabs', 'title\tpieces\tnotes\nFox, Red\t500\t\nHeron\t1000\tGift\n'],
    ['a sep= line', 'sep=;\r\ntitle;pieces;notes\r\nFox, Red;500;\r\nHeron;1000;Gift\r\n'],
    ['mixed line endings', 'title,pieces,notes\r"Fox, Red",500,\r\nHeron,1000,Gift\n'],
    ['spaces around values', 'pieces , title, notes\n500,  "Fox, Red" , \n 1000, Heron , "Gift" '],
    ['a short row', 'title,pieces,notes\n"Fox, Red",500\nHeron,1000,Gift\n'],
    [
      'empty rows and columns',
      ',,,\n,title,pieces,notes\n,"Fox, Red",500,,,\n,,,\n,Heron,1000,Gift',
    ],
    [
      'lines above the header',
      'Puzzle\nName:;Attic, top\ntitle;pieces;notes\nFox, Red;500\nHeron;1000;Gift',
    ],
  ])('a file with %s gives the same puzzles', async (_, content) => {
    const { puzzles } = await importFile(content);

    expect(puzzles).toMatchObject([
      { title: 'Fox, Red', pieceCount: 500, notes: null },
      { title: 'Heron', pieceCount: 1000, notes: 'Gift' },
    ]);
  });

  test('the lines above the header are counted', async () => {
    const source = await openImportFile(createDocument('My shelf\n\nSpring\ntitle,year\nHeron,'));

    expect(source.skippedLineCount).toBe(2);
  });

  test('a list of titles keeps its commas and semicolons', async () => {
    const { puzzles } = await importFile('Title\nOak; Ash; Elm\nFox, Red\n');

    expect(puzzles).toMatchObject([{ title: 'Oak; Ash; Elm' }, { title: 'Fox, Red' }]);
  });

  test('an empty row keeps its row number', async () => {
    const plan = await previewFile('title,year\nHeron,2020\n\n,2021\n');

    expect(plan).toMatchObject({ totalRows: 2, rejected: [{ row: 3 }] });
  });

  test.each([
    ['has more cells than the header', 'Fox,1,000', 'extraCells'],
    ['repeats the header', 'title,pieces', 'repeatedHeader'],
    ['sums up the list', 'Total,500', 'totalRow'],
  ])('a row that %s is rejected', async (_, line, code) => {
    const plan = await previewFile(`title,pieces\nHeron,500\n${line}`, { keepInvalidRows: true });

    expect(plan.rejected).toMatchObject([{ row: 2, errors: [{ code }] }]);
  });

  test('an unquoted 1,000 is never read as 1 piece', async () => {
    expect(listRejections(await previewFile('title,pieces,notes\nFox,1,000'))).toEqual([
      '1: The piece count is split over two cells; write it without the comma',
    ]);
  });

  test.each(['-----,-----', '```'])('the divider line %s is skipped', async (line) => {
    expect(await previewFile(`title,pieces\nHeron,500\n${line}`)).toMatchObject({
      totalRows: 1,
      newCount: 1,
    });
  });

  test('a puzzle named Total is imported', async () => {
    expect(listRejections(await previewFile('title,brand\nTotal,Maple Row'))).toEqual([]);
  });
});

describe('columns', () => {
  test.each([
    [
      'PUZZLE_NAME,brand_name,Number of elements,Release date',
      ['title', 'manufacturer', 'pieceCount', 'year'],
    ],
    [
      'Titel,Teile (ca.),Hersteller,Fertig am',
      ['title', 'pieceCount', 'manufacturer', 'completedAt'],
    ],
    ['Titre,Annee,Marque,N° de boîte', ['title', 'year', 'manufacturer', 'boxNumber']],
    ['Título,Marca,N.º de catálogo,Estado', ['title', 'manufacturer', 'catalogNumber', 'status']],
    [
      '#,Name,Start date,Comment,Picture URL',
      ['catalogNumber', 'title', 'startedAt', 'notes', 'imageUrl'],
    ],
  ])('the header %s is understood', async (header, expectedTargets) => {
    expect(await getColumnTargets(header)).toEqual(expectedTargets);
  });

  test("the export's column name wins over a synonym", async () => {
    expect(await getColumnTargets('Name,Title')).toEqual([null, 'title']);
  });

  test.each([
    ['Created', 'Printed in Poland', null],
    ['Created', '2024-05-01', 'createdAt'],
    ['Completed', 'x', 'status'],
    ['Completed', '2024-05-01', 'completedAt'],
    ['Photo', 'IMG_12.jpg', null],
    ['Photo', 'https://example.com/a.jpg', 'imageUrl'],
  ])('a column "%s" that holds "%s" is read as %s', async (header, value, expectedTarget) => {
    expect(await getColumnTargets(`title,${header}\nHeron,${value}`)).toEqual([
      'title',
      expectedTarget,
    ]);
  });

  test.each([
    ['Title,Year (bought),Year', ['title', null, 'year']],
    ['Title,Pieces (missing),Piece count', ['title', null, 'pieceCount']],
  ])('in %s, the name without a remark wins', async (header, expectedTargets) => {
    expect(await getColumnTargets(header)).toEqual(expectedTargets);
  });

  test.each([
    ['Puzzle;Nombre;Marque\nHéron;500;Loriot', ['title', null, 'manufacturer']],
    ['Puzzle #,Description,Pieces\n1,Heron,500', [null, null, 'pieceCount']],
  ])('a column of numbers is not the title in %j', async (content, expectedTargets) => {
    expect(await getColumnTargets(content)).toEqual(expectedTargets);
  });

  test('the Spanish "Nombre" is the title', async () => {
    expect(await getColumnTargets('Nombre;Piezas\nGarza;500')).toEqual(['title', 'pieceCount']);
  });

  test('dashes do not decide what a column holds', async () => {
    const content = 'title,Completed\nHeron,-\nFox,-\nOwl,2024-05-01';

    expect(await getColumnTargets(content)).toEqual(['title', 'completedAt']);
  });

  test('each column is listed with its first value', async () => {
    const source = await openImportFile(createDocument('title,Shelf,Price\nHeron,,\nFox,Top,'));

    expect(source.columns).toEqual([
      { header: 'title', sample: 'Heron' },
      { header: 'Shelf', sample: 'Top' },
      { header: 'Price', sample: null },
    ]);
  });

  test('other columns can be added to the notes', async () => {
    const { puzzles } = await importFile('title,Shelf,Price,notes\nHeron,Top,,Gift', {
      columnTargets: ['title', ADD_TO_NOTES, ADD_TO_NOTES, 'notes'],
    });

    expect(puzzles[0].notes).toBe('Gift\nShelf: Top');
  });

  test('a file without a title column cannot be confirmed', async () => {
    await expect(importFile('Naam;Stukjes\nReiger;500')).rejects.toMatchObject({
      code: 'importNoTitleColumn',
    });
  });

  test('the collector can choose the title column', async () => {
    const { puzzles } = await importFile('Naam;Stukjes\nReiger, grijs;500', {
      columnTargets: ['title', 'pieceCount'],
    });

    expect(puzzles).toMatchObject([{ title: 'Reiger, grijs', pieceCount: 500 }]);
  });

  test('choosing a field for a column takes it from the column that had it', () => {
    expect(setColumnTarget(['title', null, 'year'], 1, 'title')).toEqual([null, 'title', 'year']);
  });

  test('several columns can be chosen for the notes', () => {
    expect(setColumnTarget([ADD_TO_NOTES, null], 1, ADD_TO_NOTES)).toEqual([
      ADD_TO_NOTES,
      ADD_TO_NOTES,
    ]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'importEmpty'],
    ['a file of empty cells', '\ufeff;;\r\n;;\r\n', 'importEmpty'],
    ['a Windows-1252 file', Buffer.from('title\nCafé', 'latin1'), 'importNotUtf8'],
    ['a UTF-16 file', Buffer.from('\ufefftitle\nHeron', 'utf16le'), 'importNotUtf8'],
    ['an unmarked UTF-16 file', Buffer.from('title\nHeron', 'utf16le'), 'importNotUtf8'],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'importWorkbook'],
    ['a JPEG picture', Buffer.from('ffd8ffe00010', 'hex'), 'importImage'],
    ['a HEIC picture', '\0\0\0\x18ftypheic', 'importImage'],
    ['a PDF', '%PDF-1.7', 'importPdf'],
    ['a file without a header', 'Heron,500,Completed\nFox,1000,No', 'importNoHeader'],
    ['an open quote in the header', 'title,"year\nHeron,2020', 'importBadHeaderQuote'],
    ['a file of 501 columns', `title${',x'.repeat(500)}`, 'importTooManyColumns'],
    ['a file of 250,001 rows', `title\n${'a\n'.repeat(250_001)}`, 'importTooManyRows'],
  ])('%s is refused and its copy is deleted', async (_, content, code) => {
    await expect(openImportFile(createDocument(content))).rejects.toMatchObject({ code });

    expect(listCacheFiles()).toEqual([]);
  });

  test.each(['"Fox,500', '"Red" Fox,500'])('the refusal of %s names the row', async (line) => {
    await expect(previewFile(`Shelf\ntitle,pieces\nHeron,1\n${line}\nOwl,2`)).rejects.toMatchObject(
      {
        code: 'importBadQuote',
        values: { row: 2 },
      },
    );
  });

  test('250,000 rows followed by empty rows are accepted', async () => {
    const content = `series,year\n${'a,\n'.repeat(250_000)}${',\n'.repeat(1000)}`;

    expect(await previewFile(content)).toMatchObject({ totalRows: 250_000 });
  });

  test.each([
    ['before it is read', 'readBytes', { size: null }],
    [
      'before it is copied from its provider',
      'copyFile',
      { size: TWENTY_MEGABYTES + 1, isCacheCopy: false },
    ],
  ])('a file over 20 MB is refused %s', async (_, method, documentFields) => {
    const document = { ...createDocument('title\n'), ...documentFields };
    fs.truncateSync(document.uri, TWENTY_MEGABYTES + 1);
    const fileOperation = jest.spyOn(getServices().device.files, method);

    await expect(openImportFile(document)).rejects.toMatchObject({ code: 'importTooLarge' });

    expect(fileOperation).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  test('closing the picker opens nothing', async () => {
    getServices().device.pickDocument = async () => null;

    expect(await pickImportFile()).toBeNull();
  });

  test('a file that belongs to another app stays where it is', async () => {
    const document = { ...createDocument('title\nHeron'), isCacheCopy: false };
    getServices().device.pickDocument = async () => document;

    expect(await pickImportFile()).toMatchObject({ fileName: 'list.csv', kind: 'csv' });

    expect(listCacheFiles()).toEqual([document.uri.split('/').at(-1)]);
  });

  test('a file that its provider cannot deliver is reported', async () => {
    const document = { ...createDocument('title'), isCacheCopy: false };
    fs.rmSync(document.uri);

    await expect(openImportFile(document)).rejects.toMatchObject({ code: 'importUnreadable' });
  });
});
