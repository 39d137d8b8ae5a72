import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';

/**
 * Starts one GET of `url` into `destinationUri`. `response` resolves to `{ status, contentType }`
 * for any HTTP status, or to null after `cancel()`.
 * Only the legacy API reports the status and headers and can also be canceled reliably.
 */
export function startDownload(url, destinationUri, onProgress) {
  const task = createDownloadResumable(
    url,
    destinationUri,
    { sessionType: FileSystemSessionType.FOREGROUND },
    (progress) => onProgress(progress.totalBytesWritten, progress.totalBytesExpectedToWrite),
  );

  async function readResponse() {
    const result = await task.downloadAsync();
    if (!result) return null;
    const headerName = Object.keys(result.headers).find((name) => /^content-type$/i.test(name));
    return { status: result.status, contentType: result.headers[headerName] ?? null };
  }

  return { response: readResponse(), cancel: () => task.cancelAsync() };
}
