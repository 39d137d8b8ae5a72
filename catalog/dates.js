import dayjs from 'dayjs';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the local calendar day of the Date `date` as "YYYY-MM-DD". */
export function toIsoDate(date) {
  return dayjs(date).format(ISO_DATE_FORMAT);
}

/** Returns local midnight of `isoDate`. `new Date(isoDate)` is UTC, a day early west of Greenwich. */
export function toLocalDate(isoDate) {
  return dayjs(isoDate).toDate();
}

export function getYear(isoDate) {
  return Number(isoDate.slice(0, 4));
}

/** Counts the calendar days from `startDate` to `endDate`, both included. */
export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY + 1;
}
