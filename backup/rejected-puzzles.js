import { getNameKey, normalizeText } from '../catalog/text';

const toTitleKey = (text) => getNameKey(normalizeText(text));

/** Returns a function that tells whether one of `rejections` may refer to a stored puzzle. */
export function createRejectionMatcher(rejections) {
  const ids = new Set(rejections.map(({ id }) => id));
  const titles = new Set(rejections.map(({ title }) => getNameKey(title)));
  // An unquoted delimiter can move the id or the title to any cell, and can cut the title short.
  const cells = new Set(
    rejections.flatMap(({ misalignedCells = [] }) => misalignedCells.map(toTitleKey)),
  );

  return function matchesRejection({ id, title }) {
    const titleKey = getNameKey(title);
    const possibleCells = [id, titleKey, titleKey.split(/[,;]/)[0].trim()];
    return ids.has(id) || titles.has(titleKey) || possibleCells.some((cell) => cells.has(cell));
  };
}
