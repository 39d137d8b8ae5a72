import * as fc from 'fast-check';
import { parseField, TEXT_INPUT_FIELDS } from '../../../catalog/fields';
import { TODAY } from '../../support/puzzles';

const parseInput = (field, input) => parseField(field, input, TODAY);

describe('text', () => {
  test.each(['', '   ', '\n\t', '\u0000'])('the blank title %j is an error', (input) => {
    expect(parseInput('title', input).error.code).toBe('required');
  });

  test('a blank optional field is empty', () => {
    expect(parseInput('series', '  ')).toEqual({ value: null });
  });

  describe.each([
    ['title', 120],
    ['series', 80],
    ['manufacturer', 80],
    ['boxNumber', 30],
    ['notes', 5000],
  ])('%s', (field, maxLength) => {
    test(`holds ${maxLength} characters after trimming`, () => {
      expect(parseInput(field, ` ${'a'.repeat(maxLength)} `)).toEqual({
        value: 'a'.repeat(maxLength),
      });
    });

    test('is refused with one more', () => {
      expect(parseInput(field, 'a'.repeat(maxLength + 1)).error).toEqual({
        code: 'tooLong',
        values: { maxLength },
      });
    });
  });

  test('an emoji counts as one character', () => {
    expect(parseInput('title', '🧩'.repeat(120))).toEqual({ value: '🧩'.repeat(120) });
  });

  test('accents are stored composed', () => {
    expect(parseInput('title', 'E\u0301tage\u0300re').value).toBe('\u00c9tag\u00e8re');
  });

  test('a line break in a title becomes a space', () => {
    expect(parseInput('title', 'Old\r\nMill').value).toBe('Old Mill');
  });

  test('a no-break space from a web page becomes a plain space', () => {
    expect(parseInput('series', 'Coastal\u00a0Towns').value).toBe('Coastal Towns');
  });

  test('notes keep their line breaks', () => {
    expect(parseInput('notes', 'One\r\nTwo\rThree').value).toBe('One\nTwo\nThree');
  });

  test('control characters and unpaired surrogates are dropped', () => {
    expect(parseInput('title', 'Old\u0000 Mill\ud83e').value).toBe('Old Mill');
  });

  test('a box number keeps its leading zeros', () => {
    expect(parseInput('boxNumber', '007').value).toBe('007');
  });
});

describe('numbers', () => {
  test.each([
    '1000',
    '1,000',
    '1.000',
    '1 000',
    '1\u202f000',
    "1'000",
    '1000.0',
    '1.000,00',
    '1.00E+03',
    '1000 pcs',
    '1.000 Teile',
    '1000-piece',
  ])('%j pieces is 1000', (input) => {
    expect(parseInput('pieceCount', input)).toEqual({ value: 1000 });
  });

  test.each(['1.5', '1,00,0', '1 2', '0x10', '500 or 1000', '2k', '1OOO', '-5', 'many'])(
    '%j is not a piece count',
    (input) => {
      expect(parseInput('pieceCount', input).error.code).toBe('notInteger');
    },
  );

  describe.each([
    ['pieceCount', 1, 60_000],
    ['year', 1700, 2028],
    ['catalogNumber', 1, 999_999],
  ])('%s', (field, min, max) => {
    test.each([min, max])('accepts %i', (number) => {
      expect(parseInput(field, String(number))).toEqual({ value: number });
    });

    test.each([min - 1, max + 1])('refuses %i', (number) => {
      expect(parseInput(field, String(number)).error.code).toBe('outOfRange');
    });
  });

  test('a piece count reads back as any supported locale formats it', () => {
    const locale = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60_000 }), locale, (count, localeTag) => {
        expect(parseInput('pieceCount', count.toLocaleString(localeTag))).toEqual({ value: count });
      }),
    );
  });
});

describe('image URL', () => {
  test.each(['http://example.com/a.jpg', 'HTTPS://example.com/a.jpg', 'http://localhost:8080/a'])(
    'accepts %s',
    (url) => {
      expect(parseInput('imageUrl', url)).toEqual({ value: url });
    },
  );

  test.each(['example.com/a.jpg', 'ftp://example.com/a.jpg', 'file:///a.jpg', 'https://'])(
    'refuses %s',
    (url) => {
      expect(parseInput('imageUrl', url).error.code).toBe('invalidUrl');
    },
  );
});

test('an accepted value is accepted again unchanged', () => {
  const input = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'binary-ascii' }),
    fc.nat(3000).map(String),
  );
  fc.assert(
    fc.property(fc.constantFrom(...TEXT_INPUT_FIELDS), input, (field, text) => {
      const { value } = parseInput(field, text);
      fc.pre(value !== undefined && value !== null);
      expect(parseInput(field, String(value))).toEqual({ value });
    }),
    { numRuns: 1000 },
  );
});
