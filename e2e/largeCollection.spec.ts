import { THUMBNAIL_SIDE_PX } from '../constants/limits';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ITEM_COUNT = 60;
const ITEM_NAME = / \d+, [A-Z][a-z]+, [\d,]+ [A-Z]{3}$/;

async function openLargeCollection(app: AppPage) {
  await app.openPreview({ dataset: 'large', billing: 'plus' });
  await app.pressControl(/^Estate, 10,000 items/);
  await app.getControl(ITEM_NAME).waitFor();
}

/** Scrolls the list under the pointer until it has recycled its first cell. */
async function scrollPastFirstItems({ page }: AppPage) {
  const firstName = await page
    .getByRole('button', { name: ITEM_NAME })
    .first()
    .getAttribute('aria-label');
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 200_000);
  await expect(page.getByLabel(firstName ?? '', { exact: true })).toHaveCount(0);
}

function countMountedItems({ page }: AppPage) {
  return page.getByRole('button', { name: ITEM_NAME, includeHidden: true }).count();
}

for (const layout of ['grid', 'list']) {
  test(`the ${layout} mounts at most 60 of 10,000 items`, async ({ app }) => {
    await openLargeCollection(app);
    if (layout === 'list') await app.pressControl('Show as list');
    expect(await countMountedItems(app)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);

    await scrollPastFirstItems(app);

    await expect.poll(() => countMountedItems(app)).toBeGreaterThan(0);
    expect(await countMountedItems(app)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);
  });
}

test('the grid shows thumbnails only', async ({ app, page }) => {
  await openLargeCollection(app);
  const images = page.getByRole('button', { name: ITEM_NAME }).locator('img');
  await expect
    .poll(async () => (await images.count()) === (await countMountedItems(app)))
    .toBe(true);

  const sideLengths = await images.evaluateAll(async (elements: HTMLImageElement[]) => {
    await Promise.all(elements.map((image) => image.decode()));
    return elements.map((image) => Math.max(image.naturalWidth, image.naturalHeight));
  });

  expect(new Set(sideLengths)).toEqual(new Set([THUMBNAIL_SIDE_PX]));
});

test('Update values scrolls back to an invalid row that is no longer mounted', async ({
  app,
  page,
}) => {
  await openLargeCollection(app);
  await app.pressControl('More');
  await app.pressControl('Update values');
  const errorText = page.getByText('Use at most two decimals');
  await page
    .getByRole('textbox', { name: /new value$/ })
    .first()
    .fill('1.2345');
  await page.keyboard.press('Tab');
  await expect(errorText).toBeVisible();
  // Hovering waits until the screen has finished sliding in under the pointer.
  await errorText.hover();
  await page.mouse.wheel(0, 50_000);
  await expect(errorText).toHaveCount(0);

  await app.pressControl('Save');

  await expect(errorText).toBeInViewport();
});

test('a covered collection keeps its scroll position and mounts no more items', async ({
  app,
  page,
}) => {
  await openLargeCollection(app);
  await scrollPastFirstItems(app);
  const itemName = (await app.getControl(ITEM_NAME).getAttribute('aria-label')) ?? '';
  await app.pressControl(itemName);
  await app.pressControl('Timeline', 'tab');
  await app.pressControl('Values', 'tab');
  expect(await countMountedItems(app)).toBeLessThanOrEqual(MAX_MOUNTED_ITEM_COUNT);

  await app.pressControl('Back');

  await expect(page.getByLabel(itemName, { exact: true })).toBeInViewport();
});
