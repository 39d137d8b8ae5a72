import { throwIfAborted } from '../catalog/errors';

// Every long step takes `options`: an abort `signal` and `onProgress(fraction)`, both optional.

// A timer can cost a whole frame on a phone, so shorter time slices would mostly wait.
const TIME_SLICE_MILLISECONDS = 40;
const ITEMS_PER_CHECKPOINT = 200;

/** Returns the options of a sub-step whose progress spans the fractions `start` to `end`. */
export function scaleProgress({ signal, onProgress } = {}, start, end) {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Reports `fraction`, lets the interface render and handle input, and throws if aborted. */
export async function yieldToEventLoop({ signal, onProgress } = {}, fraction) {
  onProgress?.(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}

/** Returns an async function that takes a fraction and yields once a time slice has elapsed. */
export function createCheckpoint(options = {}) {
  let sliceStartTime = Date.now();
  return async function passCheckpoint(fraction) {
    throwIfAborted(options.signal);
    if (Date.now() - sliceStartTime < TIME_SLICE_MILLISECONDS) return;
    await yieldToEventLoop(options, fraction);
    sliceStartTime = Date.now();
  };
}

/** Calls the synchronous `callback(item, index)` for each of `items` without blocking the interface. */
export async function forEachInSlices(items, options, callback) {
  const passCheckpoint = createCheckpoint(options);
  for (let index = 0; index < items.length; index += 1) {
    if (index % ITEMS_PER_CHECKPOINT === 0) await passCheckpoint(index / items.length);
    callback(items[index], index);
  }
}

/** Like forEachInSlices, but awaits each call of the asynchronous `callback(item)`. */
export async function forEachInSeries(items, options, callback) {
  const passCheckpoint = createCheckpoint(options);
  for (let index = 0; index < items.length; index += 1) {
    await passCheckpoint(index / items.length);
    await callback(items[index]);
  }
}
