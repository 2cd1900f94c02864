import type { Locator } from '@playwright/test';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { getBox } from './support/getBox';
import { addFromLibrary, buildJpeg } from './support/images';

async function openNewItemEditor(app: AppPage) {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(/^Watches/);
  await app.pressControl('Add item');
}

/** The strip ignores a press until it has measured its tiles and positioned them absolutely. */
function isMeasured(tile: Locator) {
  return tile.evaluate((element) => element.closest('[style*="position: absolute"]') !== null);
}

test('reorders photos by dragging', async ({ app, page }) => {
  await openNewItemEditor(app);
  const file = await buildJpeg(page, { name: 'a.jpg', colors: ['red', 'blue'] });
  await addFromLibrary(app, [file, file]);
  const coverTile = app.getControl('Photo 1 of 2, Cover');
  const secondTile = app.getControl('Photo 2 of 2');
  await expect.poll(() => isMeasured(secondTile)).toBe(true);
  await secondTile.hover();
  const { x, y, width, height } = await getBox(coverTile);

  // The drag advances by animation frames, so each step waits for its visible effect.
  await page.mouse.down();
  await expect.poll(async () => (await getBox(secondTile)).width).toBeGreaterThan(width + 4);
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 12 });
  await expect.poll(async () => (await getBox(coverTile)).x).toBeGreaterThan(x + width / 2);
  await page.mouse.up();

  await expect(app.getControl('Photo 2 of 2, Cover')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('restores a draft with its photo after a reload', async ({ app, page }) => {
  await openNewItemEditor(app);
  await app.typeText('Title', 'Diver');
  await addFromLibrary(app, [await buildJpeg(page, { name: 'a.jpg', colors: ['red', 'blue'] })]);
  await app.getControl('Photo 1 of 1, Cover').click({ trial: true });

  await app.openPreview({ billing: 'plus' });

  await expect(app.getControl('Title', 'textbox')).toHaveValue('Diver');
  await expect(app.getControl('Photo 1 of 1, Cover')).toBeVisible();
});

async function openMissingRecord(app: AppPage, controlName: RegExp) {
  await openNewItemEditor(app);
  await app.typeText('Title', 'Bare item');
  await app.pressControl('Save');
  await app.getControl('Bare item', 'heading').waitFor();
  await app.pressControl('Back');
  await app.getControl('Bare item', 'heading').waitFor({ state: 'detached' });
  await app.pressControl('More');
  await app.pressControl(/^Missing records/);
  await app.pressControl(controlName);
}

test('scrolls to the receipts when they are the target', async ({ app }) => {
  await openMissingRecord(app, /^Bare item, add receipt/);

  await expect(app.getControl('Description', 'textbox')).toBeInViewport();
  await expect(app.getControl('Add receipts')).toBeInViewport();
});

test('focuses the serial number when it is the target', async ({ app }) => {
  await openMissingRecord(app, /^Bare item, add serial/);

  await expect(app.getControl('Serial number', 'textbox')).toBeFocused();
});
