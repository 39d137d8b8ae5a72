import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { createCsvFile, PHOTO_SIZE } from './support/input-files';

const MIN_TOUCH_TARGET = 44;
const PUZZLES = [
  {
    title: 'Old Mill',
    series: 'Rivers',
    manufacturer: 'Fernhill',
    pieceCount: 1000,
    notes: 'Bent edge',
    status: 'completed',
    startedAt: '2027-01-01',
    completedAt: '2027-01-05',
    photoSize: PHOTO_SIZE,
  },
  { title: 'Old Town', status: 'in_progress', photoSize: PHOTO_SIZE },
  { title: 'Venice' },
];

// Each scenario is a list of [state name, action that leads to that state].
const SCENARIOS = {
  'the collection': (app) => [
    ['sort sheet', () => app.pressButton('Sort')],
    ['list', () => app.pressButton('Close')],
    ['groups', () => app.selectFromMenu('Group', 'By series')],
    ['grid', () => app.pressButton('Show as grid')],
    ['pick my next', () => app.pressButton('Pick my next')],
    ['toast', () => app.pressButton('Start it')],
    ['filter sheet', () => app.selectFromMenu('Filter', 'Rivers')],
    ['active filter', () => app.pressButton('Close')],
    ['quick actions', () => app.longPressCard('Old Mill')],
    ['selection', () => app.pressButton('Select several')],
    ['no matches', () => app.fillFields({ 'Search puzzles': 'zeppelin' })],
    ['bulk edit', () => app.pressButton('Edit')],
    ['bulk field', () => app.pressButton('Series')],
  ],
  'a puzzle': (app) => [
    ['detail', () => app.getCard('Old Mill').click()],
    ['viewer', () => app.pressButton('View picture')],
    ['editor', () => app.pressButton('Close').then(() => app.pressButton('Edit'))],
    ['URL field', () => app.pressButton('From URL')],
    ['error and duplicate', () => app.fillFields({ Year: '1500', Title: 'Venice' })],
    ['discard dialog', () => app.pressButton('Cancel')],
  ],
  'insights, settings and backup': (app) => [
    ['insights', () => app.pressButton('Insights')],
    ['settings', () => app.pressButton('Back').then(() => app.openTab('Settings'))],
    ['backup', () => app.openBackup('Export CSV')],
    [
      'exported file',
      () => app.pressButton('Export CSV').then(() => app.receiveFile('Save to folder')),
    ],
    [
      'preview',
      () =>
        app
          .pickFile('Choose file', createCsvFile(['title,year,Paid', 'Alps,2020,5', 'Zoo,1500,6']))
          .then(() => app.selectReplaceAll()),
    ],
    ['columns', () => app.pressButton(/columns matched/).then(() => app.pressButton(/^Paid/))],
    [
      'summary',
      () =>
        app
          .pressButton('Done')
          .then(() => app.pressButton('Confirm'))
          .then(() => app.getText('Import complete').waitFor()),
    ],
  ],
};

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallTargets(page) {
  const controls = page
    .locator('button, input, [role=radio], [role=checkbox], [role=switch], [role=tab]')
    .filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_TARGET,
  );
}

async function expectAccessible(page, stateName) {
  expect.soft(await findSeriousViolations(page), `axe violations in: ${stateName}`).toEqual([]);
  expect.soft(await findSmallTargets(page), `small touch targets in: ${stateName}`).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('the empty collection is accessible', async ({ app }) => {
      await app.open();
      await expectAccessible(app.page, 'empty collection');
    });

    for (const [scenarioName, getSteps] of Object.entries(SCENARIOS)) {
      test(`every state of ${scenarioName} is accessible`, async ({ app }) => {
        await app.open(PUZZLES);
        for (const [stateName, enterState] of getSteps(app)) {
          await enterState();
          await expectAccessible(app.page, stateName);
        }
      });
    }
  });
}

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.open(PUZZLES);
    await app.pressButton('Group');
  });

  test('holds the focus', async ({ app }) => {
    await app.getControl('radio', 'By series').press('Tab');
    await expect(app.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  });

  test('closes on Back', async ({ app }) => {
    await app.getControl('radio', 'None').press('Escape');
    await expect(app.page.getByRole('dialog')).toBeHidden();
  });
});
