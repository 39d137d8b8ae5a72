import { getYear } from './dates';
import { countByStatus, filterEntries, PIECE_RANGES } from './filters';
import { groupByName } from './groups';
import { getDurationInDays } from './status';

function sumPieces(entries) {
  return entries.reduce((sum, { puzzle }) => sum + (puzzle.pieceCount ?? 0), 0);
}

function countWithout(entries, field) {
  return entries.filter(({ puzzle }) => puzzle[field] === null).length;
}

function getMedian(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

// Every function below reports in `omittedCount` how many puzzles lack the data that it needs.

export function getTotals(entries) {
  return {
    puzzleCount: entries.length,
    piecesOwned: sumPieces(entries),
    piecesLaid: sumPieces(filterEntries(entries, { status: 'completed' })),
    omittedCount: countWithout(entries, 'pieceCount'),
  };
}

/** `years` is `[{ year, monthCounts }]`, ascending: this year and each year with a completion. */
export function getCompletionsByMonth(entries, today) {
  const completedEntries = filterEntries(entries, { status: 'completed' });
  const countsByYear = new Map([[getYear(today), Array(12).fill(0)]]);
  for (const { puzzle } of completedEntries) {
    if (puzzle.completedAt === null) continue;
    const [year, month] = puzzle.completedAt.split('-').map(Number);
    if (!countsByYear.has(year)) countsByYear.set(year, Array(12).fill(0));
    countsByYear.get(year)[month - 1] += 1;
  }
  return {
    years: Array.from(countsByYear, ([year, monthCounts]) => ({ year, monthCounts })).sort(
      (a, b) => a.year - b.year,
    ),
    omittedCount: countWithout(completedEntries, 'completedAt'),
  };
}

/** `rows` is `[{ name, count, completedCount }]` for "series" or "manufacturer", largest first. */
export function getCountsByName(entries, field) {
  const rows = groupByName(entries, field).map(({ name, entries: members }) => ({
    name,
    count: members.length,
    completedCount: countByStatus(members).completed,
  }));
  rows.sort((a, b) => b.count - a.count || b.completedCount - a.completedCount);
  return { rows, omittedCount: countWithout(entries, field) };
}

/** `rows` is `[{ pieceRange, count }]` for each size class that has a puzzle. */
export function getCountsBySize(entries) {
  const rows = PIECE_RANGES.map((pieceRange) => ({
    pieceRange,
    count: filterEntries(entries, { pieceRange }).length,
  }));
  return {
    rows: rows.filter((row) => row.count > 0),
    omittedCount: countWithout(entries, 'pieceCount'),
  };
}

/** `rows` is `[{ pieceRange, medianDays }]` over completed puzzles that have both dates. */
export function getDurationsBySize(entries, today) {
  const completedEntries = filterEntries(entries, { status: 'completed' });
  const rows = [];
  let omittedCount = completedEntries.length;
  for (const pieceRange of PIECE_RANGES) {
    const durations = filterEntries(completedEntries, { pieceRange })
      .map(({ puzzle }) => getDurationInDays(puzzle, today))
      .filter((dayCount) => dayCount !== null);
    if (durations.length === 0) continue;
    rows.push({ pieceRange, medianDays: Math.round(getMedian(durations)) });
    omittedCount -= durations.length;
  }
  return { rows, omittedCount };
}
