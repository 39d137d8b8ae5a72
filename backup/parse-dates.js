import de from 'dayjs/locale/de';
import en from 'dayjs/locale/en';
import es from 'dayjs/locale/es';
import fr from 'dayjs/locale/fr';
import { getYear } from '../catalog/dates';
import { foldText } from '../catalog/text';

// Trying each format with dayjs would cost one strict parse per format and cell, which is too slow
// on Hermes for a large file.

const MAX_DATE_LENGTH = 60;
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_NAMES = [en, de, fr, es]
  .flatMap(({ months }) =>
    months.map((name, index) => ({ name: foldText(name), month: index + 1 })),
  )
  // German Excel's abbreviation of "März" is not a prefix of it.
  .concat({ name: 'mrz', month: 3 });
// "tuesday, " in a spreadsheet's long date format.
const WEEKDAY_PREFIX = new RegExp(
  `^(?:${[en, de, fr, es].flatMap(({ weekdays }) => weekdays.map(foldText)).join('|')}),? `,
);
// What LibreOffice and Google Sheets show for a date formula that refers to an empty cell.
const ZERO_DATE = '1899-12-30';

// "2024-02-20", "2024/2/20"
const YEAR_FIRST_DATE = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$/;
// "20.02.2024", "2/20/24", "20-02-2024". In "24-02-20" either end could be the year.
const YEAR_LAST_DATE = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|(?<!-)\d\d)$/;
// "20 feb 2024", "20-feb-24", "1er mars 2024", "20 de febrero de 2024"
const DAY_MONTH_NAME_DATE =
  /^(\d{1,2})(?:st|nd|rd|th|er)?[ ./-]+(?:de )?([a-z]{3,})[ .,/-]+(?:de )?(\d{4}|\d\d)$/;
// "february 20, 2024"
const MONTH_NAME_DAY_DATE = /^([a-z]{3,})[ .]+(\d{1,2})(?:st|nd|rd|th)?[ ,]+(\d{4})$/;
// "T10:02:00.000Z", " 6:40 PM", " 6:40 p. m.", " 10:02:00 +01:00"
const TIME_SUFFIX =
  /(?:T|,?\s+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s?(?:([AP])\.?\s?M\.?)?\s?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?$/i;
const STORED_TIMESTAMP = /^(\d{4})-(\d\d)-(\d\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function padNumber(number) {
  return String(number).padStart(2, '0');
}

function isCalendarDate(year, month, day) {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return day >= 1 && day <= (month === 2 && isLeapYear ? 29 : DAYS_PER_MONTH[month - 1]);
}

/** A two-digit year is the latest such year that is not after next year. */
function expandYear(yearText, today) {
  if (yearText.length === 4) return Number(yearText);
  const maxYear = getYear(today) + 1;
  return maxYear - ((maxYear - Number(yearText)) % 100);
}

function buildIsoDate(yearText, month, day, today) {
  const year = expandYear(yearText, today);
  if (year < 1000 || !isCalendarDate(year, Number(month), Number(day))) return null;
  const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
  return date === ZERO_DATE ? null : date;
}

function findMonth(prefix) {
  const months = MONTH_NAMES.filter(({ name }) => name.startsWith(prefix)).map(
    ({ month }) => month,
  );
  return new Set(months).size === 1 ? months[0] : null;
}

function parseUnambiguousDate(dateText, today) {
  const yearFirst = YEAR_FIRST_DATE.exec(dateText);
  if (yearFirst) return buildIsoDate(yearFirst[1], yearFirst[3], yearFirst[4], today);
  const dayFirstText = foldText(dateText)
    .replace(/\s/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace(MONTH_NAME_DAY_DATE, '$2 $1 $3');
  const [, day, monthName, year] = DAY_MONTH_NAME_DATE.exec(dayFirstText) ?? [];
  return day ? buildIsoDate(year, findMonth(monthName), day, today) : null;
}

/**
 * Parses the date in `text` under both date orders and ignores a time after it. Returns
 * `{ dayFirst, monthFirst }`, each an ISO date or null. `isDotted` marks the form "03.04.2024",
 * which is day first under either order.
 */
export function parseDateCandidates(text, today) {
  if (text.length > MAX_DATE_LENGTH) return { dayFirst: null, monthFirst: null };
  const dateText = text.replace(TIME_SUFFIX, '');
  const [, first, separator, second, year] = YEAR_LAST_DATE.exec(dateText) ?? [];
  if (!separator) {
    const date = parseUnambiguousDate(dateText, today);
    return { dayFirst: date, monthFirst: date };
  }
  const dayFirst = buildIsoDate(year, second, first, today);
  if (separator === '.') return { dayFirst, monthFirst: dayFirst, isDotted: dayFirst !== null };
  return { dayFirst, monthFirst: buildIsoDate(year, first, second, today) };
}

/** Returns the ISO date in `text`, or null. `dateOrder` decides only where both orders are valid. */
export function parseDate(text, { dateOrder, today }) {
  const candidates = parseDateCandidates(text, today);
  return candidates[dateOrder] ?? candidates.dayFirst ?? candidates.monthFirst;
}

function parseIsoTime(text, defaultZone = '') {
  const match = TIME_SUFFIX.exec(text);
  if (!match) return `00:00:00.000${defaultZone}`;
  const [
    ,
    hourText,
    minute,
    second = '00',
    fraction = '',
    meridiem,
    utc,
    offsetHour,
    offsetMinute = '00',
  ] = match;
  let hour = Number(hourText);
  if (meridiem) hour = (hour % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0);
  const millisecond = fraction.padEnd(3, '0').slice(0, 3);
  const offset = offsetHour ? `${offsetHour}:${offsetMinute}` : defaultZone;
  return `${padNumber(hour)}:${minute}:${second}.${millisecond}${utc ? 'Z' : offset}`;
}

/**
 * Returns `text` in Date#toISOString form, or null. A time without a zone is in
 * `context.defaultZone`, such as "Z", or else in local time.
 */
export function parseTimestamp(text, context) {
  const match = STORED_TIMESTAMP.exec(text);
  if (match) {
    return isCalendarDate(Number(match[1]), Number(match[2]), Number(match[3])) ? text : null;
  }
  const date = parseDate(text, context);
  if (date === null) return null;
  // toJSON returns null for an invalid time. The pattern excludes years past 9999.
  const timestamp = new Date(`${date}T${parseIsoTime(text, context.defaultZone)}`).toJSON();
  return STORED_TIMESTAMP.test(timestamp) ? timestamp : null;
}
