// "1000", "1000.0", "1000,00"
const PLAIN_INTEGER = /^(\d+)(?:[.,]0+)?$/;
// "1,000", "1.000", "1 000", "1'000", "1.000,00"
const GROUPED_INTEGER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]0+)?$/;
// "1.00E+03", "1,5E3"
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d{1,2}$/i;

/**
 * Parses a non-negative integer as people and spreadsheets write it. Returns null for other text.
 * A separator before exactly three digits groups thousands, so "1.000" is 1000 and never 1.
 */
export function parseInteger(text) {
  const match = GROUPED_INTEGER.exec(text) ?? PLAIN_INTEGER.exec(text);
  if (match) return Number(match[1].replace(/\D/g, ''));
  if (!SCIENTIFIC_NOTATION.test(text)) return null;
  const number = Number(text.replace(',', '.'));
  return Number.isInteger(number) ? number : null;
}

// "1000 pcs", "1000-piece", "500 (round)". The suffix must not contain a second number.
const NUMBER_WITH_UNIT = /^(.*\d)[\s(-]*(\p{L}\D*)$/u;
// Suffixes that change the value: the multiplier in "2k", or the letter O typed for 0 in "1OOO".
const NUMERIC_SUFFIX = /^(?:k|mil|mille|tausend|thousand|tsd|o+)\b/i;

/** Parses an integer that a unit may follow, such as "1.000 Teile". Returns null for other text. */
export function parseQuantity(text) {
  const [, numberText = text, unit = ''] = NUMBER_WITH_UNIT.exec(text) ?? [];
  return NUMERIC_SUFFIX.test(unit) ? null : parseInteger(numberText);
}
