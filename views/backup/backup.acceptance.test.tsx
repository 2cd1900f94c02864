import { screen } from '@testing-library/react-native';

import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import {
  chooseBackupFiles,
  confirmDeleteAllData,
  confirmReplaceAll,
  openSettingsRow,
} from '../../dev/testing/backupScreens';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import { readStoredState } from '../../dev/testing/storageState';

test('acceptance 9: JSON export round trip', async () => {
  const services = await renderApp({ dataset: buildLinkedDataset() });
  const expectedState = readStoredState(services);

  await openSettingsRow(/Export all data \(JSON\)/);
  await pressControl('Share / Save');
  await pressControl('I’ve saved it elsewhere');

  await pressControl('Delete all data');
  await confirmDeleteAllData();
  expect(readStoredState(services)).toMatchObject({ items: [], photos: [], events: [] });

  await pressControl('Restore from an export');
  await chooseBackupFiles(services, services.sharing.sharedFiles);
  await confirmReplaceAll();

  expect(screen.getByText('2 items and 3 photos imported.')).toBeOnTheScreen();
  expect(readStoredState(services)).toEqual(expectedState);
});
