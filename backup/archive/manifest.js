import { AppError } from '../../catalog/errors';
import { SETTING_OPTIONS } from '../../catalog/settings';

const FORMAT_NAME = 'jigshelf-backup';
const FORMAT_VERSION = 1;

/** Returns the valid user preferences in `settings`. The backup timestamps belong to one device. */
function pickPreferences(settings) {
  return Object.fromEntries(
    Object.keys(SETTING_OPTIONS)
      .filter((key) => SETTING_OPTIONS[key].includes(settings?.[key]))
      .map((key) => [key, settings[key]]),
  );
}

function isValidImage(image) {
  return (
    typeof image?.puzzleId === 'string' &&
    typeof image.entryName === 'string' &&
    ['gallery', 'url'].includes(image.source)
  );
}

export function encodeManifest({ images, settings }) {
  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    settings: pickPreferences(settings),
    images: images.map(({ puzzleId, source, entryName }) => ({ puzzleId, source, entryName })),
  };
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes(FORMAT_NAME) ? 'archiveDamaged' : 'archiveForeign';
    throw new AppError(code, {}, { cause });
  }
}

/** Returns `{ images, settings }`. Throws archiveForeign, archiveTooNew or archiveDamaged. */
export function decodeManifest(bytes) {
  const manifest = parseJson(new TextDecoder().decode(bytes));
  if (manifest?.format !== FORMAT_NAME) throw new AppError('archiveForeign');
  const { version, images, settings } = manifest;
  if (version > FORMAT_VERSION) throw new AppError('archiveTooNew', { version });
  if (version !== FORMAT_VERSION || !Array.isArray(images) || !images.every(isValidImage)) {
    throw new AppError('archiveDamaged');
  }
  return { images, settings: pickPreferences(settings) };
}
