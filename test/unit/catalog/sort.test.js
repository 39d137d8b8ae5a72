import * as fc from 'fast-check';
import { SETTING_OPTIONS } from '../../../catalog/settings';
import { createComparator, insertSorted } from '../../../catalog/sort';
import { buildEntries, getNumbers } from '../../support/entries';

function sortTitles(titles, sortKey, locale = 'en') {
  return buildEntries(titles.map((title) => ({ title })))
    .sort(createComparator(sortKey, locale))
    .map(({ puzzle }) => puzzle.title);
}

test('names sort without regard to case or accents', () => {
  expect(sortTitles(['Zebra', 'apple', 'Étagère', 'Mango'], 'name_asc')).toEqual([
    'apple',
    'Étagère',
    'Mango',
    'Zebra',
  ]);
});

test('Z–A reverses the names', () => {
  expect(sortTitles(['apple', 'Zebra', 'Mango'], 'name_desc')).toEqual(['Zebra', 'Mango', 'apple']);
});

test('numbers in names sort by value', () => {
  expect(sortTitles(['No. 10', 'No. 2'], 'name_asc')).toEqual(['No. 2', 'No. 10']);
});

test.each([
  ['en', ['Ñandú', 'Nube']],
  ['es', ['Nube', 'Ñandú']],
])('names follow the alphabet of %s', (locale, expected) => {
  expect(sortTitles(['Nube', 'Ñandú'], 'name_asc', locale)).toEqual(expected);
});

test.each([
  ['pieces', 'pieceCount'],
  ['year', 'year'],
])('sorting by %s puts empty values last and breaks ties by number', (sortKey, field) => {
  const entries = buildEntries([null, 2000, 1800, 2000, null].map((value) => ({ [field]: value })));
  expect(getNumbers(entries.toReversed().sort(createComparator(sortKey, 'en')))).toEqual([
    3, 2, 4, 1, 5,
  ]);
});

test('the most recently added puzzle comes first', () => {
  const entries = buildEntries(
    [2025, 2026, 2024].map((year) => ({ createdAt: `${year}-01-01T00:00:00.000Z` })),
  );
  expect(getNumbers(entries.sort(createComparator('recent', 'en')))).toEqual([2, 1, 3]);
});

test('inserting into a sorted collection gives the same order as sorting it again', () => {
  const fields = fc.record({
    title: fc.constantFrom('a', 'A', 'ä', 'b 2', 'b 10'),
    pieceCount: fc.constantFrom(null, 500, 1000),
    year: fc.constantFrom(null, 2001, 2020),
  });
  fc.assert(
    fc.property(
      fc.array(fields, { maxLength: 30 }),
      fc.nat(30),
      fc.constantFrom(...SETTING_OPTIONS.sortKey),
      (fieldsList, splitIndex, sortKey) => {
        const entries = buildEntries(fieldsList);
        const compare = createComparator(sortKey, 'en');
        const merged = insertSorted(
          entries.slice(splitIndex).sort(compare),
          entries.slice(0, splitIndex),
          compare,
        );
        expect(getNumbers(merged)).toEqual(getNumbers(entries.sort(compare)));
      },
    ),
  );
});
