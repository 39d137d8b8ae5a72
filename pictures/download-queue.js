const CONCURRENCY = 3;

/**
 * Calls `downloadItem(item)` for each of `items`, a few at a time, until `signal` is aborted.
 * A failure does not stop the queue. Resolves to the number of failures that preceded the abort.
 */
export async function runDownloadQueue(items, downloadItem, { signal, onProgress }) {
  let nextIndex = 0;
  let settledCount = 0;
  let failedCount = 0;

  async function runWorker() {
    while (nextIndex < items.length && !signal.aborted) {
      const item = items[nextIndex];
      nextIndex += 1;
      try {
        await downloadItem(item);
      } catch {
        if (!signal.aborted) failedCount += 1;
      }
      settledCount += 1;
      onProgress(settledCount);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return failedCount;
}
