import { startTestApp } from '../../support/app';
import { importFile, listNotes, listRejections, previewFile } from '../../support/backup';

const NEXT_YEAR = new Date().getFullYear() + 1;

beforeEach(() => startTestApp());

function buildCsv(header, cell) {
  return `title,${header}\nHeron,"${cell}"`;
}

async function importCell(header, cell) {
  return (await importFile(buildCsv(header, cell))).puzzles[0];
}

describe('text', () => {
  test('text is trimmed, composed and kept on one line', async () => {
    expect((await importCell('series', ' Cafe\u0301\u0007\nLife ')).series).toBe('Café Life');
  });

  test('notes keep their line breaks', async () => {
    expect((await importCell('notes', 'Top\r\nshelf')).notes).toBe('Top\nshelf');
  });

  test.each(['-', '?', 'n/a', "'Twas Night"])('the text %s stays as it is', async (text) => {
    expect((await importCell('series', text)).series).toBe(text);
  });
});

describe('numbers', () => {
  test.each(['1,000', '1.000', '1 000', '1000.0', '1.00E+03', '1000 pcs', '1000 XL Teile'])(
    '%s is 1000 pieces',
    async (cell) => {
      expect(await importCell('pieces', cell)).toMatchObject({ pieceCount: 1000, notes: null });
    },
  );

  test.each([
    ['2x1000', 2000],
    ['500*4', 2000],
    ['3 × 49 Teile', 147],
  ])('a box of %s has %i pieces and a note', async (cell, pieceCount) => {
    expect(await importCell('Pieces', cell)).toMatchObject({
      pieceCount,
      notes: `Pieces: ${cell}`,
    });
  });

  test.each(['?', '-', 'N/A', 'unknown', 'Date unknown'])(
    '%s is an empty number or date',
    async (cell) => {
      const { puzzles } = await importFile(
        `title,pieces,year,started_at\nHeron,${cell},${cell},${cell}`,
      );

      expect(puzzles).toMatchObject([{ pieceCount: null, year: null, startedAt: null }]);
    },
  );

  test('a date in the year column gives its year without a question', async () => {
    expect((await importCell('year', '05-06-2019')).year).toBe(2019);
  });
});

describe('dates', () => {
  test.each([
    '2024-03-21',
    '2024/3/21',
    '21.03.2024',
    '21.3.24',
    '21/03/2024',
    '21-03-2024',
    '3/21/2024',
    '3/21/24 6:40 PM',
    '21 Mar 2024',
    '21-Mar-24',
    'March 21st, 2024',
    '21. März 2024',
    '21 mars 2024',
    '21 de marzo de 2024',
    'Thursday, March 21, 2024',
    'Donnerstag, 21. März 2024',
    'jeudi 21 mars 2024',
    '2024-03-21T23:30:00-08:00',
  ])('%s is 21 March 2024', async (cell) => {
    expect((await importCell('completed_at', cell)).completedAt).toBe('2024-03-21');
  });

  test.each([
    ['25/12/2023', '2024-06-05'],
    ['12/25/2023', '2024-05-06'],
    ['01.02.2023', '2024-06-05'],
  ])('%s elsewhere in the file makes 5/6/2024 mean %s', async (otherDate, expectedDate) => {
    const { puzzles } = await importFile(
      `title,started_at,completed_at\nHeron,,5/6/2024\nFox,${otherDate},`,
    );

    expect(puzzles[0].completedAt).toBe(expectedDate);
  });

  test.each([
    ['nothing settles it', ''],
    ['the file uses both orders', 'Fox,25/12/2023\nOwl,12/25/2023'],
  ])('the preview asks for the date order when %s', async (_, otherRows) => {
    const plan = await previewFile(`title,started_at\nHeron,5/6/2024\n${otherRows}`);

    expect(plan.blocker).toMatchObject({
      code: 'importDateOrder',
      values: { row: 1, value: '5/6/2024' },
    });
  });

  test('a date with equal day and month needs no question', async () => {
    expect((await importCell('started_at', '5/5/2024')).startedAt).toBe('2024-05-05');
  });

  test('the chosen date order is applied', async () => {
    const { puzzles } = await importFile(buildCsv('started_at', '5/6/2024'), {
      dateOrder: 'monthFirst',
    });

    expect(puzzles[0].startedAt).toBe('2024-05-06');
  });

  test('the date question stays visible once answered', async () => {
    const plan = await previewFile(buildCsv('started_at', '5/6/2024'), { dateOrder: 'dayFirst' });

    expect(plan.ambiguousDate).toEqual({
      row: 1,
      value: '5/6/2024',
      dayFirst: '2024-06-05',
      monthFirst: '2024-05-06',
    });
  });

  test.each([
    ['2024-03-21T10:02:00Z', '2024-03-21T10:02:00.000Z'],
    ['2024-03-21 10:02:00.123456+02:00', '2024-03-21T08:02:00.123Z'],
    ['3/21/2024 12:05 AM', new Date(2024, 2, 21, 0, 5).toISOString()],
    ['21/3/2024 6:40:00 p. m.', new Date(2024, 2, 21, 18, 40).toISOString()],
  ])('the timestamp %s is stored in UTC', async (cell, expectedTimestamp) => {
    expect((await importCell('created_at', cell)).createdAt).toBe(expectedTimestamp);
  });
});

