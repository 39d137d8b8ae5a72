import { toIsoDate } from '../catalog/dates';
import { MAX_CATALOG_NUMBER } from '../catalog/numbering';
import { inferDateOrder } from './date-order';
import { matchColumns } from './match-columns';
import { createEmptyPlan, planImport } from './plan-import';
import { scaleProgress } from './progress';
import { readRows } from './read-rows';
import { hasContent } from './row-structure';

// The last validation of each table. It does not depend on the mode or on the two switches.
const validationsByTable = new WeakMap();

export function getDefaultChoices(table, now) {
  return {
    mode: 'merge',
    columnTargets: matchColumns(table, toIsoDate(now)),
    dateOrder: null,
    keepInvalidRows: false,
    applyOlderEdits: false,
  };
}

async function validateTable(table, { columnTargets, dateOrder }, today, options) {
  const cacheKey = JSON.stringify([columnTargets, dateOrder, today]);
  const cachedValidation = validationsByTable.get(table);
  if (cachedValidation?.cacheKey === cacheKey) return cachedValidation;

  const inference = await inferDateOrder(
    table,
    columnTargets,
    today,
    scaleProgress(options, 0, 0.1),
  );
  const context = { dateOrder: inference.dateOrder ?? dateOrder, today };
  const rows = await readRows(table, columnTargets, context, scaleProgress(options, 0.1, 1));
  const validation = { cacheKey, rows, ambiguousDate: inference.ambiguousDate };
  validationsByTable.set(table, validation);
  return validation;
}

function findBlocker(plan, ambiguousDate, { choices, storedPuzzles }) {
  if (plan.totalRows === 0) return { code: 'importNoRows', values: {} };
  if (ambiguousDate && !choices.dateOrder) {
    return { code: 'importDateOrder', values: ambiguousDate };
  }
  if (plan.rejected.length === plan.totalRows) return { code: 'importNoValidRows', values: {} };
  if (storedPuzzles.length + plan.newCount - plan.removedCount > MAX_CATALOG_NUMBER) {
    return { code: 'importCollectionFull', values: { maxPuzzles: MAX_CATALOG_NUMBER } };
  }
  return null;
}

/**
 * Validates `table` and plans its import. See planImport for `context`. The plan also has:
 * - `ambiguousDate`: see inferDateOrder. It stays set after `choices.dateOrder` answers it.
 * - `blocker`: the `{ code, values }` of the reason why the plan cannot be applied, or null.
 */
export async function previewTable(table, context, options) {
  const { choices, now } = context;
  if (!choices.columnTargets.includes('title')) {
    return {
      ...createEmptyPlan(),
      totalRows: table.rows.filter(hasContent).length,
      ambiguousDate: null,
      blocker: { code: 'importNoTitleColumn', values: {} },
    };
  }
  const { rows, ambiguousDate } = await validateTable(
    table,
    choices,
    toIsoDate(now),
    scaleProgress(options, 0, 0.6),
  );
  const plan = await planImport(rows, context, scaleProgress(options, 0.6, 1));
  return { ...plan, ambiguousDate, blocker: findBlocker(plan, ambiguousDate, context) };
}
