import { DARK_COLORS, LIGHT_COLORS } from '../../../global/colors';

const TEXT_BACKGROUNDS = {
  text: ['page', 'card', 'well'],
  heading: ['page', 'card', 'well'],
  muted: ['page', 'card', 'well'],
  accent: ['page', 'card'],
  error: ['page', 'card', 'errorTint'],
  onAccent: ['accent'],
  card: ['heading'],
  neutral: ['neutralTint'],
  warning: ['warningTint'],
  success: ['successTint'],
  onToast: ['toast'],
  toastAction: ['toast'],
};
const PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Returns the WCAG 2 relative luminance of `hexColor`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(PAIRS)('shows %s on %s with a contrast of at least 4.5', (text, background) => {
    const [darker, lighter] = [colors[text], colors[background]]
      .map(getLuminance)
      .sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
