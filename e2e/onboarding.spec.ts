import { expect, test } from './support/fixtures';

test('a swipe turns to the next panel', async ({ app, page }) => {
  await app.openPreview({ dataset: 'empty' });

  await page.getByRole('heading').hover();
  await page.mouse.wheel(390, 0);

  await expect(app.getControl('Values are the ones you declare', 'heading')).toBeInViewport({
    ratio: 1,
  });
});

test('Back returns to the last panel', async ({ app }) => {
  await app.openPreview({ dataset: 'empty' });
  for (let index = 0; index < 3; index += 1) await app.pressControl('Continue');

  await app.pressControl('Back');

  await expect(app.getControl(/^Free for your first/, 'heading')).toBeInViewport({ ratio: 1 });
});
