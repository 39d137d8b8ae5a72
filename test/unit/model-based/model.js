// The expected behavior, as pure functions that import nothing from the app. A state is
// `{ puzzles, theme }` with the puzzles in catalog number order. In place of a file name, a puzzle
// has `imageLabel`: the content of its image, or null. A `clock` is `{ today, timestamp }`.

function buildPuzzle(clock) {
  return {
    id: expect.any(String),
    catalogNumber: null,
    series: null,
    year: null,
    pieceCount: null,
    manufacturer: null,
    boxNumber: null,
    notes: null,
    status: 'not_started',
    startedAt: null,
    completedAt: null,
    imageUrl: null,
    imageLabel: null,
    createdAt: clock.timestamp,
    updatedAt: clock.timestamp,
  };
}

function replacePuzzles(state, puzzles) {
  return { ...state, puzzles: puzzles.toSorted((a, b) => a.catalogNumber - b.catalogNumber) };
}

function getNextNumber(puzzles) {
  return Math.max(0, ...puzzles.map((puzzle) => puzzle.catalogNumber)) + 1;
}

export function addPuzzle(state, fields, clock) {
  const puzzle = { ...buildPuzzle(clock), ...fields, catalogNumber: getNextNumber(state.puzzles) };
  return replacePuzzles(state, [...state.puzzles, puzzle]);
}

export function editPuzzles(state, ids, getFields, clock) {
  const puzzles = state.puzzles.map((puzzle) => {
    const fields = ids.includes(puzzle.id) ? getFields(puzzle) : {};
    const isChanged = Object.keys(fields).some((field) => fields[field] !== puzzle[field]);
    return isChanged ? { ...puzzle, ...fields, updatedAt: clock.timestamp } : puzzle;
  });
  return { ...state, puzzles };
}

export function changeStatus(state, ids, status, clock) {
  function getFields(puzzle) {
    if (puzzle.status === status) return {};
    return {
      status,
      startedAt: status === 'not_started' ? null : (puzzle.startedAt ?? clock.today),
      completedAt: status === 'completed' ? clock.today : null,
    };
  }
  return editPuzzles(state, ids, getFields, clock);
}

/** Gives the puzzles that still exist the status and dates that they have in `earlierPuzzles`. */
export function undoStatusChange(state, earlierPuzzles, clock) {
  function getFields({ id }) {
    const { status, startedAt, completedAt } = earlierPuzzles.find((puzzle) => puzzle.id === id);
    return { status, startedAt, completedAt };
  }
  const ids = earlierPuzzles.map(({ id }) => id);
  return editPuzzles(state, ids, getFields, clock);
}

export function deletePuzzles(state, ids) {
  return { ...state, puzzles: state.puzzles.filter(({ id }) => !ids.includes(id)) };
}

// The commands never give two puzzles the same title, so a title identifies a row without an id.
function findMatch(puzzles, row) {
  return puzzles.find((puzzle) => (row.id ? puzzle.id === row.id : puzzle.title === row.title));
}

function hasOwnPhoto({ imageUrl, imageLabel }) {
  return Boolean(imageLabel) && imageUrl === null;
}

/** Returns whichever of `storedPuzzle` and `row` provides the image after the import. */
function chooseImageOwner(storedPuzzle, row, isRowApplied) {
  const isSameUrl = row.imageUrl === storedPuzzle.imageUrl;
  if (isRowApplied && hasOwnPhoto(row)) return row;
  if (hasOwnPhoto(storedPuzzle)) return storedPuzzle;
  if (isRowApplied && 'imageUrl' in row && !isSameUrl) return row;
  const lacksImage = !storedPuzzle.imageLabel && (isSameUrl || !storedPuzzle.imageUrl);
  return lacksImage && row.imageLabel ? row : storedPuzzle;
}

function mergeRow(storedPuzzle, row, mode) {
  const isRowApplied = mode === 'replace' || row.updatedAt > storedPuzzle.updatedAt;
  const { imageUrl, imageLabel = null } = chooseImageOwner(storedPuzzle, row, isRowApplied);
  const catalogNumber = row.catalogNumber ?? storedPuzzle.catalogNumber;
  return { ...storedPuzzle, ...(isRowApplied && { ...row, catalogNumber }), imageUrl, imageLabel };
}

/** Returns `keptPuzzles` plus the `puzzle` of each of `imports`, all with unique numbers. */
function resolveNumbers(keptPuzzles, imports) {
  const puzzles = [...keptPuzzles];
  const pendingImports = new Set(imports);
  // By priority: an unchanged number, the row's, the stored one if the row is not newer, a new one.
  const numberRules = [
    (puzzle, stored) => puzzle.catalogNumber === stored?.catalogNumber && stored.catalogNumber,
    (puzzle) => puzzle.catalogNumber,
    (puzzle, stored) => stored && puzzle.updatedAt <= stored.updatedAt && stored.catalogNumber,
    () => getNextNumber(puzzles),
  ];
  for (const proposeNumber of numberRules) {
    for (const pendingImport of pendingImports) {
      const catalogNumber = proposeNumber(pendingImport.puzzle, pendingImport.storedPuzzle);
      if (catalogNumber && puzzles.every((puzzle) => puzzle.catalogNumber !== catalogNumber)) {
        puzzles.push({ ...pendingImport.puzzle, catalogNumber });
        pendingImports.delete(pendingImport);
      }
    }
  }
  return puzzles;
}

/** A row holds the puzzle fields that its file has. Only a full backup has images and a `theme`. */
export function importFile(state, { rows, theme = state.theme }, mode, clock) {
  const validRows = rows.filter((row) => row.pieceCount !== 0);
  const imports = validRows.map((row) => {
    const storedPuzzle = findMatch(state.puzzles, row);
    const puzzle = storedPuzzle
      ? mergeRow(storedPuzzle, row, mode)
      : { ...buildPuzzle(clock), createdAt: row.updatedAt, ...row };
    return { storedPuzzle, puzzle };
  });
  const keptPuzzles = state.puzzles
    .filter((puzzle) => imports.every(({ storedPuzzle }) => storedPuzzle !== puzzle))
    // In Replace all, only a rejected row keeps a puzzle that was not imported.
    .filter((puzzle) => mode === 'merge' || rows.some((row) => findMatch([puzzle], row)));
  return {
    ...replacePuzzles(state, resolveNumbers(keptPuzzles, imports)),
    theme: mode === 'replace' ? theme : state.theme,
  };
}
