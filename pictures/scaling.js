const MAX_LONG_SIDE = 1600;
// Cards crop to fill, so the short side decides how sharp a thumbnail looks.
const THUMBNAIL_SHORT_SIDE = 360;

function scaleDown({ width, height }, factor) {
  const scale = Math.min(factor, 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Returns the stored size of an image of `size`. An image is never enlarged. */
export function getStoredSize(size) {
  return scaleDown(size, MAX_LONG_SIDE / Math.max(size.width, size.height));
}

export function getThumbnailSize(size) {
  const storedSize = getStoredSize(size);
  return scaleDown(
    storedSize,
    THUMBNAIL_SHORT_SIDE / Math.min(storedSize.width, storedSize.height),
  );
}
