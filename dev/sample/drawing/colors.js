function getChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function toHexByte(value) {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Interpolates between two "#rrggbb" colors. `ratio` 0 returns `startColor` and 1 `endColor`. */
export function mixColors(startColor, endColor, ratio) {
  const endChannels = getChannels(endColor);
  const channels = getChannels(startColor).map(
    (channel, index) => channel + (endChannels[index] - channel) * ratio,
  );
  return `#${channels.map(toHexByte).join('')}`;
}

/** Appends `alpha` (0 to 1) to the "#rrggbb" color `color`. */
export function addAlpha(color, alpha) {
  return color + toHexByte(alpha * 255);
}
