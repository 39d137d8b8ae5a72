import { create } from 'zustand';
import { isDownloadPending } from '../catalog/puzzle';
import { runDownloadQueue } from '../pictures/download-queue';
import { commitChange, getPuzzle, getPuzzles } from './collection';
import { discardImage, downloadImage } from './images';

/** Progress of the background downloads. `totalCount` is 0 while none are running. */
export const useDownloadStore = create(() => ({ settledCount: 0, totalCount: 0 }));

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

async function runPendingDownloads(requestedIds, signal) {
  const pendingIds = new Set(
    getPuzzles()
      .filter(isDownloadPending)
      .map((puzzle) => puzzle.id),
  );
  const ids = requestedIds.filter((id) => pendingIds.has(id));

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
  return failedCount;
}

/** Resolves once no background download can change the collection any more. */
export async function stopDownloads() {
  activeRun?.controller.abort();
  await activeRun?.completion;
}

/**
 * Downloads the pending images of the puzzles in `ids`, replacing any earlier run.
 * Resolves to the number of failures.
 */
export function startDownloads(ids) {
  const controller = new AbortController();
  const completion = stopDownloads().then(() => runPendingDownloads(ids, controller.signal));
  activeRun = { controller, completion };
  return completion;
}
