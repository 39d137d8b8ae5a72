import { foldText, normalizeText, removeSeparators } from './text';

// "#12", or a word without the punctuation around it.
const TERM_PATTERN = /#\d+|[^\s\p{P}]+/gu;

// For each entries array, a stack of `{ prefix, candidates }` for the word being typed.
const candidateStacks = new WeakMap();

/**
 * Returns the entries that can match a query that starts with `word`. Typing a letter scans only the
 * previous candidates, and deleting one scans nothing.
 */
function findCandidates(entries, word) {
  if (!candidateStacks.has(entries)) {
    candidateStacks.set(entries, [{ prefix: '', candidates: entries }]);
  }
  const stack = candidateStacks.get(entries);
  while (!word.startsWith(stack.at(-1).prefix)) stack.pop();
  if (stack.at(-1).prefix !== word) {
    const isCandidate = (entry) =>
      entry.searchText.includes(word) || entry.boxNumberKey.startsWith(word);
    stack.push({ prefix: word, candidates: stack.at(-1).candidates.filter(isCandidate) });
  }
  return stack.at(-1).candidates;
}

function parseTerm(text) {
  return { text, catalogNumber: text.startsWith('#') ? Number(text.slice(1)) : null };
}

function matchesEveryTerm(entry, terms) {
  for (const { text, catalogNumber } of terms) {
    if (!entry.searchText.includes(text) && entry.puzzle.catalogNumber !== catalogNumber) {
      return false;
    }
  }
  return true;
}

/**
 * Returns the entries that match `query`, in their given order. Every word must occur in the title,
 * series or manufacturer, or be "#" and the catalog number. A whole box number also matches.
 */
export function searchEntries(entries, query) {
  const foldedQuery = foldText(normalizeText(query));
  const terms = foldedQuery.match(TERM_PATTERN)?.map(parseTerm);
  if (!terms) return entries;
  const [firstTerm] = terms;
  const candidates =
    firstTerm.catalogNumber === null ? findCandidates(entries, firstTerm.text) : entries;
  const boxNumberKey = removeSeparators(foldedQuery);
  return candidates.filter(
    (entry) => matchesEveryTerm(entry, terms) || entry.boxNumberKey === boxNumberKey,
  );
}
