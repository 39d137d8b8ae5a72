import { applyPlan } from '../backup/apply-plan';
import { readImageSizes } from '../backup/image-sizes';
import { openDocument } from '../backup/open-document';
import { getDefaultChoices, previewTable } from '../backup/preview';
import { scaleProgress } from '../backup/progress';
import { AppError, throwIfAborted, toAppError } from '../catalog/errors';
import { commitChange, getPuzzles } from './collection';
import { getServices } from './services';

// `options` is `{ signal, onProgress(fraction) }`. An aborted call throws the AppError `canceled`.

/**
 * Opens `document` (see device.pickDocument) and returns the source of an import:
 * `{ fileName, kind, columns, skippedLineCount, defaultChoices }`. `columns` holds one
 * `{ header, sample }` per element of `choices.columnTargets`. Release it with closeImportFile.
 */
export async function openImportFile(document, options) {
  const content = await openDocument(document, getServices().device, options);
  const { table, archive } = content;
  options?.onProgress?.(1);
  return {
    fileName: document.name,
    kind: archive ? 'archive' : 'csv',
    columns: table.columns.map(({ header, samples }) => ({ header, sample: samples[0] ?? null })),
    skippedLineCount: table.skippedLineCount,
    defaultChoices: getDefaultChoices(table, new Date()),
    content,
  };
}

/** Lets the user pick a file and opens it. Resolves to null if the user cancels the picker. */
export async function pickImportFile(options) {
  const { device } = getServices();
  const document = await device.pickDocument().catch((error) => {
    throw toAppError(error, 'importUnreadable');
  });
  return document && openImportFile(document, options);
}

/** Deletes the temporary files of `source`. It never rejects and can be called more than once. */
export function closeImportFile(source) {
  return source.content.close();
}

/** Returns the plan (see backup/preview.js) for importing `source` with `choices`. Writes nothing. */
export async function previewImport(source, choices, options) {
  const { device, imageStore } = getServices();
  const { table, archive } = source.content;
  const storedPuzzles = getPuzzles();
  const context = { storedPuzzles, choices, now: new Date(), createId: device.createId };
  const imageFraction = archive ? 0.5 : 0;
  if (archive) {
    context.archiveImages = archive.images;
    context.storedImageSizes = await readImageSizes(
      storedPuzzles.filter((puzzle) => archive.images.has(puzzle.id)),
      { files: device.files, imageStore },
      scaleProgress(options, 0, imageFraction),
    );
  }
  const plan = await previewTable(table, context, scaleProgress(options, imageFraction, 1));
  throwIfAborted(options?.signal);
  options?.onProgress?.(1);

  const restoresSettings = archive !== null && choices.mode === 'replace';
  if (restoresSettings) plan.change.settings = archive.settings;
  return { ...plan, restoresSettings, storedPuzzles };
}

// Records are immutable, so an edited puzzle is a different object.
function isSameCollection(puzzles, otherPuzzles) {
  const puzzleSet = new Set(puzzles);
  return (
    puzzles.length === otherPuzzles.length && otherPuzzles.every((puzzle) => puzzleSet.has(puzzle))
  );
}

/**
 * Applies `plan` in one transaction. `source` must still be open. A rejection means that nothing
 * changed. Throws what applyPlan does, or importStale if the collection changed after the preview.
 */
export async function confirmImport(source, plan, options) {
  const { device, imageStore } = getServices();
  const commit = (change, writeOptions) =>
    commitChange((currentPuzzles) => {
      if (!isSameCollection(plan.storedPuzzles, currentPuzzles)) throw new AppError('importStale');
      return change;
    }, writeOptions);
  const { archive } = source.content;
  await applyPlan(plan, { commit, archive, files: device.files, imageStore }, options);
  options?.onProgress?.(1);
}
