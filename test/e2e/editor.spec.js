import { expect, LOCAL_TODAY, test } from './support/fixtures';

const STORED_PUZZLE = {
  title: 'Venice',
  series: 'Coastal Towns',
  manufacturer: 'Northwind',
  pieceCount: 2000,
  catalogNumber: 9,
  status: 'completed',
  startedAt: '2024-02-01',
  completedAt: '2024-02-20',
};

test.beforeEach(({ app }) => app.open([STORED_PUZZLE]));

async function expectFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(app.getField(label)).toHaveValue(value);
  }
}

async function pickDate(app, label, isoDate) {
  await app.pressButton(new RegExp(`^${label}, `));
  await app.getField(label).fill(isoDate);
  await app.pressButton('Done');
}

test.describe('a new puzzle', () => {
  test.beforeEach(({ app }) => app.pressButton('Add puzzle'));

  test('is saved with every field', async ({ app }) => {
    await app.fillFields({
      Title: ' Old Mill ',
      Series: 'Rivers',
      Pieces: '1.000',
      Year: '2019',
      Manufacturer: 'Fernhill',
      'Box number': '007',
      Notes: 'One\nTwo',
    });
    await app.selectOption('In progress');
    await app.savePuzzle();

    await expect(app.getControl('group', 'Year: 2019')).toBeVisible();
    expect((await app.readPuzzles())[1]).toMatchObject({
      catalogNumber: 10,
      title: 'Old Mill',
      series: 'Rivers',
      pieceCount: 1000,
      year: 2019,
      manufacturer: 'Fernhill',
      boxNumber: '007',
      notes: 'One\nTwo',
      status: 'in_progress',
      startedAt: LOCAL_TODAY,
    });
  });

  test('is saved once by a double tap', async ({ app }) => {
    await app.fillFields({ Title: 'Old Mill' });
    await app.getControl('button', 'Save').evaluate((button) => {
      button.click();
      button.click();
    });

    await expect(app.getControl('heading', 'Old Mill')).toBeVisible();
    expect(await app.readPuzzles()).toHaveLength(2);
  });

  test('with a number in use jumps to that error and names the other puzzle', async ({ app }) => {
    await app.fillFields({ 'Catalog number': '9', Title: 'Old Mill' });
    await app.getControl('button', 'From gallery').scrollIntoViewIfNeeded();
    await app.pressButton('Save');

    await expect(app.getText('Number already used by Venice')).toBeInViewport();
    await expect(app.getField('Catalog number')).toBeFocused();
  });

  test('shows an error on leaving an invalid field', async ({ app }) => {
    await app.fillFields({ Year: '1500', Title: 'Old Mill' });
    await expect(app.getText('Use 1700 to 2028')).toBeVisible();
  });

  test('stays in the form on a full disk and saves once there is room', async ({ app }) => {
    const values = { Title: 'Old Mill', Notes: 'x'.repeat(5000) };
    await app.accessStorage('executeSql', 'PRAGMA max_page_count = 1');
    await app.fillFields(values);
    await app.pressButton('Save');
    await expect(app.getText(/out of storage/)).toBeVisible();

    await app.accessStorage('executeSql', 'PRAGMA max_page_count = 1000');
    await app.savePuzzle();
    expect((await app.readPuzzles())[1]).toMatchObject({
      title: values.Title,
      notes: values.Notes,
    });
  });

  test('takes a suggested series and a common size in one tap each', async ({ app }) => {
    await app.fillFields({ Series: 'coa' });
    await app.pressButton('Coastal Towns');
    await app.selectOption('1,500');
    await expectFields(app, { Series: 'Coastal Towns', Pieces: '1500' });
  });

  test('is flagged as a likely duplicate but can be saved', async ({ app }) => {
    await app.fillFields({ Title: 'venice' });
    await expect(app.getText('#9 Venice · 2,000 pieces')).toBeVisible();
    await app.savePuzzle();
    expect(await app.readPuzzles()).toHaveLength(2);
  });

  test('passes its series, manufacturer and pieces on to the next', async ({ app }) => {
    const sharedValues = { Series: 'Rivers', Manufacturer: 'Fernhill', Pieces: '500' };
    await app.fillFields({ Title: 'Old Mill', Year: '2019', ...sharedValues });
    await app.pressButton('Save and add another');
    await expectFields(app, { Title: '', Year: '', 'Catalog number': '11', ...sharedValues });
  });

  test('closes without a question while nothing is typed', async ({ app }) => {
    await app.pressButton('Cancel');
    await app.expectCards(['Venice']);
  });

  test('keeps the typed text after Keep editing', async ({ app }) => {
    await app.fillFields({ Title: 'Old Mill' });
    await app.pressButton('Cancel');
    await app.pressButton('Keep editing');
    await expectFields(app, { Title: 'Old Mill' });
  });

  test('is dropped after Discard', async ({ app }) => {
    await app.fillFields({ Title: 'Old Mill' });
    await app.pressButton('Cancel');
    await app.pressButton('Discard');
    await app.expectCards(['Venice']);
  });
});

test('Add similar starts from the series, manufacturer and pieces', async ({ app }) => {
  await app.getCard('Venice').click();
  await app.pressButton('Add similar');
  await expectFields(app, {
    Title: '',
    Series: 'Coastal Towns',
    Manufacturer: 'Northwind',
    Pieces: '2000',
  });
});

test.describe('the dates of a completed puzzle', () => {
  test.beforeEach(({ app }) => app.openEditor('Venice'));

  test('can be edited', async ({ app }) => {
    await pickDate(app, 'Completed on', '2024-03-01');
    await app.savePuzzle();
    await expect(app.getText('Started Feb 1, 2024')).toBeVisible();
    await expect(app.getText('Completed Mar 1, 2024')).toBeVisible();
  });

  test('may not end before they start', async ({ app }) => {
    await pickDate(app, 'Completed on', '2024-01-31');
    await app.pressButton('Save');
    await expect(app.getText("Can't be before the start date")).toBeInViewport();
    expect(await app.readPuzzles()).toMatchObject([STORED_PUZZLE]);
  });

  test('can be cleared', async ({ app }) => {
    await app.pressButton('Clear date: Started on');
    await app.pressButton('Clear date: Completed on');
    await app.savePuzzle();
    expect(await app.readPuzzles()).toMatchObject([
      { status: 'completed', startedAt: null, completedAt: null },
    ]);
  });

  test('keep the start when it is resumed by way of another status', async ({ app }) => {
    await app.selectOption('Not started');
    await app.selectOption('In progress');
    await app.savePuzzle();
    expect(await app.readPuzzles()).toMatchObject([{ startedAt: '2024-02-01', completedAt: null }]);
  });

  test('survive an accidental tap on another status', async ({ app }) => {
    await app.selectOption('Not started');
    await app.selectOption('Completed');
    await app.savePuzzle();
    expect(await app.readPuzzles()).toMatchObject([STORED_PUZZLE]);
  });
});
