import { screen } from '@testing-library/react-native';

import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { confirmDeleteAllData, openSettingsRow } from '../../dev/testing/backupScreens';
import { readStoredRecords, renderApp, typeText } from '../../dev/testing/renderApp';

async function renderScreen() {
  const services = await renderApp({ dataset: buildLinkedDataset() });
  await openSettingsRow('Delete all data');
  return services;
}

test.each([
  ['delet', true],
  ['delete ', false],
])('with the text %j, the button’s disabled state is %s', async (text, disabled) => {
  await renderScreen();

  await typeText('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete all data', disabled })).toBeOnTheScreen();
});

test('returns to Onboarding', async () => {
  await renderScreen();

  await confirmDeleteAllData();

  expect(screen.getByRole('button', { name: 'Restore from an export' })).toBeVisible();
});

test('keeps the records and says so when the commit fails', async () => {
  const services = await renderScreen();
  services.disk.availableByteCount = 0;

  await confirmDeleteAllData();

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(readStoredRecords(services).items.rowCount).toBe(2);
});
