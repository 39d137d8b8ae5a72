import { expect, test } from './support/fixtures';

test('a database that will not open says so, and Retry finds the collection whole', async ({
  app,
}) => {
  await app.open([{ title: 'Old Mill' }]);
  await app.page.addInitScript(() => {
    window.faults = { isDatabaseLocked: true };
  });
  await app.page.reload();
  await expect(app.getText("Couldn't open your collection")).toBeVisible();

  await app.setFaults({ isDatabaseLocked: false });
  await app.pressButton('Retry');

  await app.expectCards(['Old Mill']);
});

test('a database from a newer version asks for an update', async ({ app }) => {
  await app.open();
  await app.accessStorage('executeSql', 'PRAGMA user_version = 99');

  await app.page.reload();

  await expect(app.getText(/saved by a newer version of Jigshelf/)).toBeVisible();
});
