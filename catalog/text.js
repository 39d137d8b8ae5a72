// On Android, normalize() calls into Java, so printable ASCII bypasses it.
const PRINTABLE_ASCII = /^[ -~]*$/;
const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const TABS_AND_NO_BREAK_SPACES = /[\t\u00a0\u202f]/g;
// With the u flag, the surrogate range matches only unpaired surrogates, which UTF-8 cannot encode.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\ufeff\ud800-\udfff]/gu;
const APOSTROPHES = /['`´‘’‛ʼ′]/g;

// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns the stored form of `text`: trimmed, NFC and without control characters. */
export function normalizeText(text, { isMultiline = false } = {}) {
  if (PRINTABLE_ASCII.test(text)) return text.trim();
  return text
    .replace(LINE_BREAKS, isMultiline ? '\n' : ' ')
    .replace(TABS_AND_NO_BREAK_SPACES, ' ')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

/** Returns the search form of `text`: lower case, without diacritics or apostrophes. */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '');
  if (PRINTABLE_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}

/** Returns `text` without spaces and punctuation, so that "b-07" and "b 07" are both "b07". */
export function removeSeparators(text) {
  return text.replace(/[\s\p{P}]/gu, '');
}

/** Returns the key under which series or manufacturer names that differ only in case are equal. */
export function getNameKey(name) {
  return name === null ? null : name.toLowerCase();
}
