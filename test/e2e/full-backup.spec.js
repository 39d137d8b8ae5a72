import { expect, LOCAL_TODAY, test } from './support/fixtures';
import { createCsvFile, PHOTO_SIZE } from './support/input-files';

const PUZZLES = [
  {
    title: '=Étagère, "blue"',
    series: 'Rooms',
    year: 2019,
    pieceCount: 1000,
    manufacturer: 'Fernhill',
    boxNumber: '007',
    notes: '-3 pieces\nSecond line',
    status: 'completed',
    startedAt: '2024-02-01',
    completedAt: '2024-02-20',
    photoSize: PHOTO_SIZE,
  },
  { title: 'Old Mill', catalogNumber: 40, photoSize: PHOTO_SIZE },
  { title: 'Venice', catalogNumber: 41 },
];

async function readCollection(app) {
  const puzzles = await app.readPuzzles();
  return Promise.all(
    puzzles.map(async ({ imageFile, ...fields }) => ({
      ...fields,
      imageBytes: imageFile && (await app.accessStorage('readImageBytes', imageFile)),
    })),
  );
}

async function createBackup(app, buttonName = 'Save to folder') {
  await app.openBackup('Full backup');
  await app.pressButton('Create backup');
  return app.receiveFile(buttonName);
}

test.beforeEach(({ app }) => app.open(PUZZLES));

test('a backup restores every field and picture in a fresh profile, offline', async ({
  app,
  browser,
  createDriver,
}) => {
  const backup = await createBackup(app);
  expect(backup.name).toBe(`jigshelf-${LOCAL_TODAY}.zip`);
  const newContext = await browser.newContext();
  const newPhone = await createDriver(newContext);
  await newPhone.open();
  await newContext.setOffline(true);

  await newPhone.previewImport(backup);
  await newPhone.confirmImport();

  expect(await readCollection(newPhone)).toEqual(await readCollection(app));
  await newContext.close();
});

test('Replace all also restores the settings', async ({ app }) => {
  await app.pressButton('Show as grid');
  const backup = await createBackup(app);
  await app.restart();
  await app.pressButton('Show as list');

  await app.previewImport(backup);
  await app.selectReplaceAll();
  await app.confirmImport();

  await expect(app.getControl('button', 'Show as list')).toBeVisible();
});

for (const [buttonName, verb] of [
  ['Save to folder', 'saved'],
  ['Share', 'shared'],
]) {
  test(`after ${buttonName}, Settings says that the backup was ${verb}`, async ({ app }) => {
    await createBackup(app, buttonName);
    await app.pressButton('Back');
    await expect(app.getText(`With pictures · last ${verb} Jan 7, 2027`)).toBeVisible();
  });
}

test.describe('closing the browser changes nothing', () => {
  const INTERRUPTIONS = {
    // Enough rows that SQLite has spilled uncommitted pages into the database file.
    'in mid-import': {
      writesBeforeHang: 30,
      createFile: () =>
        createCsvFile(['title,notes', ...Array(35_000).fill(`Venice,${'x'.repeat(500)}`)]),
    },
    'in mid-restore, between two pictures': { writesBeforeHang: 1, createFile: createBackup },
    'in mid-restore, inside the transaction': { writesBeforeHang: 4, createFile: createBackup },
  };

  for (const [name, { writesBeforeHang, createFile }] of Object.entries(INTERRUPTIONS)) {
    test(name, async ({ app, playwright, launchOptions, createDriver }, testInfo) => {
      const launchBrowser = () =>
        playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
      const phone = await createDriver(await launchBrowser());
      await phone.open([{ title: 'Alpine Lake', catalogNumber: 99, photoSize: PHOTO_SIZE }]);
      const collectionBefore = await readCollection(phone);
      await phone.previewImport(await createFile(app));
      await phone.selectReplaceAll();
      await phone.setFaults({ writesBeforeHang });
      await phone.pressButton('Confirm');
      await phone.page.waitForFunction(() => window.faults.isHanging);

      await phone.page.context().close();

      const restartedPhone = await createDriver(await launchBrowser());
      await restartedPhone.open();
      expect(await readCollection(restartedPhone)).toEqual(collectionBefore);
      await expect.poll(() => restartedPhone.accessStorage('listImages')).toHaveLength(1);
      await restartedPhone.page.context().close();
    });
  }
});
