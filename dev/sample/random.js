/** Returns a deterministic generator (a 32-bit linear congruential one) for the integer `seed`. */
export function createRandom(seed) {
  // Consecutive seeds would otherwise start with nearly equal values.
  let state = Math.imul(seed + 1, 0x9e3779b1);

  /** Returns a number from `min` (inclusive) to `max` (exclusive). */
  function getNumber(min = 0, max = 1) {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  function getInteger(min, max) {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
