import { screen } from '@testing-library/react-native';

import { buildCollection, buildReminder } from '../../dev/data/builders';
import { exportDataset } from '../../dev/testing/backupFiles';
import { chooseBackupFiles } from '../../dev/testing/backupScreens';
import { pressControl, renderApp, toggleSwitch } from '../../dev/testing/renderApp';

async function restoreOnNewPhone() {
  const files = await exportDataset({
    collections: [buildCollection()],
    reminders: [buildReminder()],
  });
  const services = await renderApp();
  await pressControl('Restore from an export');
  await chooseBackupFiles(services, files);
  await pressControl('Import');
  await pressControl('Done');
  return services;
}

test('turns the lock on', async () => {
  const { privacy } = await restoreOnNewPhone();

  await toggleSwitch('App lock');

  expect(privacy.isAppSwitcherProtected).toBe(true);
});

test('allowing notifications schedules the restored reminders', async () => {
  const { notifications } = await restoreOnNewPhone();

  await pressControl(/^Notifications/);

  expect(await notifications.getScheduled()).toHaveLength(1);
});

test('restores a purchase', async () => {
  const { billing } = await restoreOnNewPhone();
  billing.mode = 'plus';

  await pressControl(/^Restore purchase/);

  expect(screen.getByText('Vitrine Plus is active')).toBeOnTheScreen();
});

test('Done leads to the restored collections', async () => {
  await restoreOnNewPhone();

  await pressControl('Done');

  expect(screen.getByRole('button', { name: /^Watches/ })).toBeOnTheScreen();
});
