import { expect, test } from './support/fixtures';

const PUZZLES = [
  {
    title: 'Harbour at Dusk',
    series: 'Coastal Towns',
    manufacturer: 'Northwind',
    pieceCount: 1000,
    status: 'completed',
  },
  { title: 'Harbour Lights', series: 'coastal towns', manufacturer: 'Fernhill', pieceCount: 500 },
  { title: 'Étagère', manufacturer: 'Fernhill', pieceCount: 1000, status: 'in_progress' },
];
const ALL_TITLES = PUZZLES.map(({ title }) => title);

async function scrollListTo(app, title) {
  await app.getCards().first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 300);
    await expect(app.getCard(title)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
}

test.describe('in a small collection', () => {
  test.beforeEach(({ app }) => app.open(PUZZLES));

  test('search finds a puzzle by maker and title together', async ({ app }) => {
    await app.getField('Search puzzles').fill('northwind harbour');
    await app.expectCards(['Harbour at Dusk']);
  });

  test('Clear brings the collection back when no puzzles match', async ({ app }) => {
    await app.getField('Search puzzles').fill('zeppelin');
    await expect(app.getText('No puzzles match')).toBeVisible();
    await app.pressButton('Clear');
    await app.expectCards(ALL_TITLES);
  });

  test('a title that is not found can be added', async ({ app }) => {
    await app.getField('Search puzzles').fill('Night Train');
    await app.pressButton('Add “Night Train”');
    await expect(app.getField('Title')).toHaveValue('Night Train');
  });

  test('a match that a filter hides is pointed out', async ({ app }) => {
    await app.selectOption('Completed 1');
    await app.getField('Search puzzles').fill('etagere');
    await expect(app.getText('Your filters hide 1 puzzle that matches this search.')).toBeVisible();
    await app.pressButton('Search all puzzles');
    await app.expectCards(['Étagère']);
  });

  test('a status pill shows only that status', async ({ app }) => {
    await app.selectOption('In progress 1');
    await app.expectCards(['Étagère']);
  });

  test('filters combine and clear in one tap', async ({ app }) => {
    await app.selectFromMenu('Filter', '1,000–1,499');
    await app.selectOption('Fernhill');
    await app.pressButton('Show 1 puzzle');
    await app.expectCards(['Étagère']);

    await app.pressButton('Clear filters');
    await app.expectCards(ALL_TITLES);
  });

  test('a series header shows its progress and folds', async ({ app }) => {
    await app.selectFromMenu('Group', 'By series');
    await app.getControl('button', 'Coastal Towns, 1 of 2 completed').press('Enter');
    await app.expectCards(['Étagère']);
  });

  test('a filtered series shows its count, not a partial progress', async ({ app }) => {
    await app.selectFromMenu('Group', 'By series');
    await app.selectOption('Not started 1');
    await expect(app.getControl('button', 'coastal towns, 1')).toBeVisible();
  });

  test('the pill of a status that Insights selected scrolls into view', async ({ app }) => {
    await app.pressButton('Insights');
    await app.pressButton('Completed, 1 puzzle');
    await expect(app.getControl('radio', 'Completed 1')).toBeInViewport({ ratio: 1 });
  });

  test('sort, group and grid are remembered', async ({ app }) => {
    await app.selectFromMenu('Sort', 'Pieces');
    await app.selectFromMenu('Group', 'By series');
    await app.pressButton('Show as grid');
    await app.getControl('button', 'Show as list').waitFor();

    await app.restart();

    await app.expectCards(['Harbour Lights', 'Harbour at Dusk', 'Étagère']);
    await expect(app.getControl('button', 'No series, 0 of 1 completed')).toBeVisible();
    await expect(app.getControl('button', 'Show as list')).toBeVisible();
  });

  test('a wide window puts the cards side by side', async ({ app }) => {
    await app.page.setViewportSize({ width: 1280, height: 800 });
    const countRows = (cards) =>
      new Set(cards.map((card) => card.getBoundingClientRect().top)).size;
    await expect.poll(() => app.getCards().evaluateAll(countRows)).toBe(1);
  });

  test('the series on Detail opens that series', async ({ app }) => {
    await app.getCard('Harbour at Dusk').click();
    await app.pressButton('Coastal Towns · 1 of 2 completed');
    await app.expectCards(['Harbour at Dusk', 'Harbour Lights']);
  });

  test('the manufacturer on Detail opens its puzzles', async ({ app }) => {
    await app.getCard('Étagère').click();
    await app.pressButton('Fernhill, Manufacturer');
    await app.expectCards(['Harbour Lights', 'Étagère']);
  });

  test('Pick my next starts an unstarted puzzle', async ({ app }) => {
    await app.pressButton('Pick my next');
    await app.pressButton('Start it');
    await expect(app.getCard('Harbour Lights')).toContainText('In progress');
  });

  test('Pick my next offers only what is shown', async ({ app }) => {
    await app.getField('Search puzzles').fill('dusk');
    await app.pressButton('Pick my next');
    await expect(app.getText(/^None of the puzzles shown/)).toBeVisible();
  });

  test('Insights shows the totals', async ({ app }) => {
    await app.pressButton('Insights');
    await expect(app.getControl('group', 'Pieces owned: 2,500')).toBeVisible();
    await expect(app.getControl('img', '1 of 3 completed')).toBeVisible();
    await expect(app.getText('Leaves out 1 completed puzzle without a date.')).toBeVisible();
  });

  for (const [figure, expectedTitles] of [
    ['In progress, 1 puzzle', ['Étagère']],
    ['Coastal Towns, 1 of 2', ['Harbour at Dusk', 'Harbour Lights']],
    ['500–999 pieces, 1 puzzle', ['Harbour Lights']],
    ['Northwind, 1 puzzle', ['Harbour at Dusk']],
  ]) {
    test(`"${figure}" in Insights opens those puzzles`, async ({ app }) => {
      await app.pressButton('Insights');
      await app.pressButton(figure);
      await app.expectCards(expectedTitles);
    });
  }
});

test.describe('in a long list', () => {
  test.beforeEach(({ app }) => app.open(Array(200).fill({ series: 'Peaks' })));

  test('coming back from Detail keeps the search and the scroll position', async ({ app }) => {
    await app.getField('Search puzzles').fill('peaks');
    await scrollListTo(app, 'Puzzle 20');

    await app.getCard('Puzzle 20').click();
    await app.pressButton('Start puzzle');
    await app.pressButton('Back');

    await expect(app.getCard('Puzzle 20')).toBeInViewport();
    await expect(app.getField('Search puzzles')).toHaveValue('peaks');
  });

  test('a new search starts at the top', async ({ app }) => {
    await scrollListTo(app, 'Puzzle 20');
    await app.getField('Search puzzles').fill('peaks');
    await expect(app.getCard('Puzzle 1')).toBeInViewport();
  });

  test('the group header stays in view', async ({ app }) => {
    await app.selectFromMenu('Group', 'By series');
    await scrollListTo(app, 'Puzzle 20');
    await expect(app.getText('0 of 200 completed').last()).toBeInViewport();
  });
});
