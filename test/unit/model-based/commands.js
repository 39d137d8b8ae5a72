import * as fc from 'fast-check';
import Papa from 'papaparse';
import '../../support/zip-entry';
import { toFormValues, toPuzzleFields, toPuzzlePatch } from '../../../catalog/form';
import { getNextFreeNumber } from '../../../catalog/numbering';
import { getStatusFields } from '../../../catalog/status';
import { exportArchive, exportCsv } from '../../../global/backup-export';
import { confirmImport } from '../../../global/backup-import';
import { getToday } from '../../../global/clock';
import { getPuzzle, getPuzzles, useCollectionStore } from '../../../global/collection';
import { discardImage, downloadImage, pickImage } from '../../../global/images';
import { addPuzzle, deletePuzzles, editPuzzles } from '../../../global/puzzle-edits';
import { getServices } from '../../../global/services';
import { updateSettings, useSettingsStore } from '../../../global/settings';
import { startTestApp } from '../../support/app';
import { exportBytes, previewSource, withSource } from '../../support/backup';
import { writeFakeImage } from '../../support/fake-images';
import * as model from './model';

const OLD_TIMESTAMP = '2020-01-01T00:00:00.000Z';
// The columns of a generated CSV file, by puzzle field.
const CSV_HEADERS = {
  id: 'id',
  catalogNumber: 'catalog_number',
  title: 'title',
  pieceCount: 'pieces',
  notes: 'notes',
  updatedAt: 'updated_at',
};

const listIndex = fc.nat(20);
const selection = fc.array(listIndex, { minLength: 1, maxLength: 3 });
const importMode = fc.constantFrom('merge', 'replace');
const imageKind = fc.constantFrom('none', 'gallery', 'gallery', 'download', 'unfetchedUrl');
const notes = fc.constantFrom(null, 'Gift', '-1 piece, "édge"\nBox torn');
const csvRow = fc.record({
  matchBy: fc.constantFrom('nothing', 'id', 'title'),
  catalogNumber: fc.constantFrom(null, 1, 2, 3, 4, 5),
  notes,
  isNewer: fc.boolean(),
  isValid: fc.constantFrom(true, true, false),
});

function selectItem(items, index) {
  return items[index % items.length];
}

function selectIds({ puzzles }, indexes) {
  return [...new Set(indexes.map((index) => selectItem(puzzles, index).id))];
}

function buildImage(kind, stepIndex) {
  // Like real photos, the images of different steps differ in size.
  const label = `photo-${'x'.repeat(stepIndex)}`;
  const url = `https://example.com/${label}.jpg`;
  return {
    none: { imageUrl: null, imageLabel: null },
    gallery: { imageUrl: null, imageLabel: label },
    download: { imageUrl: url, imageLabel: url },
    unfetchedUrl: { imageUrl: url, imageLabel: null },
  }[kind];
}

function buildCsvRow(input, rowIndex, { state, clock, stepIndex }) {
  const storedPuzzle = state.puzzles[rowIndex];
  const row = {
    catalogNumber: input.catalogNumber,
    title: `Row ${stepIndex}.${rowIndex}`,
    pieceCount: 750,
    notes: input.notes,
    updatedAt: input.isNewer ? clock.timestamp : OLD_TIMESTAMP,
  };
  if (storedPuzzle && input.matchBy === 'id') row.id = storedPuzzle.id;
  if (storedPuzzle && input.matchBy === 'title') {
    row.title = storedPuzzle.title;
    row.pieceCount = storedPuzzle.pieceCount;
  }
  // The first row is always valid, because a file without a valid row is refused.
  if (!input.isValid && rowIndex > 0) row.pieceCount = 0;
  return row;
}

async function loadImage({ imageUrl, imageLabel }, draft) {
  if (imageLabel === null) return null;
  if (imageUrl) return downloadImage(imageUrl);
  const { device } = getServices();
  device.imagePicker.pickImage = () => writeFakeImage(device, { label: imageLabel });
  return pickImage('gallery', draft);
}

/** Makes the editor's calls: puts `image` in the form of `puzzle`, awaits `saveForm` and closes. */
async function runEditor(puzzle, image, saveForm) {
  const initialValues = toFormValues(puzzle);
  const imageFile = await loadImage(image, { id: puzzle.id, values: initialValues });
  const imageValues = { imageFile, imageFileUrl: image.imageUrl, imageUrl: image.imageUrl ?? '' };
  try {
    await saveForm({ ...initialValues, ...imageValues }, initialValues);
  } finally {
    await discardImage(imageFile);
  }
}

function importContent(content, mode) {
  return withSource(content, async (source) =>
    confirmImport(source, await previewSource(source, { mode })),
  );
}

const hasPuzzles = ({ state }) => state.puzzles.length > 0;

/**
 * What a user can do. A command has a relative frequency `weight`, arbitraries for its `input`, an
 * optional precondition `canRun(context)`, and `prepareStep(input, context)`, which returns the
 * model's `expectedState` and the `runAction` that makes the same change in the app.
 * `context` is `{ state, clock, stepIndex, history }`. Commands add their results to `history`.
 */
