import { expect, test } from './support/fixtures';

test('the System theme follows the device while the app is open', async ({ app }) => {
  await app.open();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.getText('No puzzles yet')).toHaveCSS('color', 'rgb(241, 243, 247)');
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the app starts in French', async ({ app }) => {
    await app.open();
    await expect(app.getControl('button', 'Ajouter un puzzle')).toBeVisible();
  });
});

test('a language change sorts the names again', async ({ app }) => {
  await app.open([{ title: 'Nube' }, { title: 'Ñandú' }]);
  await app.selectFromMenu('Sort', 'Name A–Z');
  await app.expectCards(['Ñandú', 'Nube']);

  await app.openTab('Settings');
  await app.selectFromMenu(/^Language, /, 'Español');
  await app.openTab('Colección');

  await app.expectCards(['Nube', 'Ñandú']);
});
