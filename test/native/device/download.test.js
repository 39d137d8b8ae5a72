import { FileSystemSessionType } from 'expo-file-system/legacy';
import { startDownload } from '../../../device/download';
import { CACHE_DIRECTORY } from '../../support/native/disk';
import { expoModules } from '../../support/native/expo-modules';
import { describePlatform } from '../../support/native/platforms';

const IMAGE_URL = 'https://example.com/box.png';
const DESTINATION_URI = `${CACHE_DIRECTORY}download`;
const nativeModule = expoModules.ExponentFileSystem;

/** Starts a download. `nativeTask` holds the native call's arguments and settles its promise. */
function startTestDownload() {
  let nativeTask;
  nativeModule.downloadResumableStartAsync.mockImplementationOnce(
    (url, uri, uuid, options) =>
      new Promise((resolve, reject) => {
        nativeTask = { url, uri, uuid, options, resolve, reject };
      }),
  );
  nativeModule.networkTaskCancelAsync.mockImplementation(async (uuid) => {
    if (uuid === nativeTask.uuid) nativeTask.resolve(null);
  });
  const onProgress = jest.fn();
  const download = startDownload(IMAGE_URL, DESTINATION_URI, onProgress);
  return { download, nativeTask, onProgress };
}

function emitProgress({ uuid }, totalBytesWritten, totalBytesExpectedToWrite) {
  const data = { totalBytesWritten, totalBytesExpectedToWrite };
  nativeModule.emit('expo-file-system.downloadProgress', { uuid, data });
}

test('downloads the URL to the destination in a foreground session', () => {
  expect(startTestDownload().nativeTask).toMatchObject({
    url: IMAGE_URL,
    uri: DESTINATION_URI,
    options: { sessionType: FileSystemSessionType.FOREGROUND },
  });
});

test.each(['Content-Type', 'content-type'])('reads the header "%s"', async (headerName) => {
  const { download, nativeTask } = startTestDownload();
  nativeTask.resolve({
    status: 200,
    headers: { 'X-Content-Type-Options': 'nosniff', [headerName]: 'image/png' },
  });
  expect(await download.response).toEqual({ status: 200, contentType: 'image/png' });
});

test('contentType is null without the header', async () => {
  const { download, nativeTask } = startTestDownload();
  nativeTask.resolve({ status: 200, headers: {} });
  expect((await download.response).contentType).toBeNull();
});

test('resolves for an HTTP error status', async () => {
  const { download, nativeTask } = startTestDownload();
  nativeTask.resolve({ status: 404, headers: {} });
  expect((await download.response).status).toBe(404);
});

test('rejects for a network failure', async () => {
  const { download, nativeTask } = startTestDownload();
  nativeTask.reject(new Error('Unable to resolve host'));
  await expect(download.response).rejects.toThrow('Unable to resolve host');
});

test('reports the received and total byte counts', () => {
  const { nativeTask, onProgress } = startTestDownload();
  emitProgress(nativeTask, 10, 40);
  expect(onProgress).toHaveBeenCalledWith(10, 40);
});

test('resolves to null after cancel', async () => {
  const { download } = startTestDownload();
  await download.cancel();
  expect(await download.response).toBeNull();
});

test('reports no progress after cancel', async () => {
  const { download, nativeTask, onProgress } = startTestDownload();
  await download.cancel();
  emitProgress(nativeTask, 10, 40);
  expect(onProgress).not.toHaveBeenCalled();
});

describePlatform('ios', () => {
  test('overrides the stored cookies', () => {
    expect(startTestDownload().nativeTask.options.headers).toEqual({ Cookie: '' });
  });
});
