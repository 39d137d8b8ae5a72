// Renders the README's strip of screenshots from the sample collection.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('./node/chromium');
const { buildWebApp, serveWebApp } = require('./node/web-app');

const OUTPUT_PATH = path.join(__dirname, '../docs/screenshots.jpg');
const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2, locale: 'en-GB' };
const IMAGE_LOAD_DELAY = 1000;

async function captureScreens(page) {
  const screenshots = [];
  const pressButton = (name) => page.getByRole('button', { name, exact: true }).click();
  async function captureScreen(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(IMAGE_LOAD_DELAY);
    screenshots.push(await page.screenshot());
  }

  await page.getByRole('tablist').waitFor();
  await captureScreen('light');
  await pressButton(/^Midnight Garden/);
  await captureScreen('light');
  await pressButton('Back');
  await pressButton('Show as grid');
  await captureScreen('dark');
  await pressButton('Insights');
  await pressButton('Previous year');
  await captureScreen('dark');
  return screenshots;
}

async function writeStrip(page, screenshots) {
  const images = screenshots.map(
    (bytes) =>
      `<img width="390" style="border-radius:28px" src="data:image/png;base64,${bytes.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display:flex;gap:24px;width:max-content;padding:24px;background:#d9dce3">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: OUTPUT_PATH, quality: 90 });
}

async function renderScreenshots() {
  buildWebApp(__dirname);
  const server = await serveWebApp(__dirname);
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage(PHONE);
  await page.goto(`${server.url}/?sample`);
  await writeStrip(await browser.newPage(), await captureScreens(page));
  await browser.close();
  server.close();
}

renderScreenshots();