describe('status', () => {
  test.each([
    ['status', 'Done', 'completed'],
    ['status', 'IN_PROGRESS', 'in_progress'],
    ['status', 'Nicht begonnen', 'not_started'],
    ['status', 'terminé', 'completed'],
    ['status', 'En curso', 'in_progress'],
    ['Estado', 'Montado', 'completed'],
    ['Completed', 'x', 'completed'],
    ['Done?', 'TRUE', 'completed'],
    ['Completed', 'no', 'not_started'],
    ['started_at', '2024-03-21', 'in_progress'],
    ['completed_at', '2024-03-21', 'completed'],
  ])('%s "%s" means %s', async (header, cell, expectedStatus) => {
    expect((await importCell(header, cell)).status).toBe(expectedStatus);
  });

  test('a started puzzle with "no" under Completed is in progress', async () => {
    const { puzzles } = await importFile('title,Completed,Start date\nHeron,no,2024-03-21');

    expect(puzzles[0].status).toBe('in_progress');
  });

  test('a remark after the status goes into the notes', async () => {
    expect(await importCell('Status', 'Done (1 piece missing)')).toMatchObject({
      status: 'completed',
      notes: 'Status: Done (1 piece missing)',
    });
  });

  test('no date is invented for a completed puzzle', async () => {
    expect(await importCell('status', 'completed')).toMatchObject({
      startedAt: null,
      completedAt: null,
    });
  });
});

describe('bad values', () => {
  test.each([
    ['year', '1500', `Year 1500 is outside 1700 to ${NEXT_YEAR}`],
    ['pieces', 'Gift set', '“Gift set” is not a piece count'],
    ['pieces', '500 or 750', '“500 or 750” is not a piece count'],
    ['pieces', '50x70 cm', '“50x70 cm” is not a piece count'],
    ['pieces', '27x20 Zoll', '“27x20 Zoll” is not a piece count'],
    ['pieces', '60001', 'Piece count 60001 is outside 1 to 60,000'],
    ['catalog_number', 'A7', '“A7” is not a catalog number'],
    ['started_at', '2023-02-29', 'Started on: “2023-02-29” is not a date'],
    ['started_at', '21.03.0224', 'Started on: “21.03.0224” is not a date'],
    ['completed_at', '30.12.1899', 'Completed on: “30.12.1899” is not a date'],
    ['created_at', '2024-03-21T25:00:00Z', 'Added: “2024-03-21T25:00:00Z” is not a date'],
    ['status', 'x', '“x” is not a status (Not started, In progress or Completed)'],
    ['image_url', 'a.jpg', "Image URL “a.jpg” doesn't start with http:// or https://"],
    ['series', 'a'.repeat(81), `Series: “${'a'.repeat(40)}…” is longer than 80 characters`],
  ])('%s "%s" is rejected with its reason', async (header, cell, expectedReason) => {
    expect(listRejections(await previewFile(buildCsv(header, cell)))).toEqual([
      `1: ${expectedReason}`,
    ]);
  });

  test('a completion before the start is rejected', async () => {
    const plan = await previewFile('title,started_at,completed_at\nHeron,2024-03-21,2024-03-01');

    expect(listRejections(plan)).toEqual([
      '1: The completion date (Mar 1, 2024) is before the start date (Mar 21, 2024)',
    ]);
  });

  test('the other rows are imported', async () => {
    const { puzzles } = await importFile('title,year\nHeron,1500\nFox,2020');

    expect(puzzles).toMatchObject([{ title: 'Fox' }]);
  });

  test('the switch imports the row with the bad value in its notes', async () => {
    const result = await importFile('title,Pieces,notes\nHeron,Gift set,Boxed', {
      keepInvalidRows: true,
    });

    expect(result.puzzles).toMatchObject([{ pieceCount: null, notes: 'Boxed\nPieces: Gift set' }]);
    expect(listNotes(result)).toEqual([
      '1: “Gift set” is not a piece count. The value goes into the notes',
    ]);
  });

  test.each([false, true])('the switch stays visible when it is %s', async (keepInvalidRows) => {
    const plan = await previewFile('title,year\nHeron,1500\n,1500', { keepInvalidRows });

    expect(plan.recoverableRowCount).toBe(1);
  });

  test.each([
    ['no title', ',2020,', 'required'],
    ['no room in its notes', `Heron,1500,${'a'.repeat(5000)}`, 'notesOverflow'],
  ])('the switch does not import a row with %s', async (_, line, code) => {
    const plan = await previewFile(`title,year,notes\n${line}`, { keepInvalidRows: true });

    expect(plan.rejected[0].errors.at(-1).code).toBe(code);
  });
});
