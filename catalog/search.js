import { foldText, normalizeText, removeSeparators } from './text';

// "#12", or a word without the punctuation around it.
const TERM_PATTERN = /#\d+|[^\s\p{P}]+/gu;

/** Returns a predicate on entries for one search `term`. */
function createTermMatcher(term) {
  if (!term.startsWith('#')) return (entry) => entry.searchText.includes(term);
  const catalogNumber = Number(term.slice(1));
  return (entry) => entry.puzzle.catalogNumber === catalogNumber || entry.searchText.includes(term);
}

/**
 * Returns the entries that match `query`, in their given order. Every word must occur in the title,
 * series or manufacturer, or be "#" and the catalog number. A whole box number also matches.
 */
export function searchEntries(entries, query) {
  const foldedQuery = foldText(normalizeText(query));
  const terms = foldedQuery.match(TERM_PATTERN);
  if (!terms) return entries;
  const termMatchers = terms.map(createTermMatcher);
  const boxNumberKey = removeSeparators(foldedQuery);
  return entries.filter(
    (entry) =>
      termMatchers.every((matchesTerm) => matchesTerm(entry)) ||
      entry.boxNumberKey === boxNumberKey,
  );
}
