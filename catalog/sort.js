const collatorsByLocale = new Map();

/** Returns the shared collator of `locale`. It orders "No. 2" before "No. 10". */
export function getCollator(locale) {
  if (!collatorsByLocale.has(locale)) {
    collatorsByLocale.set(
      locale,
      new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' }),
    );
  }
  return collatorsByLocale.get(locale);
}

function compareNullsLast(a, b) {
  if (a === b) return 0;
  if (a === null) return 1;
  if (b === null) return -1;
  return a < b ? -1 : 1;
}

/** Returns a total order on entries for `sortKey`, with the catalog number as the tiebreak. */
export function createComparator(sortKey, locale) {
  const collator = getCollator(locale);
  const comparePuzzles = {
    number: () => 0,
    name_asc: (a, b) => collator.compare(a.title, b.title),
    name_desc: (a, b) => collator.compare(b.title, a.title),
    pieces: (a, b) => compareNullsLast(a.pieceCount, b.pieceCount),
    year: (a, b) => compareNullsLast(a.year, b.year),
    recent: (a, b) => compareNullsLast(b.createdAt, a.createdAt),
  }[sortKey];
  return ({ puzzle: a }, { puzzle: b }) =>
    comparePuzzles(a, b) || a.catalogNumber - b.catalogNumber;
}

function findInsertionIndex(sortedItems, item, compare, startIndex) {
  let low = startIndex;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedItems[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns a sorted array of `sortedItems` and `newItems`. Binary search keeps a single edit to a few
 * comparisons, which matters because each collator comparison is a native call on Hermes.
 */
export function insertSorted(sortedItems, newItems, compare) {
  const result = [];
  let index = 0;
  for (const item of [...newItems].sort(compare)) {
    const insertionIndex = findInsertionIndex(sortedItems, item, compare, index);
    for (; index < insertionIndex; index += 1) result.push(sortedItems[index]);
    result.push(item);
  }
  return result.concat(sortedItems.slice(index));
}
