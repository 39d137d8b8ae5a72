import { startDownloads } from '../../global/downloads';
import { showToast } from '../../global/toasts';

/** Downloads the pending images of `puzzles` in the background and reports failures in a toast. */
export async function downloadImages(puzzles) {
  const failedCount = await startDownloads(puzzles.map((puzzle) => puzzle.id));
  if (failedCount > 0) showToast('backup.missing.failed', { count: failedCount });
}

export function resumeDownloads() {
  return downloadImages([]);
}
