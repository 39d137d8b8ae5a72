import { create } from 'zustand';
import { createEntries } from '../catalog/entries';
import { createComparator, insertSorted } from '../catalog/sort';
import { writeChange } from '../storage/changes';
import { getServices } from './services';
import { useSettingsStore } from './settings';

/** The whole collection in memory. `entries` (catalog/entries.js) is always sorted by `compare`. */
export const useCollectionStore = create(() => ({
  entries: [],
  compare: createComparator('number', 'en'),
}));

export function useEntries() {
  return useCollectionStore((state) => state.entries);
}

export function usePuzzleCount() {
  return useCollectionStore((state) => state.entries.length);
}

function selectPuzzle(state, id) {
  return state.entries.find((entry) => entry.puzzle.id === id)?.puzzle;
}

/** Returns the puzzle with `id`, or undefined once it is deleted. */
export function usePuzzle(id) {
  return useCollectionStore((state) => selectPuzzle(state, id));
}

export function getPuzzle(id) {
  return selectPuzzle(useCollectionStore.getState(), id);
}

export function getPuzzles() {
  return useCollectionStore.getState().entries.map((entry) => entry.puzzle);
}

/** Replaces the in-memory collection with `puzzles` as read from the database. */
export function setPuzzles(puzzles) {
  useCollectionStore.setState(({ compare }) => ({ entries: createEntries(puzzles).sort(compare) }));
}

export function sortCollection(sortKey, locale) {
  const compare = createComparator(sortKey, locale);
  useCollectionStore.setState(({ entries }) => ({ compare, entries: [...entries].sort(compare) }));
}

/** Applies a committed change to the stores. Returns the image files that it left unreferenced. */
function publishChange({ puzzles = [], deletedIds = [], settings }) {
  const { entries, compare } = useCollectionStore.getState();
  const staleIds = new Set(deletedIds.concat(puzzles.map((puzzle) => puzzle.id)));
  const keptEntries = [];
  const unreferencedFiles = new Set();
  for (const entry of entries) {
    if (!staleIds.has(entry.puzzle.id)) keptEntries.push(entry);
    else if (entry.puzzle.imageFile) unreferencedFiles.add(entry.puzzle.imageFile);
  }
  for (const puzzle of puzzles) unreferencedFiles.delete(puzzle.imageFile);

  useCollectionStore.setState({
    entries: insertSorted(keptEntries, createEntries(puzzles), compare),
  });
  if (settings) useSettingsStore.setState(settings);
  return [...unreferencedFiles];
}

/**
 * The only write path for puzzles. Inside the database queue it calls `buildChange(currentPuzzles)`,
 * writes the returned change (see writeChange for its shape and for `options`) and publishes it.
 * It then deletes the image files that the change replaced. A rejection means nothing changed.
 */
export async function commitChange(buildChange, options) {
  const { database, imageStore } = getServices();
  const unreferencedFiles = await database.runExclusive(async (connection) => {
    const change = await buildChange(getPuzzles());
    await writeChange(connection, change, options);
    return publishChange(change);
  });
  await imageStore.deleteImages(unreferencedFiles);
}
