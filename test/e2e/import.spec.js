import { expect, test } from './support/fixtures';
import { createCsvFile, PHOTO_SIZE } from './support/input-files';

test.beforeEach(({ app }) =>
  app.open([{ title: 'Old Mill', pieceCount: 500, photoSize: PHOTO_SIZE }]),
);

function createUrlList(imageServer, path, count) {
  const rows = Array.from(
    { length: count },
    (_, index) => `Download ${index},${imageServer.origin}${path}?${index}`,
  );
  return createCsvFile(['title,image_url', ...rows]);
}

test('Replace all says what it removes and needs the typed word', async ({ app }) => {
  await app.previewImport(createCsvFile(['title', 'Venice']));
  await app.selectOption('Replace all');
  await app.fillFields({ 'Type REPLACE to confirm': 'yes' });

  await expect(
    app.getText(
      "1 puzzle that isn't in the file will be removed. 1 of your own photos will be deleted.",
    ),
  ).toBeVisible();
  await expect(app.getControl('button', 'Confirm')).toBeDisabled();
});

test('a file without a known title column asks for one', async ({ app }) => {
  await app.previewImport(createCsvFile(['caption_en,pieces', 'Venice,2000']));
  await app.selectFromMenu('Choose the title column', 'caption_en, Venice');
  await app.confirmImport();
  await app.expectCards(['Old Mill', 'Venice']);
});

test('an unknown column can be added to the notes', async ({ app }) => {
  await app.previewImport(createCsvFile(['title,Paid', 'Venice,12 EUR']));
  await app.pressButton('1 of 2 columns matched, Not imported: Paid');
  await app.selectFromMenu("Paid, Don't import", 'Add to notes');
  await app.pressButton('Done');
  await app.confirmImport();
  expect((await app.readPuzzles())[1].notes).toBe('Paid: 12 EUR');
});

test('an ambiguous date has to be settled before Confirm', async ({ app }) => {
  await app.previewImport(createCsvFile(['title,completed_at', 'Venice,3/4/2024']));
  await expect(app.getControl('button', 'Confirm')).toBeDisabled();
  await app.selectOption('Day first, April 3');
  await app.confirmImport();
  expect((await app.readPuzzles())[1].completedAt).toBe('2024-04-03');
});

test('a switch imports a row with a bad value', async ({ app }) => {
  await app.previewImport(createCsvFile(['title,pieces', 'Farm Set,Combo box']));
  await app.getControl('switch', /^Import 1 row with a bad value anyway/).click();
  await app.confirmImport();
  expect((await app.readPuzzles())[1]).toMatchObject({
    pieceCount: null,
    notes: expect.stringContaining('Combo box'),
  });
});

test('a switch applies a row that was edited in a spreadsheet', async ({ app }) => {
  await app.previewImport(createCsvFile(['title,pieces,notes', 'Old Mill,500,Edited']));
  await app.getControl('switch', /^Apply 1 changed row/).click();
  await expect(app.getControl('group', 'Updates: 1')).toBeVisible();
  await app.confirmImport();
  expect(await app.readPuzzles()).toMatchObject([{ notes: 'Edited', imageSource: 'gallery' }]);
});

test('a file over 20 MB is too large', async ({ app }) => {
  await app.previewImport(createCsvFile(['title', 'x'.repeat(20 * 1024 * 1024)]));
  await expect(app.getText(/^File too large/)).toBeVisible();
});

test('a full disk fails the import and changes nothing', async ({ app }) => {
  const puzzlesBefore = await app.readPuzzles();
  await app.accessStorage('executeSql', 'PRAGMA max_page_count = 80');
  await app.previewImport(createCsvFile(['title', ...Array(5000).fill('Venice')]));
  await app.selectReplaceAll();
  await app.pressButton('Confirm');

  await expect(app.getText('Import failed, nothing changed')).toBeVisible();
  expect(await app.readPuzzles()).toEqual(puzzlesBefore);
  expect(await app.accessStorage('listImages')).toEqual([puzzlesBefore[0].imageFile]);
});

test('50,000 rejected rows scroll to the last', async ({ app }) => {
  await app.previewImport(createCsvFile(['title,year', ...Array(50_000).fill('Venice,1500')]));
  await app.pressButton('Show all 50,000');
  await app.getText('Row 5 · Venice').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 10_000_000);
    await expect(app.getText('Row 50,000 · Venice')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('each picture downloads once after the import', async ({ app, imageServer }) => {
  await app.previewImport(createUrlList(imageServer, '/image', 4));
  await expect(app.getText('4 pictures will download afterwards')).toBeVisible();
  await app.confirmImport();
  await expect(app.getCards().locator('img')).toHaveCount(5);
  expect(imageServer.requestCount).toBe(4);
});

test('Collection shows the downloads and can stop them', async ({ app, imageServer }) => {
  await app.previewImport(createUrlList(imageServer, '/held', 9));
  await app.confirmImport();
  const progress = app.getControl('progressbar', /^Downloading pictures/);
  await expect(progress).toHaveAccessibleName('Downloading pictures: 0 of 9');

  await app.pressButton('Stop');

  await expect(progress).toBeHidden();
});

test('Backup offers the pictures that are still missing after a restart', async ({
  app,
  imageServer,
}) => {
  imageServer.isAvailable = false;
  await app.previewImport(createUrlList(imageServer, '/image', 2));
  await app.pressButton('Confirm');
  await expect(app.getText("2 pictures couldn't be downloaded")).toBeVisible();
  await app.restart();
  imageServer.isAvailable = true;

  await app.openBackup('Import CSV');
  await app.pressButton('Download missing pictures');

  await expect
    .poll(async () => (await app.readPuzzles()).filter((puzzle) => puzzle.imageFile))
    .toHaveLength(3);
});
