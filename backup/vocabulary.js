import { groupBy } from '../catalog/group-by';
import { STATUSES } from '../catalog/status';
import { foldText } from '../catalog/text';
import de from '../locales/de/common.json';
import en from '../locales/en/common.json';
import es from '../locales/es/common.json';
import fr from '../locales/fr/common.json';
import { CSV_FIELDS, CSV_HEADERS } from './csv-format';

const LABEL_SETS = [en, de, fr, es];
// No known term is longer, so longer text is never folded.
const MAX_TERM_LENGTH = 100;
const BRACKETED_SUFFIX = /(.)[([].*[)\]]\W*$/s;

// Within a field, an earlier term wins over a later one.
const HEADER_SYNONYMS = {
  id: 'uuid',
  catalogNumber:
    'catalogue number, catalog no, catalogue no, cat no, Katalognr, numéro de catalogue, número de catálogo',
  title: `puzzle title, puzzle name, name, Puzzletitel, nom du puzzle, nom, nombre del puzzle,
    Bezeichnung, Motiv`,
  series: 'series name, collection, Reihe, Kollektion, colección',
  year: `release year, year released, release date, released, published, Erscheinungsjahr,
    année de sortie, date de sortie, año de lanzamiento, fecha de lanzamiento`,
  pieceCount: `piece count, pieces count, number of pieces, no of pieces, # of pieces, num pieces,
    number of elements, pcs, Teilezahl, Teileanzahl, Anzahl Teile, Anzahl der Teile,
    nombre de pièces, nb de pièces, nb pièces, número de piezas, n.º de piezas`,
  manufacturer: `manufacturer name, brand, brand name, maker, Marke, marque, marca, company,
    publisher, Verlag, éditeur`,
  boxNumber: `box no, Schachtelnummer, numéro de boîte, número de caja, product number,
    item number, item no, article number, Artikelnummer, Artikelnr, référence, referencia, SKU, box`,
  status: 'completion status, puzzle status',
  startedAt: `start date, date started, started date, Startdatum, angefangen am, date de début,
    fecha de inicio`,
  completedAt: `completion date, date completed, completed date, finish date, date finished,
    finished on, end date, fertiggestellt am, beendet am, Enddatum, date de fin, fecha de fin,
    fecha de finalización`,
  notes: `note, comments, comment, remarks, observations, Notiz, Bemerkungen, Bemerkung,
    Anmerkungen, Kommentar, commentaires, commentaire, remarques, comentarios, observaciones`,
  imageUrl: 'picture URL, photo URL, image link, picture link, photo link, Bildadresse',
  createdAt: 'date added, added on, date created, created, hinzugefügt am, erstellt am',
  updatedAt: 'last updated, last modified, updated, modified, geändert am',
};

// Terms with several meanings. They name the field only if the column's values fit it.
const AMBIGUOUS_HEADERS = {
  catalogNumber: '#, №, number, no, nr, n°, Nummer, numéro',
  // "Puzzle #" and the French "Nombre" hold numbers.
  title: 'nombre, puzzle, jigsaw, rompecabezas',
  startedAt: 'started, start, begonnen, Beginn, commencé, début, empezado, inicio',
  completedAt: 'end, finish, Ende, fin',
  status: 'state, progress, Stand, état',
  imageUrl: 'image, picture, photo, Bild, Foto, imagen',
};

const STATUS_SYNONYMS = {
  not_started: `unstarted, not yet started, not done, to do, new, unopened, sealed, offen, neu,
    ungelegt, nicht angefangen, pas commencé, à faire, no empezado, sin hacer, sin montar, pendiente`,
  in_progress: `started, ongoing, WIP, begonnen, angefangen, in Bearbeitung, commencé, empezado,
    en progreso, en proceso`,
  completed: `done, complete, finished, solved, assembled, fertiggestellt, abgeschlossen, erledigt,
    gelegt, beendet, fini, fait, achevé, completado, hecho, acabado, montado`,
};

/** Returns `text` without case, accents, spaces, punctuation and a bracketed suffix. */
function toTermKey(text) {
  if (text.length > MAX_TERM_LENGTH) return text;
  const foldedText = foldText(text).trim();
  const key = foldedText.replace(BRACKETED_SUFFIX, '$1').replace(/[^\p{L}\p{N}]|º/gu, '');
  // A symbol such as "#" or "✓" is its own key.
  return key || foldedText;
}

/** Whether `text` ends with a remark in brackets, as "Year (bought)" does. */
export function hasBracketedSuffix(text) {
  return BRACKETED_SUFFIX.test(text);
}

function toTermKeys(termList = '') {
  return termList.split(',').map(toTermKey).filter(Boolean);
}

function getStatusKeys(status) {
  const labels = LABEL_SETS.map((labelSet) => labelSet.status[status]);
  return [status, ...labels].map(toTermKey).concat(toTermKeys(STATUS_SYNONYMS[status]));
}

function listHeaderTerms(field) {
  const labels = LABEL_SETS.map((labelSet) => labelSet.fields[field]);
  const definiteKeys = [CSV_HEADERS[field], ...labels]
    .map(toTermKey)
    .concat(toTermKeys(HEADER_SYNONYMS[field]));
  // A column named "Completed" holds either dates or check marks.
  const completionKeys = ['completedAt', 'status'].includes(field)
    ? getStatusKeys('completed')
    : [];
  // Other lists use "Created" or "Added" for a country or a person.
  const definiteCount = ['createdAt', 'updatedAt'].includes(field) ? 1 : definiteKeys.length;
  return [...definiteKeys, ...completionKeys, ...toTermKeys(AMBIGUOUS_HEADERS[field])].map(
    (key, rank) => ({ key, field, rank, isAmbiguous: rank >= definiteCount }),
  );
}

let cachedVocabulary = null;

// Built on first use, so that folding several hundred terms does not delay the app's start.
function getVocabulary() {
  cachedVocabulary ??= {
    headerTerms: groupBy(CSV_FIELDS.flatMap(listHeaderTerms), (term) => term.key),
    statuses: new Map(
      STATUSES.flatMap((status) => getStatusKeys(status).map((key) => [key, status])),
    ),
    trueKeys: toTermKeys('yes, y, x, true, 1, ✓, ✔, ✅, ☑, ja, j, wahr, oui, vrai, sí, verdadero'),
    falseKeys: toTermKeys('no, n, not yet, false, 0, ☐, nein, falsch, non, faux, falso'),
    placeholderKeys: toTermKeys(`?, ??, ???, -, --, ---, –, —, n/a, none, null, unknown,
      date unknown, year unknown, unbekannt, k. A., inconnu, inconnue, desconocido, desconocida`),
  };
  return cachedVocabulary;
}

/** Returns each `{ field, rank, isAmbiguous }` that the header `text` can name. Rank 0 is the best. */
export function findHeaderTerms(text) {
  return getVocabulary().headerTerms.get(toTermKey(text)) ?? [];
}

/** Returns the status that `text` names, or undefined. */
export function findStatus(text) {
  return getVocabulary().statuses.get(toTermKey(text));
}

/** Returns true for a yes or a check mark, false for a no, and null for other text. */
export function parseBoolean(text) {
  const { trueKeys, falseKeys } = getVocabulary();
  const key = toTermKey(text);
  if (trueKeys.includes(key)) return true;
  return falseKeys.includes(key) ? false : null;
}

/** Whether `text` only says that there is no value, as "?" and "n/a" do. */
export function isPlaceholder(text) {
  return !/\d/.test(text) && getVocabulary().placeholderKeys.includes(toTermKey(text));
}
