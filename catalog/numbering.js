export const MAX_CATALOG_NUMBER = 999_999;

/**
 * Returns a function that yields one unused catalog number per call, in amortized constant time.
 * It yields the highest number plus one; gaps stay, because numbers are written on boxes.
 * Once MAX_CATALOG_NUMBER is in use, it yields the lowest unused number.
 */
export function createNumberAllocator(numbersInUse) {
  let highestNumber = 0;
  for (const number of numbersInUse) highestNumber = Math.max(highestNumber, number);
  let usedNumbers = null;
  let gapNumber = 0;

  return function allocateNumber() {
    if (highestNumber < MAX_CATALOG_NUMBER) {
      highestNumber += 1;
      return highestNumber;
    }
    usedNumbers ??= new Set(numbersInUse);
    do {
      gapNumber += 1;
    } while (usedNumbers.has(gapNumber));
    return gapNumber;
  };
}

export function getNextFreeNumber(puzzles) {
  const allocateNumber = createNumberAllocator(puzzles.map((puzzle) => puzzle.catalogNumber));
  return allocateNumber();
}

/** Returns the puzzle other than `excludedId` that has `catalogNumber`, or undefined. */
export function findNumberConflict(puzzles, catalogNumber, excludedId) {
  return puzzles.find(
    (puzzle) => puzzle.catalogNumber === catalogNumber && puzzle.id !== excludedId,
  );
}
