import { expect, LOCAL_TODAY, test } from './support/fixtures';
import { createCsvFile, PHOTO_SIZE } from './support/input-files';

const THREE_PUZZLES = [
  { title: 'Zebra', photoSize: PHOTO_SIZE },
  { title: 'apple', catalogNumber: 7 },
  { title: 'Mango', catalogNumber: 12 },
];
const DARK_TEXT_COLOR = 'rgb(241, 243, 247)';

async function exportCsv(app) {
  await app.openBackup('Export CSV');
  await app.pressButton('Export CSV');
  return app.receiveFile('Share');
}

test('1. Fresh install', async ({ app }) => {
  await app.open();

  await expect(app.getText('No puzzles yet')).toBeVisible();
  await expect(app.getControl('button', 'Add puzzle')).toBeVisible();
  await expect(app.getControl('button', 'Import CSV')).toBeVisible();
});

test('2. Empty collection, minimal add', async ({ app }) => {
  await app.open();

  await app.pressButton('Add puzzle');
  await app.fillFields({ Title: 'Harbour at Dusk', Pieces: '1000' });
  await app.savePuzzle();
  await app.pressButton('Back');

  await expect(app.getCard('Harbour at Dusk')).toHaveText(
    /#1.*Harbour at Dusk.*1,000.*Not started/,
  );
});

test('3. Blank title', async ({ app }) => {
  await app.open();

  await app.pressButton('Add puzzle');
  await app.pressButton('Save');

  await expect(app.getText('Enter a title')).toBeVisible();
  expect(await app.readPuzzles()).toEqual([]);
});

test('4. Completing a puzzle', async ({ app }) => {
  await app.open([{ title: 'Old Mill' }, { title: 'Alpine Lake' }]);

  await app.longPressCard('Old Mill');
  await app.selectOption('Completed');
  await app.selectFromMenu('Group', 'By status');

  await expect(app.getControl('button', 'Completed, 1')).toBeVisible();
  await app.expectCards(['Alpine Lake', 'Old Mill']);
  expect((await app.readPuzzles())[0]).toMatchObject({
    status: 'completed',
    startedAt: LOCAL_TODAY,
    completedAt: LOCAL_TODAY,
  });
});

test('5. Sorting by name', async ({ app }) => {
  await app.open(THREE_PUZZLES);

  await app.selectFromMenu('Sort', 'Name A–Z');

  await app.expectCards(['apple', 'Mango', 'Zebra']);
});

test('6. Photo permission denied', async ({ app }) => {
  await app.open();
  await app.setFaults({ isPermissionDenied: true });
  await app.pressButton('Add puzzle');
  await app.fillFields({ Title: 'Old Mill' });

  await app.pressButton('From gallery');

  await expect(app.getText("Jigshelf can't open your photos")).toBeVisible();
  await expect(app.getControl('button', 'Open settings')).toBeVisible();
  await expect(app.getField('Title')).toHaveValue('Old Mill');
});

test('7. URL image while offline', async ({ app, context, imageServer }) => {
  const imageUrl = `${imageServer.origin}/image`;
  await app.open();
  await app.pressButton('Add puzzle');
  await context.setOffline(true);

  await app.pressButton('From URL');
  await app.fillFields({ 'Image URL': imageUrl, Title: 'Old Mill' });
  await app.pressButton('Fetch');
  await expect(app.getText("Couldn't load image")).toBeVisible();
  await app.savePuzzle();

  await expect(app.getControl('button', 'Retry download')).toBeVisible();
  expect(await app.readPuzzles()).toMatchObject([
    { imageSource: 'url', imageUrl, imageFile: null },
  ]);
});

test('8. Export', async ({ app }) => {
  await app.open(THREE_PUZZLES);

  const file = await exportCsv(app);

  expect(file.name).toBe(`puzzles-${LOCAL_TODAY}.csv`);
  const titles = file.buffer
    .toString()
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(',')[2]);
  expect(titles).toEqual(['title', 'Zebra', 'apple', 'Mango']);
  await expect(app.getText('1 gallery photo not included')).toBeVisible();
  await expect(app.getText(/^3 rows · /)).toBeVisible();
});

test('9. Replace-mode import', async ({ app }) => {
  await app.open(THREE_PUZZLES);
  const expectedKeys = (await app.readPuzzles()).map(({ id, catalogNumber }) => ({
    id,
    catalogNumber,
  }));
  const file = await exportCsv(app);
  await app.restart();
  for (const { title } of THREE_PUZZLES) {
    await app.getCard(title).click();
    await app.pressButton('Delete');
    await app.pressButton('Delete');
  }
  await expect(app.getText('No puzzles yet')).toBeVisible();

  await app.previewImport(file);
  await app.selectReplaceAll();
  await app.confirmImport();

  expect(await app.readPuzzles()).toMatchObject(expectedKeys);
});

test('10. Import with a bad row', async ({ app }) => {
  await app.open();

  await app.previewImport(
    createCsvFile(['title,year', 'Old Mill,1500', 'Alpine Lake,2021', 'Venice,']),
  );
  await expect(app.getText('Row 1 · Old Mill')).toBeVisible();
  await expect(app.getText('Year 1500 is outside 1700 to 2028')).toBeVisible();
  await app.confirmImport();

  await app.expectCards(['Alpine Lake', 'Venice']);
});

test('11. Dark theme', async ({ app }) => {
  await app.open([{ title: 'Old Mill' }]);
  await app.openTab('Settings');

  await app.selectOption('Dark');

  await expect(app.getText('Language')).toHaveCSS('color', DARK_TEXT_COLOR);
  await app.openTab('Collection');
  await expect(app.getText('Old Mill')).toHaveCSS('color', DARK_TEXT_COLOR);
  await app.restart();
  await expect(app.getText('Old Mill')).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('12. Language', async ({ app }) => {
  await app.open([
    { title: 'Old Mill', pieceCount: 1000, status: 'in_progress', startedAt: '2024-02-01' },
  ]);
  await app.openTab('Settings');

  await app.selectFromMenu(/^Language, /, 'Deutsch');

  await app.openTab('Sammlung');
  await app.getCard('Old Mill').click();
  await expect(app.getText('Begonnen am 01.02.2024')).toBeVisible();
  await expect(app.getControl('group', 'Teile: 1.000')).toBeVisible();
});
