import * as fc from 'fast-check';
import { createNumberAllocator, getNextFreeNumber } from '../../../catalog/numbering';

test.each([
  ['is 1 in an empty collection', [], 1],
  ['follows the highest number and leaves gaps', [7, 2], 8],
  ['is the lowest free one once 999,999 is taken', [1, 2, 4, 999_999], 3],
])('the next number %s', (_, numbers, expected) => {
  expect(getNextFreeNumber(numbers.map((catalogNumber) => ({ catalogNumber })))).toBe(expected);
});

test('allocated numbers are unique and within the limit', () => {
  const number = fc.oneof(
    fc.integer({ min: 1, max: 20 }),
    fc.integer({ min: 999_990, max: 999_999 }),
  );
  fc.assert(
    fc.property(fc.uniqueArray(number), (numbersInUse) => {
      const allocateNumber = createNumberAllocator(numbersInUse);
      const allNumbers = numbersInUse.concat(Array.from({ length: 30 }, allocateNumber));
      expect(new Set(allNumbers.filter((value) => value >= 1 && value <= 999_999)).size).toBe(
        allNumbers.length,
      );
    }),
  );
});
