import pLimit from 'p-limit';

const CONCURRENCY = 3;

/**
 * Calls `downloadItem(item)` for each of `items`, a few at a time, until `signal` is aborted.
 * A failure does not stop the queue. Resolves to the number of failures that preceded the abort.
 */
export async function runDownloadQueue(items, downloadItem, { signal, onProgress }) {
  const enqueueDownload = pLimit(CONCURRENCY);
  let settledCount = 0;
  let failedCount = 0;

  async function processItem(item) {
    if (signal.aborted) return;
    try {
      await downloadItem(item);
    } catch {
      if (!signal.aborted) failedCount += 1;
    }
    settledCount += 1;
    onProgress(settledCount);
  }

  await Promise.all(items.map((item) => enqueueDownload(processItem, item)));
  return failedCount;
}
