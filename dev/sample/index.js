import dayjs from 'dayjs';
import { toIsoDate } from '../../catalog/dates';
import { createPuzzle, NO_IMAGE } from '../../catalog/puzzle';
import { openImageStore } from '../../pictures/image-store';
import { writeChange } from '../../storage/changes';
import { openDatabase } from '../../storage/database';
import { readPuzzles } from '../../storage/puzzles';
import { renderPicture, SAMPLE_PICTURES } from './pictures';
import samplePuzzles from './puzzles.json';

const DAYS_BETWEEN_ADDITIONS = 16;

function getPastDate(daysAgo) {
  return dayjs().subtract(daysAgo, 'day').toDate();
}

function getPastIsoDate(daysAgo) {
  return daysAgo === undefined ? null : toIsoDate(getPastDate(daysAgo));
}

async function storePicture({ files }, imageStore, picture) {
  const { imageBytes, thumbnailBytes } = await renderPicture(SAMPLE_PICTURES.indexOf(picture));
  const imageFile = await imageStore.restoreImage(imageBytes);
  await files.writeBytes(imageStore.getThumbnailUri(imageFile), thumbnailBytes);
  return { imageSource: 'gallery', imageFile };
}

async function createSamplePuzzles(device) {
  const imageStore = await openImageStore(device);
  return Promise.all(
    samplePuzzles.map(async ({ picture, startedDaysAgo, completedDaysAgo, ...fields }, index) => {
      const imageFields = picture ? await storePicture(device, imageStore, picture) : NO_IMAGE;
      const addedDaysAgo = (samplePuzzles.length - index) * DAYS_BETWEEN_ADDITIONS;
      return createPuzzle(
        {
          ...fields,
          ...imageFields,
          id: device.createId(),
          catalogNumber: index + 1,
          startedAt: getPastIsoDate(startedDaysAgo),
          completedAt: getPastIsoDate(completedDaysAgo),
        },
        getPastDate(Math.max(addedDaysAgo, startedDaysAgo ?? 0)),
      );
    }),
  );
}

/** Adds the sample puzzles to the collection on `device` if it is empty. Call it before the app starts. */
export async function fillSampleCollection(device) {
  const database = await openDatabase(device.openConnection);
  try {
    const storedPuzzles = await database.runExclusive(readPuzzles);
    if (storedPuzzles.length > 0) return;
    const puzzles = await createSamplePuzzles(device);
    await database.runExclusive((connection) => writeChange(connection, { puzzles }));
  } finally {
    await database.close();
  }
}
