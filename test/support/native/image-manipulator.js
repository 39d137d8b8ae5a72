// The native module behind expo-image-manipulator, for the images of ../fake-images.js.
import { randomUUID } from 'node:crypto';
import { encodeFakeImage, readFakeImage } from '../fake-images';
import { CACHE_DIRECTORY, disk } from './disk';

/** The contexts and images that still hold native memory. */
export const unreleasedObjects = new Set();

/** Records the options of every `saveAsync` call. */
export const saveImageSpy = jest.fn();

export function readImageFile(uri) {
  return readFakeImage({ readBytes: disk.readFile }, uri);
}

/** Writes a fake image to the cache directory and returns its URI. */
export function writeImageFile(image) {
  const uri = `${CACHE_DIRECTORY}${randomUUID()}.jpg`;
  disk.writeFile(uri, encodeFakeImage(image));
  return uri;
}

class SharedObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  assertNotReleased() {
    if (!unreleasedObjects.has(this)) {
      throw new Error(`${this.constructor.name} was used after release()`);
    }
  }

  release() {
    unreleasedObjects.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(image) {
    super();
    this.image = image;
    this.width = image.width;
    this.height = image.height;
  }

  async getImage() {
    // Native work starts after the call has returned, so a release() that does not await it fails.
    await Promise.resolve();
    this.assertNotReleased();
    return this.image;
  }

  async saveAsync(options) {
    saveImageSpy(options);
    return { uri: writeImageFile(await this.getImage()) };
  }
}

class Context extends SharedObject {
  constructor(source) {
    super();
    this.source = source;
  }

  resize({ width, height }) {
    this.size = { width, height };
    return this;
  }

  async renderAsync() {
    const { source } = this;
    const image = await (source instanceof ImageRef ? source.getImage() : readImageFile(source));
    this.assertNotReleased();
    return new ImageRef({ ...image, ...this.size });
  }
}

export const imageManipulatorModule = { manipulate: (source) => new Context(source) };
