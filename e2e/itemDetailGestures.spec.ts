import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getBox } from './support/getBox';
import { openWatch } from './support/watches';

type Point = { x: number; y: number };

const STEP_COUNT = 12;
const FRAME_MS = 16;

test.use({ hasTouch: true, viewport: { width: 390, height: 600 } });

test.beforeEach(async ({ app }) => {
  await app.openPreview({ dataset: 'sample' });
  await openWatch(app, 'Field chronograph');
});

/** Puts one finger per offset on the center of `target`, and moves each by its offset. */
async function dragFingers(page: Page, target: Locator, offsets: Point[]) {
  // A trial action waits until `target` has stopped moving.
  await target.tap({ trial: true });
  const { x, y, width, height } = await getBox(target);
  const session = await page.context().newCDPSession(page);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = offsets.map((offset, id) => ({
      id,
      x: x + width / 2 + (offset.x * step) / STEP_COUNT,
      y: y + height / 2 + (offset.y * step) / STEP_COUNT,
    }));
    const type = step === 1 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Sends both taps in one task, so a busy machine cannot exceed the gesture's 250 ms timeout. */
async function dispatchDoubleTap(target: Locator) {
  await target.tap({ trial: true });
  await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const position = { clientX: x + width / 2, clientY: y + height / 2 };
    const hitElement = document.elementFromPoint(position.clientX, position.clientY);
    const eventInit = { ...position, bubbles: true, pointerId: 1, pointerType: 'mouse' };
    for (const type of ['pointerdown', 'pointerup', 'pointerdown', 'pointerup']) {
      const buttons = type === 'pointerdown' ? 1 : 0;
      hitElement?.dispatchEvent(new PointerEvent(type, { ...eventInit, buttons }));
    }
  });
}

test.describe('value chart', () => {
  test.beforeEach(({ app }) => app.pressControl('Values', 'tab'));

  test('a horizontal drag inspects a point', async ({ app, page }) => {
    await dragFingers(page, app.getControl(/^Chart of/, 'img'), [{ x: -150, y: 0 }]);

    await expect(app.getText('Purchase price · Mar 14, 2019')).toBeVisible();
  });

  test('a vertical drag scrolls the list and selects nothing', async ({ app, page }) => {
    const chart = app.getControl(/^Chart of/, 'img');
    const initialBox = await getBox(chart);

    await dragFingers(page, chart, [{ x: 0, y: -150 }]);

    await expect.poll(async () => (await getBox(chart)).y).toBeLessThan(initialBox.y - 50);
    await expect(app.getText('Current declared value')).toBeAttached();
  });
});

test('a swipe turns the page of the gallery', async ({ app, page }) => {
  await dragFingers(page, app.getControl('Photo 1 of 3'), [{ x: -280, y: 0 }]);

  await expect(app.getText('2 / 3')).toBeVisible();
});

test('a triple click selects the serial number', async ({ app, page }) => {
  await app.getText('AN-2648-117').click({ clickCount: 3 });

  expect(await page.evaluate(() => getSelection()?.toString().trim())).toBe('AN-2648-117');
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.pressControl('Photo 1 of 3');
    // The frame has no size until the viewer has been measured.
    await expect(page.getByTestId('photo-frame').first()).toBeInViewport({ ratio: 1 });
  });

  async function expectZoom(page: Page) {
    const frame = page.getByTestId('photo-frame').first();
    await expect.poll(async () => (await getBox(frame)).width).toBeGreaterThan(600);
  }

  test('a swipe shows the next photo', async ({ app, page }) => {
    await dragFingers(page, app.getControl('Photo 1 of 3', 'img'), [{ x: -300, y: 0 }]);

    await expect(app.getControl('Photo 2 of 3', 'heading')).toBeVisible();
  });

  test('a pinch zooms in', async ({ app, page }) => {
    const offsets = [-150, 150].map((x) => ({ x, y: 0 }));

    await dragFingers(page, app.getControl('Photo 1 of 3', 'img'), offsets);

    await expectZoom(page);
  });

  test('a double tap zooms in', async ({ app, page }) => {
    await dispatchDoubleTap(app.getControl('Photo 1 of 3', 'img'));

    await expectZoom(page);
  });
});
