import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLinkedDataset } from '../../dev/data/buildLinkedDataset';
import { openSettingsRow } from '../../dev/testing/backupScreens';
import { relaunchApp, simulateBackgroundInterval } from '../../dev/testing/lifecycle';
import { advanceTime, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { listFilePaths } from '../../dev/testing/storageState';

const EXPORT_ROW = /Export all data \(JSON\)/;
const DAY_MS = 86_400_000;
const dataset = buildLinkedDataset();

test('says that the file is not encrypted', async () => {
  await renderApp({ dataset });

  await openSettingsRow(EXPORT_ROW);

  expect(screen.getByText('This file is not encrypted')).toBeOnTheScreen();
});

test('does not count an export that was shared but not confirmed', async () => {
  await renderApp({ dataset });
  await openSettingsRow(EXPORT_ROW);

  await pressControl('Share / Save');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: EXPORT_ROW })).toHaveTextContent(/Not exported yet/);
});

test('shows the date of a confirmed export after a relaunch', async () => {
  const services = await renderApp({ dataset });
  await openSettingsRow(EXPORT_ROW);
  await pressControl('Share / Save');
  await pressControl('I’ve saved it elsewhere');

  await relaunchApp(services);
  await openTab('Settings');

  expect(screen.getByText('Last export Jan 11, 2027')).toBeOnTheScreen();
});

test('offers the confirmation only after every part was shared', async () => {
  const services = await renderApp({ dataset });
  const { getByteCount } = services.files;
  services.files.getByteCount = (path) => (path.endsWith('.jpg') ? 60e6 : getByteCount(path));
  await openSettingsRow(EXPORT_ROW);
  const [firstButton, secondButton] = screen.getAllByRole('button', { name: 'Share / Save' });

  await act(async () => fireEvent.press(firstButton));
  expect(screen.queryByText('I’ve saved every part')).toBeNull();
  await act(async () => fireEvent.press(secondButton));

  expect(screen.getByText('I’ve saved every part')).toBeOnTheScreen();
});

test('says how many photos are missing from the export', async () => {
  const services = await renderApp({ dataset });
  services.files.deleteFile(dataset.photos[1].filePath);

  await openSettingsRow(EXPORT_ROW);

  expect(screen.getByText('1 photo couldn’t be included')).toBeOnTheScreen();
});

test('leaves no file when the user cancels', async () => {
  const services = await renderApp({ dataset });
  services.files.readBase64 = () => new Promise((resolve) => setTimeout(resolve, 5000, 'AAAA'));
  await openSettingsRow(EXPORT_ROW);

  await pressControl('Cancel');
  await advanceTime(20_000);

  expect(listFilePaths(services, 'cache/exports')).toEqual([]);
});

test('succeeds on Retry after space was freed', async () => {
  const services = await renderApp({ dataset });
  services.disk.availableByteCount = 0;
  await openSettingsRow(EXPORT_ROW);
  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

  services.disk.availableByteCount = 1e9;
  await pressControl('Retry');

  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
});

test('opens the export from the notice about changes older than 30 days', async () => {
  const services = await renderApp({ dataset });
  await simulateBackgroundInterval(services, 30 * DAY_MS);

  await pressControl(/Export a backup/);

  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
});

test('keeps a dismissed notice hidden after a relaunch', async () => {
  const services = await renderApp({ dataset });
  await simulateBackgroundInterval(services, 30 * DAY_MS);

  await pressControl('Dismiss');
  await relaunchApp(services);

  expect(screen.queryByText('Export a backup')).toBeNull();
});
