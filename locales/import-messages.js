const MAX_VALUE_LENGTH = 40;

/** Returns the start of the cell text `value`, on one line. */
export function shortenValue(value) {
  // A code point takes at most two UTF-16 units, so this slice is long enough to detect an excess.
  const characters = Array.from(value.slice(0, 2 * MAX_VALUE_LENGTH + 1));
  const text = characters.slice(0, MAX_VALUE_LENGTH).join('').replace(/\s+/g, ' ');
  return characters.length > MAX_VALUE_LENGTH ? `${text}…` : text;
}

function formatRowError({ t, formatDate }, { code, values, field, value }) {
  const key = `errors.importRejections.${code}`;
  if (code === 'completedBeforeStarted') {
    return t(key, {
      startedAt: formatDate(values.startedAt),
      completedAt: formatDate(values.completedAt),
    });
  }
  if (!field) return t(key, values);
  // These sentences differ by field, because the noun's gender and number change them.
  const hasMessagePerField = code === 'notInteger' || code === 'outOfRange';
  return t(hasMessagePerField ? `${key}.${field}` : key, {
    ...values,
    field: t(`fields.${field}`),
    value: shortenValue(value),
  });
}

/** Returns the reason for an element of `plan.rejected`: one line per broken rule. */
export function formatRejection(translator, { errors }) {
  return errors.map((error) => formatRowError(translator, error)).join('\n');
}

/** Returns the sentence for an element of `plan.notes`. */
export function formatImportNote(translator, { code, values }) {
  const key = `errors.importNotes.${code}`;
  if (code === 'movedToNotes') {
    return translator.t(key, { reason: formatRowError(translator, values.error) });
  }
  if (code === 'numberTaken') {
    return translator.t(key, {
      requestedNumber: String(values.requestedNumber),
      assignedNumber: String(values.assignedNumber),
    });
  }
  return translator.t(key);
}
