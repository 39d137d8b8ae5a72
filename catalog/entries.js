import { foldText, getNameKey, removeSeparators } from './text';

function createKeys(name) {
  const folded = foldText(name ?? '');
  return { folded, caseless: getNameKey(name), compact: removeSeparators(folded) };
}

/**
 * Wraps each puzzle in an entry: the record plus the keys that search, filtering and grouping
 * compare. The keys are computed once per record instead of once per key press.
 */
export function createEntries(puzzles) {
  // Series, manufacturers and box numbers repeat, so each distinct value is converted once.
  const keysByName = new Map();
  function getKeys(name) {
    if (!keysByName.has(name)) keysByName.set(name, createKeys(name));
    return keysByName.get(name);
  }

  return puzzles.map((puzzle) => {
    const foldedTitle = foldText(puzzle.title);
    const series = getKeys(puzzle.series);
    const manufacturer = getKeys(puzzle.manufacturer);
    return {
      puzzle,
      status: puzzle.status,
      foldedTitle,
      boxNumberKey: getKeys(puzzle.boxNumber).compact,
      searchText: [foldedTitle, series.folded, manufacturer.folded].join('\n'),
      nameKeys: { series: series.caseless, manufacturer: manufacturer.caseless },
    };
  });
}
