import { LANGUAGES } from '../catalog/settings';

/**
 * Returns `{ language, locale }` for the language `setting`. `deviceLocales` is expo-localization's
 * list, most preferred first. The locale keeps the device's region, so en-GB dates stay day first.
 */
export function resolveLocale(setting, deviceLocales) {
  const candidates = setting === 'system' ? LANGUAGES : [setting];
  const match = deviceLocales.find(({ languageCode }) => candidates.includes(languageCode));
  const language = match?.languageCode ?? candidates[0];
  const { regionCode } = match ?? deviceLocales[0];
  return { language, locale: regionCode ? `${language}-${regionCode}` : language };
}
