import { AppError, throwIfAborted, toAppError } from '../catalog/errors';
import { createTemporaryDirectory, deleteTemporaryDirectory } from '../storage/temporary-files';

const TIMEOUT_SECONDS = 15;
const MAX_MEGABYTES = 10;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

function createTooLargeError() {
  return new AppError('imageTooLarge', { maxMegabytes: MAX_MEGABYTES });
}

/** Downloads `url` to `uri`. Settles at the timeout, size cap or abort even if the transport hangs. */
async function downloadWithLimits(device, url, uri, { signal, onProgress }) {
  throwIfAborted(signal);
  let interrupt;
  const interruption = new Promise((_, reject) => {
    interrupt = reject;
  });
  // totalBytes is negative when the response has no Content-Length.
  const download = device.startDownload(url, uri, (receivedBytes, totalBytes) => {
    if (Math.max(receivedBytes, totalBytes) > MAX_BYTES) interrupt(createTooLargeError());
    else if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
  });
  const timer = setTimeout(
    () => interrupt(new AppError('imageTimeout', { seconds: TIMEOUT_SECONDS })),
    TIMEOUT_SECONDS * 1000,
  );
  const handleAbort = () => interrupt(new AppError('canceled'));
  signal?.addEventListener('abort', handleAbort);

  try {
    return await Promise.race([download.response, interruption]);
  } catch (error) {
    throw toAppError(error, 'imageOffline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
    // Also after success: expo-file-system releases its progress listener only on cancel.
    await download.cancel().catch(() => {});
  }
}

/**
 * The app's only network request: downloads the image at `url` into the image store and returns its
 * file name. `options` takes an abort `signal` and `onProgress(fraction)`.
 * Throws imageTimeout, imageTooLarge, imageWrongType, imageOffline, imageHttpError, imageUndecodable,
 * diskFull, saveFailed or canceled.
 */
export async function fetchImage(url, { device, imageStore }, options = {}) {
  const directory = await createTemporaryDirectory(device);
  const uri = `${directory}download`;
  try {
    const { status, contentType } = await downloadWithLimits(device, url, uri, options);
    if (status < 200 || status > 299) throw new AppError('imageHttpError', { status });
    if (!/^image\//i.test(contentType)) throw new AppError('imageWrongType', { contentType });
    // Progress events are throttled, so a fast download can pass the cap between two of them.
    if ((await device.files.getFileSize(uri)) > MAX_BYTES) throw createTooLargeError();
    return await imageStore.importImage(uri);
  } finally {
    await deleteTemporaryDirectory(device.files, directory);
  }
}
