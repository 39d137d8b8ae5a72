import { getStoredSize, getThumbnailSize } from '../../pictures/scaling';
import { copyCanvas, createCanvas, encodeJpeg } from './drawing/canvas';
import { createSurface } from './drawing/surface';
import { PAINTERS } from './painters';
import samplePuzzles from './puzzles.json';
import { createRandom } from './random';

const FORMAT_SIZES = {
  landscape: { width: 1400, height: 1050 },
  portrait: { width: 1050, height: 1400 },
  square: { width: 1200, height: 1200 },
  panorama: { width: 1600, height: 640 },
};

export const SAMPLE_PICTURES = samplePuzzles.flatMap(({ picture }) => picture ?? []);

/**
 * Renders picture `index` and resolves to the JPEG bytes `{ imageBytes, thumbnailBytes }`. An index
 * past the end of SAMPLE_PICTURES repeats a subject with another seed. `size` is `{ width, height }`
 * in pixels, is capped like any stored image, and defaults to the picture's own format.
 */
export async function renderPicture(index, size) {
  const { painter, palette, format } = SAMPLE_PICTURES[index % SAMPLE_PICTURES.length];
  const { draw, palettes } = PAINTERS[painter];
  const storedSize = getStoredSize(size ?? FORMAT_SIZES[format]);
  const canvas = createCanvas(storedSize);
  draw({ surface: createSurface(canvas), random: createRandom(index), palette: palettes[palette] });
  const thumbnailCanvas = copyCanvas(canvas, getThumbnailSize(storedSize));
  const [imageBytes, thumbnailBytes] = await Promise.all([canvas, thumbnailCanvas].map(encodeJpeg));
  return { imageBytes, thumbnailBytes };
}
