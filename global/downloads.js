import { create } from 'zustand';
import { isDownloadPending } from '../catalog/puzzle';
import { runDownloadQueue } from '../pictures/download-queue';
import { commitChange, getPuzzle, getPuzzles } from './collection';
import { discardImage, downloadImage } from './images';

/** Progress of the background downloads. `totalCount` is 0 while none are running. */
export const useDownloadStore = create(() => ({ settledCount: 0, totalCount: 0 }));

// The puzzles of the running or paused downloads.
const requestedIds = new Set();
let activeRun = null;

/**
 * Downloads the image at `puzzle.imageUrl` and attaches it, unless the puzzle was deleted or got
 * another image in the meantime. updatedAt stays, because no exported field changes.
 */
export async function downloadPuzzleImage(puzzle, options) {
  const imageFile = await downloadImage(puzzle.imageUrl, options);
  try {
    await commitChange(() => {
      const current = getPuzzle(puzzle.id);
      const isUnchanged =
        current?.imageUrl === puzzle.imageUrl && current.imageFile === puzzle.imageFile;
      return { puzzles: isUnchanged ? [{ ...current, imageFile }] : [] };
    });
  } finally {
    await discardImage(imageFile);
  }
}

async function runPendingDownloads(signal) {
  const ids = getPuzzles()
    .filter((puzzle) => requestedIds.has(puzzle.id) && isDownloadPending(puzzle))
    .map((puzzle) => puzzle.id);

  async function downloadIfPending(id) {
    const puzzle = getPuzzle(id);
    if (puzzle && isDownloadPending(puzzle)) await downloadPuzzleImage(puzzle, { signal });
  }

  useDownloadStore.setState({ settledCount: 0, totalCount: ids.length });
  const failedCount = await runDownloadQueue(ids, downloadIfPending, {
    signal,
    onProgress: (settledCount) => useDownloadStore.setState({ settledCount }),
  });
  useDownloadStore.setState({ totalCount: 0 });
  if (!signal.aborted) requestedIds.clear();
  return failedCount;
}

/** Resolves once no download can change the collection. The next startDownloads resumes them. */
export async function pauseDownloads() {
  activeRun?.controller.abort();
  await activeRun?.completion;
}

export function stopDownloads() {
  requestedIds.clear();
  return pauseDownloads();
}

/**
 * Downloads the pending images of the puzzles in `ids`, along with any running or paused ones.
 * Resolves to the number of failures, or to 0 at once if `ids` adds nothing to a running queue.
 */
export async function startDownloads(ids) {
  const isRunning = requestedIds.size > 0 && !activeRun.controller.signal.aborted;
  if (isRunning && ids.every((id) => requestedIds.has(id))) return 0;

  for (const id of ids) requestedIds.add(id);
  const controller = new AbortController();
  const completion = pauseDownloads().then(() => runPendingDownloads(controller.signal));
  activeRun = { controller, completion };
  return completion;
}
