export const PHOTO_SIZE = { width: 800, height: 600 };

export function createCsvFile(lines) {
  return { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

// Runs in the browser.
function drawJpeg({ width, height, hue = 200 }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${hue} 60% 50%)`;
  context.fillRect(0, 0, width, height);
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Has `page` encode a single-color JPEG. `image` is `{ width, height, hue }`. */
export async function createPhotoFile(page, image = PHOTO_SIZE) {
  const buffer = Buffer.from(await page.evaluate(drawJpeg, image), 'base64');
  return { name: 'box.jpg', mimeType: 'image/jpeg', buffer };
}
