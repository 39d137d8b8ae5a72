import { getPuzzles } from '../../../global/collection';
import {
  downloadPuzzleImage,
  pauseDownloads,
  startDownloads,
  stopDownloads,
  useDownloadStore,
} from '../../../global/downloads';
import { deletePuzzles, editPuzzles } from '../../../global/puzzle-edits';
import { startTestApp } from '../../support/app';
import { encodeFakeImage } from '../../support/fake-images';
import { startImageServer } from '../../support/image-server';
import { buildPuzzles } from '../../support/puzzles';
import { getImagePaths, listAppFiles, storePhoto } from '../../support/stored-images';

let server;

beforeEach(async () => {
  server = await startImageServer(encodeFakeImage());
});

afterEach(() => server.close());

async function startAppWithUrls(paths) {
  const puzzles = buildPuzzles(
    paths.map((path) => ({ imageSource: 'url', imageUrl: server.origin + path })),
  );
  await startTestApp({ puzzles });
  return puzzles.map((puzzle) => puzzle.id);
}

/** Runs `action(id)` while the download of the only puzzle's picture is in flight. */
async function runDuringDownload(action) {
  const [id] = await startAppWithUrls(['/held']);
  const download = downloadPuzzleImage(getPuzzles()[0]);
  await server.waitForRequests(1);
  await action(id);
  server.releaseHeldRequests();
  await download;
}

describe('a slow download', () => {
  test('does not overwrite a picture that was chosen later', async () => {
    let photo;
    await runDuringDownload(async (id) => {
      photo = await storePhoto();
      await editPuzzles([id], () => photo);
    });
    expect(getPuzzles()).toMatchObject([photo]);
    expect(listAppFiles()).toEqual(getImagePaths([photo.imageFile]));
  });

  test('does not bring back a deleted puzzle', async () => {
    await runDuringDownload((id) => deletePuzzles([id]));
    expect(getPuzzles()).toEqual([]);
    expect(listAppFiles()).toEqual([]);
  });

  test('keeps an edit that was made meanwhile', async () => {
    await runDuringDownload((id) => editPuzzles([id], () => ({ title: 'Renamed' })));
    expect(getPuzzles()).toMatchObject([{ title: 'Renamed', imageFile: expect.any(String) }]);
  });
});

describe('background downloads', () => {
  test('continue after a failure and count it', async () => {
    const failedCount = await startDownloads(
      await startAppWithUrls(['/missing', '/image', '/html', '/image']),
    );
    expect(failedCount).toBe(2);
    expect(getPuzzles().map((puzzle) => puzzle.imageFile !== null)).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  test('do not count as an edit for a later merge', async () => {
    const ids = await startAppWithUrls(['/image']);
    const [{ updatedAt }] = getPuzzles();
    await startDownloads(ids);
    expect(getPuzzles()).toMatchObject([{ updatedAt, imageFile: expect.any(String) }]);
  });

  test('that were paused for an import preview continue afterwards', async () => {
    startDownloads(await startAppWithUrls(['/image']));
    await pauseDownloads();
    expect(getPuzzles()).toMatchObject([{ imageFile: null }]);

    await startDownloads([]);

    expect(getPuzzles()).toMatchObject([{ imageFile: expect.any(String) }]);
  });

  test('are not restarted by a call that adds nothing', async () => {
    const completion = startDownloads(await startAppWithUrls(['/held']));
    await server.waitForRequests(1);

    startDownloads([]);
    server.releaseHeldRequests();
    await completion;

    expect(getPuzzles()).toMatchObject([{ imageFile: expect.any(String) }]);
  });

  test('run three at a time and start no more after Stop', async () => {
    startDownloads(await startAppWithUrls(Array(10).fill('/held')));
    await server.waitForRequests(3);

    await stopDownloads();

    expect(server.requestCount).toBe(3);
    expect(useDownloadStore.getState().totalCount).toBe(0);
  });
});
