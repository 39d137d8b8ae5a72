// Renders the PNG files in assets/ from assets/logo.json. Run it with `npm run icons`.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const logo = require('../assets/logo.json');
const { getLaunchOptions } = require('./node/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const BRAND_COLOR = '#fa4447';

// Android masks an adaptive icon to its central 72 of 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

function createMark(color, scale = 1) {
  return `<path d="${logo.markPath}" fill="${color}" transform="scale(${scale})" transform-origin="center"/>`;
}

function createBadge(circleColor, markColor) {
  return `<circle cx="50%" cy="50%" r="50%" fill="${circleColor}"/>${createMark(markColor)}`;
}

const ICONS = [
  {
    fileName: 'icon.png',
    content: `<rect width="100%" height="100%" fill="${BRAND_COLOR}"/>${createMark('#ffffff', 1.05)}`,
  },
  { fileName: 'adaptive-icon.png', content: createMark('#ffffff', ADAPTIVE_SCALE) },
  { fileName: 'monochrome-icon.png', content: createMark('#000000', ADAPTIVE_SCALE) },
  { fileName: 'splash-light.png', content: createBadge(BRAND_COLOR, '#ffffff') },
  { fileName: 'splash-dark.png', content: createBadge('#ff7073', '#14171e') },
  { fileName: 'favicon.png', content: createBadge(BRAND_COLOR, '#ffffff'), size: 96 },
];

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, content, size = 1024 } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<svg viewBox="${logo.viewBox}" style="position: fixed; inset: 0">${content}</svg>`,
      );
      // Chromium omits the alpha channel of a fully opaque image, as the App Store requires.
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
