import { getNameKey } from './text';

/** The size classes of the piece filter and of the insights. Both bounds are inclusive. */
export const PIECE_RANGES = [
  { min: 1, max: 499 },
  { min: 500, max: 999 },
  { min: 1000, max: 1499 },
  { min: 1500, max: 1999 },
  { min: 2000, max: 2999 },
  { min: 3000, max: Infinity },
];

/** `pieceRange` is one of PIECE_RANGES. `series` and `manufacturer` are names in any letter case. */
export const NO_FILTERS = { status: null, pieceRange: null, series: null, manufacturer: null };

function isInPieceRange(pieceCount, { min, max }) {
  return pieceCount !== null && pieceCount >= min && pieceCount <= max;
}

/** Returns the entries that pass every filter. A filter that is null or absent passes all. */
export function filterEntries(entries, { status, pieceRange, series = null, manufacturer = null }) {
  if (!status && !pieceRange && !series && !manufacturer) return entries;
  const seriesKey = getNameKey(series);
  const manufacturerKey = getNameKey(manufacturer);
  return entries.filter(
    ({ puzzle, nameKeys }) =>
      (!status || puzzle.status === status) &&
      (!pieceRange || isInPieceRange(puzzle.pieceCount, pieceRange)) &&
      (!series || nameKeys.series === seriesKey) &&
      (!manufacturer || nameKeys.manufacturer === manufacturerKey),
  );
}

/** Returns `{ not_started, in_progress, completed }` with the number of entries in each status. */
export function countByStatus(entries) {
  let inProgressCount = 0;
  let completedCount = 0;
  for (const { status } of entries) {
    if (status === 'in_progress') inProgressCount += 1;
    if (status === 'completed') completedCount += 1;
  }
  return {
    not_started: entries.length - inProgressCount - completedCount,
    in_progress: inProgressCount,
    completed: completedCount,
  };
}
