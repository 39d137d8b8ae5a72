// Imports CSV files in turn into an in-memory database and prints the result as JSON.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { applyPlan } from '../backup/apply-plan';
import { checkCsvSize } from '../backup/csv-format';
import { getDefaultChoices, previewTable } from '../backup/preview';
import { readTable } from '../backup/read-table';
import { toLocalDate } from '../catalog/dates';
import { AppError } from '../catalog/errors';
import { getToday } from '../global/clock';
import { formatImportNote, formatRejection } from '../locales/import-messages';
import { createTranslator } from '../locales/translator';
import { writeChange } from '../storage/changes';
import { migrateDatabase } from '../storage/migrations';
import { readPuzzles } from '../storage/puzzles';
import { openNodeConnection } from './node/sqlite';

const USAGE = 'Usage: npm run -s import-check -- [--replace] FILE...';

const translator = createTranslator({ language: 'en', locale: 'en-US' });
// A fixed clock and sequential ids make two runs print the same.
const now = toLocalDate(getToday());
let idCount = 0;

function createId() {
  idCount += 1;
  return `c0ffee00-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

async function importFile(connection, filePath, mode) {
  checkCsvSize(fs.statSync(filePath).size);
  const table = await readTable(fs.readFileSync(filePath));
  const choices = { ...getDefaultChoices(table, now), mode };
  const storedPuzzles = await readPuzzles(connection);
  const plan = await previewTable(table, { storedPuzzles, choices, now, createId });
  await applyPlan(plan, { commit: (change) => writeChange(connection, change) });
  return plan;
}

async function runImportCheck() {
  const { values, positionals: filePaths } = parseArgs({
    options: { replace: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (filePaths.length === 0) throw new Error(USAGE);
  const connection = await openNodeConnection();
  await migrateDatabase(connection);

  let plan;
  for (const [index, filePath] of filePaths.entries()) {
    const mode = values.replace && index === filePaths.length - 1 ? 'replace' : 'merge';
    // npm runs a script in the project root and passes the caller's directory as INIT_CWD.
    plan = await importFile(connection, path.resolve(process.env.INIT_CWD ?? '', filePath), mode);
  }
  const report = {
    totalRows: plan.totalRows,
    newCount: plan.newCount,
    updateCount: plan.updateCount,
    unchangedCount: plan.unchangedCount,
    rejected: plan.rejected.map((entry) => ({
      row: entry.row,
      reason: formatRejection(translator, entry),
    })),
    notes: plan.notes.map((note) => ({ row: note.row, text: formatImportNote(translator, note) })),
    puzzles: await readPuzzles(connection),
  };
  console.log(JSON.stringify(report, null, 2));
}

runImportCheck().catch((error) => {
  console.error(error instanceof AppError ? translator.formatError(error) : error.message);
  process.exitCode = 1;
});
