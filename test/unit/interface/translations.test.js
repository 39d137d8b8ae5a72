import de from '../../../locales/de';
import en from '../../../locales/en';
import es from '../../../locales/es';
import fr from '../../../locales/fr';
import { resolveLocale } from '../../../locales/resolve-locale';
import { createTranslator } from '../../../locales/translator';

/** Returns `messages` with each text replaced by its sorted placeholders, and an empty text by null. */
function toPlaceholders(messages) {
  if (typeof messages === 'string') {
    return messages ? [...new Set(messages.match(/%\{\w+\}/g))].sort() : null;
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, toPlaceholders(value)]),
  );
}

function toDeviceLocales(tags) {
  return tags.map((tag) => {
    const [languageCode, regionCode = null] = tag.split('-');
    return { languageCode, regionCode };
  });
}

const getTranslator = (locale) => createTranslator({ language: locale.slice(0, 2), locale });

test.each(Object.entries({ de, fr, es }))(
  '%s has every English key and placeholder',
  (_, messages) => {
    expect(toPlaceholders(messages)).toEqual(toPlaceholders(en));
  },
);

test.each([
  ['en-US', 0, '0 pieces'],
  ['en-US', 1, '1 piece'],
  ['en-US', 1000, '1,000 pieces'],
  ['de-DE', 1000, '1.000 Teile'],
  ['fr-CA', 0, '0 pièce'],
  ['fr-FR', 2, '2 pièces'],
  ['es-ES', 1, '1 pieza'],
])('%s counts %i as %j', (locale, count, expected) => {
  expect(getTranslator(locale).t('counts.pieces', { count })).toBe(expected);
});

test.each([
  ['en-US', 'Feb 1, 2024'],
  ['en-GB', '1 Feb 2024'],
  ['de-DE', '01.02.2024'],
])('%s writes a date as %s', (locale, expected) => {
  expect(getTranslator(locale).formatDate('2024-02-01')).toBe(expected);
});

test('a title that looks like a placeholder stays text in a message', () => {
  const title = '%{title} $& %{count}';
  expect(getTranslator('en').formatError({ code: 'numberInUse', values: { title } })).toBe(
    `Number already used by ${title}`,
  );
});

test.each([
  ['takes the first supported device language', 'system', ['nl-NL', 'fr-BE', 'en-US'], 'fr-BE'],
  ['falls back to English in the same region', 'system', ['sv-SE'], 'en-SE'],
  ['keeps the region for a chosen language', 'de', ['fr-CH'], 'de-CH'],
  [
    'prefers the region that the device lists for a chosen language',
    'en',
    ['de-DE', 'en-GB'],
    'en-GB',
  ],
  ['works without a region', 'system', ['es'], 'es'],
])('the locale %s', (_, setting, tags, locale) => {
  expect(resolveLocale(setting, toDeviceLocales(tags))).toEqual({
    language: locale.slice(0, 2),
    locale,
  });
});
