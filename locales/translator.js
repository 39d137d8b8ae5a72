import { I18n } from 'i18n-js';
import { toLocalDate } from '../catalog/dates';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';

/**
 * Returns the messages of `language` ("de") with the number and date formats of `locale` ("de-AT").
 *
 * `t(key, values)` formats numeric values for the locale and selects the plural by `values.count`.
 * Pass years and catalog numbers as strings, since they take no thousands separator.
 */
export function createTranslator({ language, locale }) {
  const numberFormat = new Intl.NumberFormat(locale);
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
  const formatNumber = (number) => numberFormat.format(number);

  const i18n = new I18n({ en, de, fr, es }, { locale: language, enableFallback: true });
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  // The default interpolation makes several passes and would expand "%{count}" inside a user's title.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_, name) =>
      typeof values[name] === 'number' ? formatNumber(values[name]) : values[name],
    );

  return {
    language,
    locale,
    t: (key, values) => i18n.t(key, values),
    formatNumber,
    /** Formats an ISO date, or the local day of an ISO timestamp. */
    formatDate: (isoText) => dateFormat.format(toLocalDate(isoText)),
    /** Translates an AppError or a field error. */
    formatError: ({ code, values }) => i18n.t(`errors.${code}`, values),
  };
}
