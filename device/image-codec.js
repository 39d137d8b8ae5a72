import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function renderContext(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Decodes the image at `uri`, upright. `saveJpeg` encodes from pixels, so the cache file whose URI it
 * returns has no EXIF or GPS data. The caller must `release()` the bitmap.
 */
export async function decodeImage(uri) {
  const bitmap = await renderContext(ImageManipulator.manipulate(uri));

  async function saveJpeg(size, quality) {
    const resizedBitmap = await renderContext(ImageManipulator.manipulate(bitmap).resize(size));
    try {
      const result = await resizedBitmap.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return result.uri;
    } finally {
      resizedBitmap.release();
    }
  }

  return { width: bitmap.width, height: bitmap.height, saveJpeg, release: () => bitmap.release() };
}
