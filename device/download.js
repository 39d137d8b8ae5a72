import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

const DOWNLOAD_OPTIONS = {
  sessionType: FileSystemSessionType.FOREGROUND,
  // iOS sends a host's cookies back to it unless the request has its own Cookie header.
  headers: Platform.select({ ios: { Cookie: '' }, default: {} }),
};

/**
 * Starts one GET of `url` into `destinationUri`. `response` resolves to `{ status, contentType }`
 * for any HTTP status, or to null after `cancel()`.
 * Only the legacy API reports the status and headers and can also be canceled reliably.
 */
export function startDownload(url, destinationUri, onProgress) {
  const task = createDownloadResumable(url, destinationUri, DOWNLOAD_OPTIONS, (progress) =>
    onProgress(progress.totalBytesWritten, progress.totalBytesExpectedToWrite),
  );

  async function readResponse() {
    const result = await task.downloadAsync();
    if (!result) return null;
    const headerName = Object.keys(result.headers).find((name) => /^content-type$/i.test(name));
    return { status: result.status, contentType: result.headers[headerName] ?? null };
  }

  return { response: readResponse(), cancel: () => task.cancelAsync() };
}
