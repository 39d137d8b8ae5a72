import { groupByName } from './groups';
import { foldText, normalizeText } from './text';

export const MAX_SUGGESTIONS = 8;
const MIN_TITLE_LENGTH = 3;
const MIN_PREFIX_LENGTH = 10;
const MIN_TITLE_OVERLAP = 0.6;

/** Returns the distinct values of `field` ("series" or "manufacturer"), most used first. */
export function listNamesByUse(entries, field) {
  return groupByName(entries, field)
    .sort((a, b) => b.entries.length - a.entries.length)
    .map(({ name }) => ({ name, foldedName: foldText(name) }));
}

/** Returns the first few of `names` (see listNamesByUse) that contain `input`. */
export function suggestNames(names, input) {
  const foldedInput = foldText(normalizeText(input));
  return names
    .filter(({ foldedName }) => foldedName.includes(foldedInput))
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => name);
}

/** Returns the fraction of the longer text that the shorter one covers, or 0 if it is not a part of it. */
function measureOverlap(a, b) {
  if (a.length > b.length) return measureOverlap(b, a);
  return b.includes(a) ? a.length / b.length : 0;
}

/** Returns the puzzle other than `excludedId` whose title is closest to `title`, or null. */
export function findLikelyDuplicate(entries, title, excludedId) {
  const foldedTitle = foldText(normalizeText(title));
  if (foldedTitle.length < MIN_TITLE_LENGTH) return null;
  const isPrefixSignificant = foldedTitle.length >= MIN_PREFIX_LENGTH;
  let bestMatch = { puzzle: null, overlap: 0 };
  for (const entry of entries) {
    const overlap = measureOverlap(foldedTitle, entry.foldedTitle);
    if (overlap <= bestMatch.overlap || entry.puzzle.id === excludedId) continue;
    const isPrefix = isPrefixSignificant && entry.foldedTitle.startsWith(foldedTitle);
    if (isPrefix || overlap > MIN_TITLE_OVERLAP) bestMatch = { puzzle: entry.puzzle, overlap };
  }
  return bestMatch.puzzle;
}

/** Picks one of `puzzles` by `random` (0 to 1), avoiding `previousPuzzle` unless it is the only one. */
export function pickRandomPuzzle(puzzles, previousPuzzle, random) {
  const candidates =
    puzzles.length > 1 ? puzzles.filter((puzzle) => puzzle !== previousPuzzle) : puzzles;
  return candidates[Math.floor(random * candidates.length)];
}
