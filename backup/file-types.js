export const SIGNATURE_LENGTH = 12;

const SIGNATURES = {
  zip: /^PK(?:\x03\x04|\x05\x06)/,
  xls: /^\xd0\xcf\x11\xe0/,
  // JPEG, PNG, GIF, WebP, and HEIC or AVIF.
  image: /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|\0.{3}ftyp)/s,
  pdf: /^%PDF-/,
  // Without a byte order mark, ASCII text in UTF-16 would pass as valid UTF-8.
  utf16: /^\0?(?:[^\0]\0){3}/,
};

/** Returns the key of the SIGNATURES entry that `bytes` start with, or undefined. */
export function getBinaryFileType(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  return Object.keys(SIGNATURES).find((type) => SIGNATURES[type].test(signature));
}
