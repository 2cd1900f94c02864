import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function openMissingRecords(app: AppPage) {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(/^Coins and cards/);
  await app.pressControl('More');
  await app.pressControl('Missing records');
}

test('a missing receipt opens the Item Editor at the receipts', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMissingRecords(app);

  await app.pressControl('Roman denarius, add receipt');

  await expect(app.getText('Receipts')).toBeInViewport();
});

test('a missing photo opens the Item Editor at the photos', async ({ app }) => {
  await openMissingRecords(app);

  await app.pressControl('Roman denarius, add photo');

  await expect(app.getControl('Add photos')).toBeInViewport();
});