export const COMMANDS = {
  addPuzzle: {
    weight: 4,
    input: { imageKind, notes },
    prepareStep(input, { state, clock, stepIndex }) {
      const fields = {
        title: `Added ${stepIndex}`,
        year: 1999,
        boxNumber: '007',
        notes: input.notes,
      };
      const image = buildImage(input.imageKind, stepIndex);
      return {
        expectedState: model.addPuzzle(state, { ...fields, ...image }, clock),
        runAction: () =>
          runEditor(
            { ...fields, catalogNumber: getNextFreeNumber(getPuzzles()) },
            image,
            (values) => addPuzzle(toPuzzleFields(values, getToday())),
          ),
      };
    },
  },

  editFields: {
    weight: 1,
    input: { listIndex, notes },
    canRun: hasPuzzles,
    prepareStep(input, { state, clock, stepIndex }) {
      const ids = selectIds(state, [input.listIndex]);
      const getFields = () => ({
        title: `Edited ${stepIndex}`,
        series: 'Birds',
        notes: input.notes,
      });
      return {
        expectedState: model.editPuzzles(state, ids, getFields, clock),
        runAction: () => editPuzzles(ids, getFields),
      };
    },
  },

  replaceImage: {
    weight: 3,
    input: { listIndex, imageKind },
    canRun: hasPuzzles,
    prepareStep(input, { state, clock, stepIndex }) {
      const { id } = selectItem(state.puzzles, input.listIndex);
      const image = buildImage(input.imageKind, stepIndex);
      return {
        expectedState: model.editPuzzles(state, [id], () => image, clock),
        runAction: () =>
          runEditor(getPuzzle(id), image, (values, initialValues) =>
            editPuzzles([id], () => toPuzzlePatch(values, initialValues, getToday())),
          ),
      };
    },
  },

  changeStatus: {
    weight: 2,
    input: { selection, status: fc.constantFrom('not_started', 'in_progress', 'completed') },
    canRun: hasPuzzles,
    prepareStep(input, { state, clock, history }) {
      const ids = selectIds(state, input.selection);
      const earlierPuzzles = state.puzzles.filter(
        ({ id, status }) => ids.includes(id) && status !== input.status,
      );
      return {
        expectedState: model.changeStatus(state, ids, input.status, clock),
        async runAction() {
          const { undo } = await editPuzzles(ids, (puzzle) =>
            getStatusFields(puzzle, input.status, getToday()),
          );
          history.statusChange = { undo, earlierPuzzles };
        },
      };
    },
  },

  undoStatusChange: {
    weight: 2,
    input: {},
    canRun: ({ history }) => history.statusChange !== null,
    prepareStep: (_, { state, clock, history: { statusChange } }) => ({
      expectedState: model.undoStatusChange(state, statusChange.earlierPuzzles, clock),
      runAction: statusChange.undo,
    }),
  },

  deletePuzzles: {
    weight: 1,
    input: { selection },
    canRun: hasPuzzles,
    prepareStep(input, { state }) {
      const ids = selectIds(state, input.selection);
      return {
        expectedState: model.deletePuzzles(state, ids),
        runAction: () => deletePuzzles(ids),
      };
    },
  },

  setTheme: {
    weight: 1,
    input: { theme: fc.constantFrom('light', 'dark') },
    prepareStep: ({ theme }, { state }) => ({
      expectedState: { ...state, theme },
      runAction: () => updateSettings({ theme }),
    }),
  },

  importCsv: {
    weight: 2,
    input: { importMode, rows: fc.array(csvRow, { minLength: 1, maxLength: 4 }) },
    prepareStep(input, context) {
      const rows = input.rows.map((row, rowIndex) => buildCsvRow(row, rowIndex, context));
      const records = rows.map((row) => Object.keys(CSV_HEADERS).map((field) => row[field]));
      const content = Papa.unparse([Object.values(CSV_HEADERS), ...records]);
      return {
        expectedState: model.importFile(context.state, { rows }, input.importMode, context.clock),
        runAction: () => importContent(content, input.importMode),
      };
    },
  },

  exportCsv: {
    weight: 1,
    input: {},
    canRun: hasPuzzles,
    prepareStep: (_, { state, history }) => ({
      expectedState: state,
      async runAction() {
        const rows = state.puzzles.map(({ imageLabel, ...row }) => row);
        history.backups.push({ bytes: await exportBytes(exportCsv), rows });
      },
    }),
  },

  exportArchive: {
    weight: 3,
    input: {},
    canRun: hasPuzzles,
    prepareStep: (_, { state, history }) => ({
      expectedState: state,
      async runAction() {
        const bytes = await exportBytes(exportArchive);
        history.backups.push({ bytes, rows: state.puzzles, theme: state.theme });
      },
    }),
  },

  restoreBackup: {
    weight: 5,
    input: { importMode, listIndex },
    canRun: ({ history }) => history.backups.length > 0,
    prepareStep(input, { state, clock, history }) {
      const backup = selectItem(history.backups, input.listIndex);
      return {
        expectedState: model.importFile(state, backup, input.importMode, clock),
        runAction: () => importContent(backup.bytes, input.importMode),
      };
    },
  },

  restartApp: {
    weight: 1,
    input: {},
    prepareStep: (_, { state }) => ({ expectedState: state, runAction: restartApp }),
  },
};

export function restartApp() {
  // A new process starts with empty stores.
  useCollectionStore.setState(useCollectionStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  return startTestApp({ device: getServices().device });
}
