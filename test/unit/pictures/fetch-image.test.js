import { fetchImage } from '../../../pictures/fetch-image';
import { startTestApp } from '../../support/app';
import { encodeFakeImage, readFakeImage } from '../../support/fake-images';
import { startImageServer } from '../../support/image-server';
import { listAppFiles } from '../../support/stored-images';

let server;
let services;

beforeEach(async () => {
  server = await startImageServer(encodeFakeImage({ width: 3200, height: 2400, label: 'mill' }));
  services = await startTestApp();
});

afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

const fetchPath = (path, options) => fetchImage(server.origin + path, services, options);

/** Starts a download that stalls, and resolves to it once half of the body has arrived. */
function startStalledDownload(signal) {
  return new Promise((resolve) => {
    const download = fetchPath('/stalled', {
      signal,
      onProgress: (fraction) => resolve({ download, fraction }),
    });
  });
}

test.each(['/image', '/redirect'])('%s is stored, scaled like a gallery picture', async (path) => {
  const name = await fetchPath(path);
  const storedImage = await readFakeImage(
    services.device.files,
    services.imageStore.getImageUri(name),
  );
  expect(storedImage).toEqual({ width: 1600, height: 1200, label: 'mill' });
});

test('a picture takes a single request', async () => {
  await fetchPath('/image');
  expect(server.requestCount).toBe(1);
});

test.each([
  ['a 404', '/missing', 'imageHttpError'],
  ['a web page', '/html', 'imageWrongType'],
  ['garbage labeled as a picture', '/garbage', 'imageUndecodable'],
  ['a body that is cut short', '/truncated', 'imageOffline'],
  ['11 MB with a Content-Length', '/large', 'imageTooLarge'],
  ['11 MB without a Content-Length', '/large-chunked', 'imageTooLarge'],
])('%s is refused and leaves no file', async (_, path, code) => {
  await expect(fetchPath(path)).rejects.toMatchObject({ code });
  expect(listAppFiles()).toEqual([]);
});

test('an unreachable server is reported as offline', async () => {
  await server.close();
  await expect(fetchPath('/image')).rejects.toMatchObject({ code: 'imageOffline' });
});

test.each([
  [14_999, 'canceled'],
  [15_000, 'imageTimeout'],
])('a stalled body that is canceled after %i ms ends as %s', async (milliseconds, code) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const controller = new AbortController();
  const { download } = await startStalledDownload(controller.signal);

  jest.advanceTimersByTime(milliseconds);
  controller.abort();

  await expect(download).rejects.toMatchObject({ code });
  expect(listAppFiles()).toEqual([]);
});

test('progress is the share of the body that has arrived', async () => {
  const controller = new AbortController();
  const { download, fraction } = await startStalledDownload(controller.signal);
  controller.abort();
  await Promise.allSettled([download]);

  expect(fraction).toBeCloseTo(0.5, 1);
});
