import { expect, test } from './support/fixtures';
import { createPhotoFile, PHOTO_SIZE } from './support/input-files';

// A JPEG APP1 segment whose only EXIF tag is Orientation = 6: rotate 90 degrees clockwise.
const EXIF_ROTATION = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

async function pickPhoto(app, buttonName, file) {
  await app.pickFile(buttonName, file);
  await expect(app.getControl('button', 'Remove')).toBeEnabled();
}

async function typeImageUrl(app, url) {
  await app.pressButton('From URL');
  await app.fillFields({ 'Image URL': url });
}

function pollImageWidth(container) {
  return expect.poll(() =>
    container.locator('img').evaluateAll((images) => images[0]?.naturalWidth),
  );
}

test.describe('a puzzle without a picture', () => {
  test.beforeEach(async ({ app }) => {
    await app.open([{ title: 'Old Mill' }]);
    await app.openEditor('Old Mill');
  });

  for (const buttonName of ['From gallery', 'Take photo']) {
    test(`gets an upright 1600 px photo without EXIF data through ${buttonName}`, async ({
      app,
    }) => {
      const file = await createPhotoFile(app.page, { width: 2400, height: 1200 });
      file.buffer = Buffer.concat([
        file.buffer.subarray(0, 2),
        EXIF_ROTATION,
        file.buffer.subarray(2),
      ]);

      await pickPhoto(app, buttonName, file);
      await app.savePuzzle();

      const [{ imageSource, imageFile }] = await app.readPuzzles();
      expect(imageSource).toBe('gallery');
      expect(await app.accessStorage('readImageSize', imageFile)).toEqual({
        width: 800,
        height: 1600,
      });
      expect(
        Buffer.from(await app.accessStorage('readImageBytes', imageFile)).includes('Exif'),
      ).toBe(false);
    });
  }

  test('explains a denied camera permission', async ({ app }) => {
    await app.setFaults({ isPermissionDenied: true });
    await app.pressButton('Take photo');
    await expect(app.getText("Jigshelf can't use the camera")).toBeVisible();
  });

  test('shows a fetched picture after a restart without another request', async ({
    app,
    imageServer,
  }) => {
    await typeImageUrl(app, `${imageServer.origin}/image`);
    await app.pressButton('Fetch');
    await expect(app.getControl('img', 'Picture preview')).toBeVisible();
    await app.savePuzzle();

    await app.restart();

    await pollImageWidth(app.getCard('Old Mill')).toBe(480);
    expect(imageServer.requestCount).toBe(1);
  });

  test('is told why an address gave no picture', async ({ app, imageServer }) => {
    await typeImageUrl(app, `${imageServer.origin}/html`);
    await app.pressButton('Fetch');
    await expect(app.getText(/^The address isn't a picture/)).toBeVisible();
  });

  test('keeps an address whose download was canceled', async ({ app, imageServer }) => {
    const imageUrl = `${imageServer.origin}/stalled`;
    await typeImageUrl(app, imageUrl);
    await app.pressButton('Fetch');
    await imageServer.waitForRequests(1);

    await app.pressButton('Cancel');
    await app.savePuzzle();

    expect(await app.readPuzzles()).toMatchObject([{ imageUrl, imageFile: null }]);
  });

  test('gets the picture of a never fetched address through Retry download', async ({
    app,
    imageServer,
  }) => {
    await typeImageUrl(app, `${imageServer.origin}/image`);
    await app.savePuzzle();

    await app.pressButton('Retry download');

    await pollImageWidth(app.getControl('button', 'View picture')).toBe(PHOTO_SIZE.width);
  });

  test('keeps its form when the app is killed while the picker is open', async ({ app }) => {
    await app.fillFields({ Notes: 'Typed before the picker opened' });
    await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Take photo')]);

    await app.page.reload();

    await expect(app.getField('Notes')).toHaveValue('Typed before the picker opened');
  });
});

test.describe('a puzzle with a photo', () => {
  let originalFile;

  test.beforeEach(async ({ app }) => {
    await app.open([{ title: 'Old Mill', photoSize: PHOTO_SIZE }]);
    [originalFile] = await app.accessStorage('listImages');
    await app.openEditor('Old Mill');
  });

  const pollImageFiles = (app) => expect.poll(() => app.accessStorage('listImages'));

  test('shows its replacement at once and loses the old file', async ({ app }) => {
    await pickPhoto(
      app,
      'From gallery',
      await createPhotoFile(app.page, { width: 300, height: 200 }),
    );
    await app.savePuzzle();

    await pollImageWidth(app.getControl('button', 'View picture')).toBe(300);
    await app.pressButton('Back');
    await pollImageWidth(app.getCard('Old Mill')).toBe(300);
    await pollImageFiles(app).not.toContain(originalFile);
  });

  test('keeps it when the replacement is discarded', async ({ app }) => {
    await pickPhoto(app, 'From gallery', await createPhotoFile(app.page));
    await app.pressButton('Cancel');
    await app.pressButton('Discard');
    await pollImageFiles(app).toEqual([originalFile]);
  });

  test('loses the file after Remove', async ({ app }) => {
    await app.pressButton('Remove');
    await app.savePuzzle();
    await pollImageFiles(app).toEqual([]);
  });

  test('asks before an address that was not fetched replaces it', async ({ app, imageServer }) => {
    await typeImageUrl(app, `${imageServer.origin}/image`);
    await app.pressButton('Save');

    await expect(app.getText('Replace the picture?')).toBeVisible();
    expect(await app.readPuzzles()).toMatchObject([{ imageFile: originalFile }]);
  });
});

test('a downloaded file that has gone missing offers Retry download', async ({
  app,
  imageServer,
}) => {
  await app.open([
    {
      title: 'Old Mill',
      imageSource: 'url',
      imageUrl: `${imageServer.origin}/image`,
      imageFile: 'missing.jpg',
    },
  ]);
  await app.getCard('Old Mill').click();

  await app.pressButton('Retry download');

  await pollImageWidth(app.getControl('button', 'View picture')).toBe(PHOTO_SIZE.width);
});

for (const [shape, width, height] of [
  ['portrait', 600, 900],
  ['square', 600, 600],
  ['panorama', 1500, 400],
]) {
  test(`Detail shows the whole of a ${shape} picture`, async ({ app }) => {
    await app.open([{ title: 'Old Mill', photoSize: { width, height } }]);
    await app.getCard('Old Mill').click();

    const cover = app.getControl('button', 'View picture');
    await expect
      .poll(() => cover.evaluate((element) => element.clientWidth / element.clientHeight))
      .toBeCloseTo(width / height, 1);
    await expect(cover).toBeInViewport({ ratio: 1 });
  });
}
