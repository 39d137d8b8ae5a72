import { getCellText } from './csv-format';
import { parseDateCandidates } from './parse-dates';
import { forEachInSlices } from './progress';

const DATE_FIELDS = ['year', 'startedAt', 'completedAt', 'createdAt', 'updatedAt'];
const DAY_OR_MONTH_PREFIX = /^\d{1,2}[-/.]/;

/**
 * Infers the date order of the whole table. Returns `{ dateOrder, ambiguousDate }`. If the user has
 * to decide, `ambiguousDate` is an example: `{ row, value, dayFirst, monthFirst }`. Else it is null.
 */
export async function inferDateOrder(table, columnTargets, today, options) {
  const dateColumns = table.columns
    .map((column, index) => ({ ...column, field: columnTargets[index], seenValues: new Set() }))
    .filter(({ field }) => DATE_FIELDS.includes(field));
  const provenOrders = new Set();
  let hasDottedDate = false;
  let ambiguousDate = null;

  await forEachInSlices(table.rows, options, (cells, rowIndex) => {
    for (const { index, field, seenValues } of dateColumns) {
      const value = getCellText(cells[index]);
      if (!DAY_OR_MONTH_PREFIX.test(value) || seenValues.has(value)) continue;
      seenValues.add(value);
      const { dayFirst, monthFirst, isDotted } = parseDateCandidates(value, today);
      if (isDotted) hasDottedDate = true;
      if (dayFirst === monthFirst) continue;
      if (monthFirst === null) provenOrders.add('dayFirst');
      else if (dayFirst === null) provenOrders.add('monthFirst');
      else if (field !== 'year') {
        ambiguousDate ??= { row: rowIndex + 1, value, dayFirst, monthFirst };
      }
    }
  });

  if (provenOrders.size === 0 && hasDottedDate) provenOrders.add('dayFirst');
  if (provenOrders.size === 1) return { dateOrder: [...provenOrders][0], ambiguousDate: null };
  return { dateOrder: null, ambiguousDate };
}
