export const NO_IMAGE = { imageSource: 'none', imageUrl: null, imageFile: null };

/** Every field of a puzzle record, with its empty value. */
export const EMPTY_PUZZLE = {
  id: null,
  catalogNumber: null,
  title: null,
  series: null,
  year: null,
  pieceCount: null,
  manufacturer: null,
  boxNumber: null,
  notes: null,
  status: 'not_started',
  startedAt: null,
  completedAt: null,
  ...NO_IMAGE,
  createdAt: null,
  updatedAt: null,
};

export const PUZZLE_FIELDS = Object.keys(EMPTY_PUZZLE);

/** Returns a new record. Timestamps are always in Date#toISOString form, so they sort as text. */
export function createPuzzle(fields, now) {
  const timestamp = now.toISOString();
  return { ...EMPTY_PUZZLE, createdAt: timestamp, updatedAt: timestamp, ...fields };
}

/**
 * Returns `puzzle` with the fields of `patch` applied, or `puzzle` itself if none differs.
 * updatedAt always increases, even if the clock `now` is behind, because a merge compares it.
 */
export function applyPatch(puzzle, patch, now) {
  if (Object.keys(patch).every((field) => patch[field] === puzzle[field])) return puzzle;
  const updateTime = Math.max(now.getTime(), Date.parse(puzzle.updatedAt) + 1);
  return { ...puzzle, ...patch, updatedAt: new Date(updateTime).toISOString() };
}

/** Whether `puzzle` has an image URL whose file has not been downloaded. */
export function isDownloadPending(puzzle) {
  return puzzle.imageSource === 'url' && puzzle.imageFile === null;
}
