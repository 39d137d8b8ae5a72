import * as fc from 'fast-check';
import { filterEntries, PIECE_RANGES } from '../../../catalog/filters';
import { searchEntries } from '../../../catalog/search';
import { normalizeText } from '../../../catalog/text';
import { buildEntries, getNumbers } from '../../support/entries';

const ENTRIES = buildEntries([
  {
    title: 'Harbour at Dusk',
    series: 'Coastal Towns',
    manufacturer: 'Northwind',
    pieceCount: 1000,
  },
  {
    title: 'Harbour Lights',
    series: 'coastal towns',
    manufacturer: 'Fernhill',
    pieceCount: 999,
    boxNumber: 'B-07',
  },
  { title: 'L’Étagère', pieceCount: 1499, status: 'completed' },
  { title: 'Alte Straße', boxNumber: 'B-07' },
  { title: "Cœur d'été (100%)", boxNumber: 'B-070' },
]);

test.each([
  ['ignores case', 'HARBOUR', [1, 2]],
  ['matches the series', 'coastal', [1, 2]],
  ['matches words in any order across fields', 'northwind harbour', [1]],
  ['needs every word', 'harbour etagere', []],
  ['ignores accents', 'etagere', [3]],
  ['reads ss as ß', 'strasse', [4]],
  ['reads oe as œ', 'coeur', [5]],
  ['matches a curly apostrophe with a straight one', "l'etagere", [3]],
  ['matches a straight apostrophe with a curly one', 'd’ete', [5]],
  ['finds a catalog number after #', '#4', [4]],
  ['finds a whole box number', 'b-07', [2, 4]],
  ['finds a box number without its hyphen', 'B07', [2, 4]],
  ['does not match part of a box number', 'b-0', []],
  ['ignores punctuation between words', '"Harbour-Lights" & Fernhill.', [2]],
  ['waits for the digits after #', '#', [1, 2, 3, 4, 5]],
  ['treats pattern characters as text', '(100%', [5]],
  ['does not join neighboring fields', 'duskcoastal', []],
  ['shows everything when blank', '  ', [1, 2, 3, 4, 5]],
])('search %s', (_, query, expectedNumbers) => {
  expect(getNumbers(searchEntries(ENTRIES, query))).toEqual(expectedNumbers);
});

test('a result does not depend on what was typed before', () => {
  const query = fc
    .tuple(fc.constantFrom('harbour lights', 'b-070', 'coeur', '#4 alte'), fc.nat(14))
    .map(([text, length]) => text.slice(0, length));
  fc.assert(
    fc.property(fc.array(query), (queries) => {
      for (const text of queries) {
        // A copy of the array has no cached candidates.
        expect(searchEntries(ENTRIES, text)).toEqual(searchEntries([...ENTRIES], text));
      }
    }),
  );
});

test('any puzzle is found by its own title', () => {
  const title = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .map((text) => normalizeText(text))
    .filter(Boolean);
  fc.assert(
    fc.property(title, (text) => {
      expect(searchEntries(buildEntries([{ title: text }]), text)).toHaveLength(1);
    }),
  );
});

test.each([
  ['status', { status: 'completed' }, [3]],
  ['piece range includes both bounds', { pieceRange: PIECE_RANGES[2] }, [1, 3]],
  ['piece range leaves out unknown counts', { pieceRange: PIECE_RANGES[0] }, []],
  ['series ignores case', { series: 'COASTAL TOWNS' }, [1, 2]],
  [
    'series and manufacturer needs both',
    { series: 'Coastal Towns', manufacturer: 'Fernhill' },
    [2],
  ],
])('filtering by %s', (_, filters, expectedNumbers) => {
  expect(getNumbers(filterEntries(ENTRIES, filters))).toEqual(expectedNumbers);
});
