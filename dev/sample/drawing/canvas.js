const JPEG_QUALITY = 0.85;

/** Returns a canvas element. An OffscreenCanvas is unsuitable: it does not antialias clip paths. */
export function createCanvas({ width, height }) {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  // The first call fixes the options. Encoding reads the pixels back, which is slow from a GPU.
  canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  return canvas;
}

/** Returns a copy of `sourceCanvas` scaled to `size`. */
export function copyCanvas(sourceCanvas, size = sourceCanvas) {
  const canvas = createCanvas(size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(sourceCanvas, 0, 0, size.width, size.height);
  return canvas;
}

export async function encodeJpeg(canvas) {
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  return new Uint8Array(await blob.arrayBuffer());
}
