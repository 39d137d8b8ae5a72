import { foldText, normalizeText, removeSeparators } from './text';

// "#12", or a word without the punctuation around it.
const TERM_PATTERN = /#\d+|[^\s\p{P}]+/gu;

function parseTerm(word) {
  return { word, catalogNumber: /^#\d+$/.test(word) ? Number(word.slice(1)) : null };
}

function matchesTerm(entry, { word, catalogNumber }) {
  return entry.searchText.includes(word) || entry.puzzle.catalogNumber === catalogNumber;
}

/**
 * Returns the entries that match `query`, in their given order. Every word must occur in the title,
 * series or manufacturer, or be "#" and the catalog number. A whole box number also matches.
 */
export function searchEntries(entries, query) {
  const foldedQuery = foldText(normalizeText(query));
  const terms = (foldedQuery.match(TERM_PATTERN) ?? []).map(parseTerm);
  if (terms.length === 0) return entries;
  const boxNumberKey = removeSeparators(foldedQuery);
  return entries.filter(
    (entry) =>
      terms.every((term) => matchesTerm(entry, term)) || entry.boxNumberKey === boxNumberKey,
  );
}
