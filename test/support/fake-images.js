// Node has no image codec, so a fake image is the JSON text of { width, height, label }.
// The end-to-end tests cover real decoding and encoding.

export function encodeFakeImage({ width = 2400, height = 1800, label = 'image' } = {}) {
  return new TextEncoder().encode(JSON.stringify({ width, height, label }));
}

export async function readFakeImage(files, uri) {
  return JSON.parse(new TextDecoder().decode(await files.readBytes(uri)));
}

/** Writes a fake image to the cache directory, as the image picker does, and returns its URI. */
export async function writeFakeImage({ files, createId }, image) {
  const uri = `${files.cacheDirectory}${createId()}.jpg`;
  await files.writeBytes(uri, encodeFakeImage(image));
  return uri;
}

/** Returns a `decodeImage` (see device/image-codec.js) for fake images. */
export function createFakeDecoder({ files, createId }) {
  return async function decodeImage(uri) {
    const { width, height, label } = await readFakeImage(files, uri);
    const saveJpeg = (size) => writeFakeImage({ files, createId }, { ...size, label });
    return { width, height, saveJpeg, release() {} };
  };
}
