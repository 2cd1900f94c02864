import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { addExifOrientation, addFromLibrary, buildJpeg } from './support/images';

// Orientation 6 turns the image clockwise, so its red left half becomes the top.
test.beforeEach(async ({ app, page }) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(/^Watches/);
  await app.pressControl('Add item');
  await app.typeText('Title', 'Portrait');
  const file = await buildJpeg(page, {
    name: 'a.jpg',
    width: 4000,
    height: 3000,
    colors: ['red', 'blue'],
  });
  await addFromLibrary(app, [addExifOrientation(file, 6)]);
  await app.pressControl('Save');
  await app.getControl('Portrait', 'heading').waitFor();
});

/** Returns the pixel size of `image`, whether it is upright, and how it is fitted to its box. */
function inspectImage(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(element, 0, 0);
    const isRedAt = (y: number) => (context?.getImageData(width / 4, y, 1, 1).data[0] ?? 0) > 200;
    const isUpright = isRedAt(height / 4) && !isRedAt((height * 3) / 4);
    return { width, height, isUpright, objectFit: getComputedStyle(element).objectFit };
  });
}

test('the viewer shows a JPEG with EXIF orientation 6 upright', async ({ app }) => {
  await app.pressControl('Photo 1 of 1');

  const image = app.getControl('Photo 1 of 1', 'img').locator('img');

  expect(await inspectImage(image)).toEqual({
    width: 1920,
    height: 2560,
    isUpright: true,
    objectFit: 'contain',
  });
});

test('the provenance PDF holds that JPEG upright at 900 × 1200', async ({ app, page }) => {
  await app.pressControl('More');
  await app.pressControl('Provenance PDF');

  const image = page.getByTitle('Report', { exact: true }).contentFrame().locator('img').first();

  expect(await inspectImage(image)).toEqual({
    width: 900,
    height: 1200,
    isUpright: true,
    objectFit: 'contain',
  });
});

test('the stored file has no EXIF metadata', async ({ app }) => {
  const image = app.getControl('Photo 1 of 1').locator('img');

  const fileText = await image.evaluate(async ({ src }: HTMLImageElement) =>
    (await fetch(src)).text(),
  );

  expect(fileText).toContain('JFIF');
  expect(fileText).not.toContain('Exif\0\0');
});
