import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto } from '../../dev/data/builders';
import { openItem } from '../../dev/testing/openItem';
import { pressControl } from '../../dev/testing/renderApp';

const FIRST_RECEIPT = buildPhoto({ kind: 'receipt', width: 1200, height: 900 });
const SECOND_RECEIPT = buildPhoto({ kind: 'receipt', order: 1 });

function openReceiptsItem() {
  return openItem({ records: { photos: [FIRST_RECEIPT, SECOND_RECEIPT] } });
}

async function openViewer() {
  const services = await openReceiptsItem();
  await pressControl('Receipt 1 of 2');
  const layout = { x: 0, y: 0, width: 400, height: 600 };
  fireEvent(screen.getByRole('img', { name: 'Receipt 1 of 2' }), 'layout', {
    nativeEvent: { layout },
  });
  return services;
}

test('fits the whole photo into the viewport', async () => {
  await openViewer();

  expect(screen.getAllByTestId('photo-frame')[0]).toHaveStyle({ width: 400, height: 300 });
});

test('rotates and refits only the visible photo', async () => {
  await openViewer();

  await pressControl('Rotate');

  const [firstFrame, secondFrame] = screen.getAllByTestId('photo-frame');
  expect(firstFrame).toHaveStyle({ width: 400, height: 400 / (900 / 1200) });
  expect(secondFrame).toHaveStyle({ width: 400, height: 300 });
});

test('moves to the next photo without a gesture', async () => {
  await openViewer();

  await pressControl('Next');

  expect(screen.getByRole('heading', { name: 'Receipt 2 of 2' })).toBeOnTheScreen();
});

test('disables Previous on the first photo', async () => {
  await openViewer();

  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('saves the visible photo to the gallery', async () => {
  const { files, photoLibrary } = await openViewer();
  await pressControl('Next');

  await pressControl('Save to gallery');

  expect(photoLibrary.savedUris).toEqual([files.getUri(SECOND_RECEIPT.filePath)]);
  expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
});

test('links to Settings when gallery access is denied', async () => {
  const { photoLibrary, system } = await openViewer();
  photoLibrary.isPermissionGranted = false;

  await pressControl('Save to gallery');
  await pressControl(/Gallery access is off/);

  expect(system.openSettingsCount).toBe(1);
});

test('says so when saving fails', async () => {
  const { photoLibrary } = await openViewer();
  jest.spyOn(photoLibrary, 'savePhoto').mockRejectedValue(new Error('Asset creation failed'));

  await pressControl('Save to gallery');

  expect(screen.getByText('Couldn’t save the photo. Try again.')).toBeOnTheScreen();
});

test('shows a placeholder that cannot be saved for a missing file', async () => {
  const { files } = await openReceiptsItem();
  files.deleteFile(FIRST_RECEIPT.filePath);

  await pressControl('Receipt 1 of 2');

  expect(screen.getByText('This photo’s file is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to gallery' })).toBeDisabled();
});
