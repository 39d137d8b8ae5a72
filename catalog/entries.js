import { foldText, getNameKey, removeSeparators } from './text';

/**
 * Wraps each puzzle in an entry: the record plus the keys that search, filtering and grouping
 * compare. The keys are computed once per record instead of once per key press.
 */
export function createEntries(puzzles) {
  // Series and manufacturers repeat, so each distinct value is converted once.
  const keysByName = new Map([[null, { key: null, folded: '' }]]);
  function getKeys(name) {
    if (!keysByName.has(name))
      keysByName.set(name, { key: getNameKey(name), folded: foldText(name) });
    return keysByName.get(name);
  }

  return puzzles.map((puzzle) => {
    const foldedTitle = foldText(puzzle.title);
    const series = getKeys(puzzle.series);
    const manufacturer = getKeys(puzzle.manufacturer);
    return {
      puzzle,
      foldedTitle,
      boxNumberKey: puzzle.boxNumber && removeSeparators(foldText(puzzle.boxNumber)),
      searchText: [foldedTitle, series.folded, manufacturer.folded].join('\n'),
      nameKeys: { series: series.key, manufacturer: manufacturer.key },
    };
  });
}
