import * as fc from 'fast-check';
import { groupEntries } from '../../../catalog/groups';
import { SETTING_OPTIONS } from '../../../catalog/settings';
import { STATUSES } from '../../../catalog/status';
import { buildEntries, getNumbers } from '../../support/entries';

function groupBySeries(seriesNames) {
  const groups = groupEntries(
    buildEntries(seriesNames.map((series) => ({ series }))),
    'series',
    'en',
  );
  return groups.map(({ name, entries }) => [name, getNumbers(entries)]);
}

test('all three status groups come in the order of progress', () => {
  const groups = groupEntries(buildEntries([{ status: 'completed' }, {}]), 'status', 'en');
  expect(groups.map(({ status, entries }) => [status, getNumbers(entries)])).toEqual([
    ['not_started', [2]],
    ['in_progress', []],
    ['completed', [1]],
  ]);
});

test('series are in alphabetical order, and puzzles without one come last', () => {
  expect(groupBySeries([null, 'Zoo', 'alps'])).toEqual([
    ['alps', [3]],
    ['Zoo', [2]],
    [null, [1]],
  ]);
});

test('series that differ only in case are one group', () => {
  expect(groupBySeries(['Städte', 'STÄDTE'])).toEqual([['Städte', [1, 2]]]);
});

test('the sort order applies within each group', () => {
  const entries = buildEntries([{ series: 'A' }, { series: 'B' }, { series: 'A' }]).toReversed();
  expect(getNumbers(groupEntries(entries, 'series', 'en')[0].entries)).toEqual([3, 1]);
});

test('every puzzle is in exactly one group', () => {
  const fields = fc.record({
    status: fc.constantFrom(...STATUSES),
    series: fc.constantFrom(null, 'A', 'a', 'no-series'),
  });
  fc.assert(
    fc.property(
      fc.array(fields),
      fc.constantFrom(...SETTING_OPTIONS.groupKey),
      (fieldsList, groupKey) => {
        const entries = buildEntries(fieldsList);
        const groupedNumbers = groupEntries(entries, groupKey, 'en').flatMap((group) =>
          getNumbers(group.entries),
        );
        expect(groupedNumbers.sort((a, b) => a - b)).toEqual(getNumbers(entries));
      },
    ),
  );
});
