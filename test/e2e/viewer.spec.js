import { expect, test } from './support/fixtures';
import { PHOTO_SIZE } from './support/input-files';
import { dragFingers } from './support/touch';

const WINDOW_WIDTH = 390;
const SWIPE_LEFT = [{ from: [330, 420], to: [60, 420] }];

test.beforeEach(async ({ app }) => {
  await app.open([
    { title: 'Old Zoo', photoSize: PHOTO_SIZE },
    { title: 'Old Mill', photoSize: PHOTO_SIZE, pieceCount: 1000 },
    { title: 'Old Port' },
    { title: 'Venice', photoSize: PHOTO_SIZE },
  ]);
  await app.selectFromMenu('Sort', 'Name A–Z');
  await app.getField('Search puzzles').fill('old');
  await app.expectCards(['Old Mill', 'Old Port', 'Old Zoo']);
  await app.getCard('Old Mill').click();
  await app.pressButton('View picture');
  await pollZoom(app).toBeCloseTo(1);
});

function measureImage(app) {
  return app.getControl('img', 'Old Mill').boundingBox();
}

function pollZoom(app) {
  return expect.poll(async () => (await measureImage(app)).width / WINDOW_WIDTH);
}

test('a pinch zooms about the fingers', async ({ app }) => {
  await dragFingers(app.page, [
    { from: [100, 372], to: [100, 272] },
    { from: [100, 472], to: [100, 572] },
  ]);

  await pollZoom(app).toBeGreaterThan(2);
  const { x, width } = await measureImage(app);
  expect(width / WINDOW_WIDTH).toBeLessThan(3.1);
  expect((100 - x) / width).toBeCloseTo(100 / WINDOW_WIDTH, 1);
});

test('a double tap zooms in', async ({ app }) => {
  await app.page.mouse.dblclick(195, 420);
  await pollZoom(app).toBeGreaterThan(2);
});

test('the buttons zoom in and out', async ({ app }) => {
  await app.pressButton('Zoom in');
  await pollZoom(app).toBeCloseTo(1.5);
  await app.pressButton('Zoom out');
  await pollZoom(app).toBeCloseTo(1);
});

test('a zoomed picture pans no further than its edge', async ({ app }) => {
  await app.pressButton('Zoom in');
  await pollZoom(app).toBeCloseTo(1.5);

  await dragFingers(app.page, SWIPE_LEFT);

  await expect
    .poll(() => measureImage(app).then(({ x, width }) => x + width))
    .toBeCloseTo(WINDOW_WIDTH, 0);
});

test('a tap hides the caption', async ({ app }) => {
  const caption = app.getText('#2 · 1,000 pieces · 1 of 2');
  await expect(caption).toBeVisible();
  await app.page.touchscreen.tap(195, 420);
  await expect(caption).toBeHidden();
});

test('a swipe shows the next picture as sorted and filtered, and Close returns to that puzzle', async ({
  app,
}) => {
  await dragFingers(app.page, SWIPE_LEFT);
  await expect(app.getText('#1 · 2 of 2')).toBeVisible();

  await app.pressButton('Close');

  await expect(app.getControl('heading', '#1')).toBeVisible();
});

test('a swipe down returns to Detail', async ({ app }) => {
  await dragFingers(app.page, [{ from: [195, 350], to: [195, 600] }]);
  await expect(app.getControl('heading', '#2')).toBeVisible();
});

test('in landscape the picture fills the height', async ({ app }) => {
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => measureImage(app)).toEqual({ x: 162, y: 0, width: 520, height: 390 });
});
