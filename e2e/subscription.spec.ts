import { expect, test } from './support/fixtures';

test('a purchase continues the action that opened the Paywall', async ({ app }) => {
  await app.openPreview({ dataset: 'sample', billing: 'free' });
  await app.pressControl('New collection');

  await app.pressControl('Subscribe');

  await expect(app.getControl('Collection name', 'textbox')).toBeVisible();
});

test('Plus survives an offline relaunch', async ({ app }) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.openTab('Settings');
  await app.getControl('Manage').waitFor();

  await app.openPreview({ billing: 'offline' });
  await app.openTab('Settings');

  await expect(app.getControl('Manage')).toBeVisible();
});
