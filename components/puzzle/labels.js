import { countByStatus } from '../../catalog/filters';

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatCatalogNumber({ catalogNumber }) {
  return `#${catalogNumber}`;
}

/** Returns "1,000 pieces", or null if the piece count is unknown. */
export function formatPieceCount(t, { pieceCount }) {
  return pieceCount && t('counts.pieces', { count: pieceCount });
}

/** Returns "500–999" or "3,000+" for one of PIECE_RANGES. */
export function formatPieceRange(t, { min, max }) {
  if (min === 1) return t('pieceRange.under', { limit: max + 1 });
  return t(max === Infinity ? 'pieceRange.from' : 'pieceRange.between', { min, max });
}

export function formatPieceRangeWithUnit(t, pieceRange) {
  return t('pieceRange.withUnit', { range: formatPieceRange(t, pieceRange) });
}

/** Returns "4 of 6 completed" for `entries`. */
export function formatCompletion(t, entries) {
  return t('counts.completedOf', {
    count: countByStatus(entries).completed,
    total: entries.length,
  });
}
