import { decodeImage } from '../../../device/image-codec';
import { CACHE_DIRECTORY, disk } from '../../support/native/disk';
import {
  readImageFile,
  saveImageSpy,
  unreleasedObjects,
  writeImageFile,
} from '../../support/native/image-manipulator';

const SOURCE_SIZE = { width: 4000, height: 3000 };
const OUTPUT_SIZE = { width: 1600, height: 1200 };
const QUALITY = 0.85;

test('a failed decode leaves no native object', async () => {
  await expect(decodeImage(`${CACHE_DIRECTORY}missing.jpg`)).rejects.toThrow('ENOENT');
  expect(unreleasedObjects.size).toBe(0);
});

describe('a decoded bitmap', () => {
  let bitmap;

  beforeEach(async () => {
    bitmap = await decodeImage(writeImageFile(SOURCE_SIZE));
  });

  test('has the size of the source', () => {
    expect(bitmap).toMatchObject(SOURCE_SIZE);
  });

  test('saveJpeg writes a file of the given size', async () => {
    const uri = await bitmap.saveJpeg(OUTPUT_SIZE, QUALITY);
    expect(await readImageFile(uri)).toMatchObject(OUTPUT_SIZE);
  });

  test('saveJpeg encodes a JPEG at the given quality', async () => {
    await bitmap.saveJpeg(OUTPUT_SIZE, QUALITY);
    expect(saveImageSpy).toHaveBeenCalledWith({ format: 'jpeg', compress: QUALITY });
  });

  test('can be saved again in another size', async () => {
    const thumbnailSize = { width: 480, height: 360 };
    await bitmap.saveJpeg(OUTPUT_SIZE, QUALITY);
    const uri = await bitmap.saveJpeg(thumbnailSize, QUALITY);
    expect(await readImageFile(uri)).toMatchObject(thumbnailSize);
  });

  test('release after a save leaves no native object', async () => {
    await bitmap.saveJpeg(OUTPUT_SIZE, QUALITY);
    bitmap.release();
    expect(unreleasedObjects.size).toBe(0);
  });

  test('release after a failed save leaves no native object', async () => {
    disk.isFull = true;
    await expect(bitmap.saveJpeg(OUTPUT_SIZE, QUALITY)).rejects.toThrow('ENOSPC');
    bitmap.release();
    expect(unreleasedObjects.size).toBe(0);
  });
});
