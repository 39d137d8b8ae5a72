import * as fc from 'fast-check';
import { NO_IMAGE } from '../../../catalog/puzzle';
import { getPuzzles } from '../../../global/collection';
import { discardImage, pickImage } from '../../../global/images';
import { addPuzzle, deletePuzzles, editPuzzles } from '../../../global/puzzle-edits';
import { useStartupStore } from '../../../global/startup';
import { writeDraft } from '../../../storage/drafts';
import { startTestApp } from '../../support/app';
import { readFakeImage, writeFakeImage } from '../../support/fake-images';
import { getImagePaths, listAppFiles, storePhoto } from '../../support/stored-images';

async function addPuzzleWithPhoto(catalogNumber = 1) {
  return addPuzzle({ catalogNumber, title: 'Old Mill', ...(await storePhoto()) });
}

describe('storing a picture', () => {
  test("leaves the picture and its thumbnail, and not the picker's copy", async () => {
    await startTestApp();
    const { imageFile } = await storePhoto();
    expect(listAppFiles()).toEqual(getImagePaths([imageFile]));
  });

  test('on a full disk fails and leaves no file', async () => {
    const { device } = await startTestApp();
    jest.spyOn(device.files, 'getFreeSpace').mockResolvedValue(1000);
    await expect(storePhoto()).rejects.toMatchObject({ code: 'diskFull' });
    expect(listAppFiles()).toEqual([]);
  });

  test('a missing thumbnail is made again', async () => {
    const { device, imageStore } = await startTestApp();
    const { imageFile } = await storePhoto({ label: 'mill' });
    const thumbnailUri = imageStore.getThumbnailUri(imageFile);
    await device.files.deleteFile(thumbnailUri);

    await imageStore.ensureThumbnail(imageFile);

    expect(await readFakeImage(device.files, thumbnailUri)).toEqual({
      width: 480,
      height: 360,
      label: 'mill',
    });
  });
});

describe('at start-up', () => {
  test('files that no puzzle names are deleted', async () => {
    const { device } = await startTestApp();
    const { imageFile } = await addPuzzleWithPhoto();
    await storePhoto();

    await startTestApp({ device });

    expect(listAppFiles()).toEqual(getImagePaths([imageFile]));
  });

  test('the photos of a lost database are kept, on later starts too', async () => {
    const { device } = await startTestApp();
    const { imageFile } = await addPuzzleWithPhoto();
    await device.files.deleteFile(`${device.files.rootDirectory}/jigshelf.db`);

    await startTestApp({ device });
    await startTestApp({ device });

    expect(listAppFiles()).toEqual([`documents/recovered-images/${imageFile}`]);
  });

  test('nothing is deleted if the puzzles cannot be read', async () => {
    const { device, database } = await startTestApp();
    const { imageFile } = await addPuzzleWithPhoto();
    await database.runExclusive((connection) =>
      connection.execAsync('ALTER TABLE puzzles RENAME TO unreadable'),
    );

    await expect(startTestApp({ device })).rejects.toMatchObject({ code: 'databaseUnreadable' });

    expect(listAppFiles()).toEqual(getImagePaths([imageFile]));
  });
});

describe('the editor draft', () => {
  test('and its picture survive the app being killed while the picker is open', async () => {
    const { device } = await startTestApp();
    const draft = { values: { title: 'Old Mill', imageFile: (await storePhoto()).imageFile } };
    await new Promise((resolve) => {
      device.imagePicker = {
        requestPermission: async () => true,
        pickImage: () => new Promise(() => resolve()),
      };
      pickImage('camera', draft);
    });

    await startTestApp({ device });

    expect(useStartupStore.getState().draft).toEqual(draft);
    expect(listAppFiles()).toEqual(getImagePaths([draft.values.imageFile]));
  });

  test('is not recovered once its picture has been deleted', async () => {
    const { device, database } = await startTestApp();
    await database.runExclusive((connection) =>
      writeDraft(connection, { values: { imageFile: 'replaced.jpg' } }),
    );

    await startTestApp({ device });

    expect(useStartupStore.getState().draft).toBeNull();
  });

  test('is gone once the picker has returned', async () => {
    const { device } = await startTestApp();
    device.imagePicker = {
      requestPermission: async () => true,
      pickImage: () => writeFakeImage(device),
    };
    await pickImage('gallery', { values: { imageFile: null } });

    await startTestApp({ device });

    expect(useStartupStore.getState().draft).toBeNull();
  });
});

test('after any adds, replacements, cancellations, failures and deletions, the files are exactly those that the rows name', async () => {
  // Like the editor: a picked file is discarded on leaving, whether or not it was saved.
  async function editWithNewPhoto(save) {
    const photo = await storePhoto();
    await save(photo);
    await discardImage(photo.imageFile);
  }
  const operations = {
    add: (_, catalogNumber) =>
      editWithNewPhoto((photo) => addPuzzle({ catalogNumber, title: 'New', ...photo })),
    replace: (id) => editWithNewPhoto((photo) => editPuzzles([id], () => photo)),
    cancel: () => editWithNewPhoto(() => {}),
    fail: (id) =>
      editWithNewPhoto((photo) =>
        Promise.allSettled([editPuzzles([id], () => ({ ...photo, title: '' }))]),
      ),
    remove: (id) => editPuzzles([id], () => NO_IMAGE),
    delete: (id) => deletePuzzles([id]),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat());

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      await startTestApp();
      await addPuzzleWithPhoto(100);
      for (const [index, [name, choice]] of steps.entries()) {
        const puzzles = getPuzzles();
        await operations[name](puzzles[choice % puzzles.length]?.id, index + 1);
      }
      expect(listAppFiles()).toEqual(
        getImagePaths(getPuzzles().flatMap((puzzle) => puzzle.imageFile ?? [])),
      );
    }),
    { numRuns: 40 },
  );
});
