import { expect, test } from './support/fixtures';
import { PHOTO_SIZE } from './support/input-files';

const COMPLETED = { status: 'completed', startedAt: '2024-02-01', completedAt: '2024-02-20' };

test.beforeEach(({ app }) =>
  app.open([
    { title: 'Old Mill', series: 'Rivers', photoSize: PHOTO_SIZE, ...COMPLETED },
    { title: 'Old Town', status: 'in_progress', startedAt: '2027-01-02' },
    { title: 'Venice' },
  ]),
);

async function startSelection(app, title) {
  await app.longPressCard(title);
  await app.pressButton('Select several');
}

function pollField(app, field) {
  return expect.poll(async () => (await app.readPuzzles()).map((puzzle) => puzzle[field]));
}

test('Detail completes a puzzle in one tap and says how long it took', async ({ app }) => {
  await app.getCard('Old Town').click();
  await expect(app.getText('Day 6')).toBeVisible();
  await app.pressButton('Mark completed');
  await expect(app.getText('Took 6 days')).toBeVisible();
});

test('a double tap on Start puzzle does not also complete it', async ({ app }) => {
  await app.getCard('Venice').click();
  await app.getControl('button', 'Start puzzle').dblclick({ delay: 40 });
  await expect(app.getControl('button', 'Mark completed')).toBeEnabled();
  expect((await app.readPuzzles())[2].status).toBe('in_progress');
});

test('Undo of a status change restores the dates', async ({ app }) => {
  await app.getCard('Old Mill').click();
  await app.selectFromMenu('Change status', 'Not started');
  await app.pressButton('Undo');
  await expect(app.getText('Started Feb 1, 2024')).toBeVisible();
  await expect(app.getText('Completed Feb 20, 2024')).toBeVisible();
});

test('deleting a puzzle removes its picture and returns to the collection', async ({ app }) => {
  await app.getCard('Old Mill').click();
  await app.pressButton('Delete');
  await expect(app.getText('Delete “Old Mill”?')).toBeVisible();
  await app.pressButton('Delete');

  await app.expectCards(['Old Town', 'Venice']);
  await expect.poll(() => app.accessStorage('listImages')).toEqual([]);
});

test('Cancel in the delete dialog keeps the puzzle', async ({ app }) => {
  await app.getCard('Old Mill').click();
  await app.pressButton('Delete');
  await app.pressButton('Cancel');
  expect(await app.readPuzzles()).toHaveLength(3);
});

for (const [label, field, storedValues] of [
  ['Series', 'series', ['Rivers', null, null]],
  ['Manufacturer', 'manufacturer', [null, null, null]],
  ['Box number', 'boxNumber', [null, null, null]],
]) {
  test(`${label} can be set on several puzzles and undone`, async ({ app }) => {
    await startSelection(app, 'Old Mill');
    await app.getControl('checkbox', /^Venice/).click();
    await app.pressButton('Edit');
    await app.pressButton(label);
    await app.fillFields({ [label]: 'Attic' });
    await app.pressButton('Apply to 2 puzzles');
    await pollField(app, field).toEqual(['Attic', null, 'Attic']);

    await app.pressButton('Undo');
    await pollField(app, field).toEqual(storedValues);
  });
}

test('a bulk status change leaves the dates of a puzzle that already has that status', async ({
  app,
}) => {
  await startSelection(app, 'Venice');
  await app.pressButton('Select all shown');
  await app.pressButton('Edit');
  await app.selectFromMenu('Status', 'Completed');

  await expect(app.getText('2 puzzles marked as completed')).toBeVisible();
  expect((await app.readPuzzles())[0]).toMatchObject(COMPLETED);
});

test('deleting all shown puzzles confirms the count and spares the others', async ({ app }) => {
  await app.getField('Search puzzles').fill('old');
  await startSelection(app, 'Old Town');
  await app.pressButton('Select all shown');
  await app.pressButton('Delete');
  await expect(app.getText('Delete 2 puzzles?')).toBeVisible();
  await app.pressButton('Delete');

  await pollField(app, 'title').toEqual(['Venice']);
});

test('the delete dialog says how many selected puzzles the search hides', async ({ app }) => {
  await startSelection(app, 'Venice');
  await app.getField('Search puzzles').fill('old');
  await app.pressButton('Delete');
  await expect(app.page.getByRole('dialog')).toContainText('1 selected puzzle is hidden');
});
