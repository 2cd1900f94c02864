import { screen } from '@testing-library/react-native';

import { PHOTO_DIRECTORY, STAGING_DIRECTORY } from '../../core/photos/photoPaths';
import { getCoverPhoto } from '../../core/records/photos';
import { buildPhoto, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { selectImages, suspendImageProcessing } from '../../dev/testing/editorFixtures';
import {
  addImages,
  openItemEditor,
  pickFromLibrary,
  readStoredImages,
} from '../../dev/testing/editors';
import {
  advanceTime,
  pressControl,
  readStoredRecords,
  typeText,
} from '../../dev/testing/renderApp';

const PHOTO_A = buildPhoto({ order: 0, isCover: true });
const PHOTO_B = buildPhoto({ order: 1 });
const ITEM_WITH_TWO_PHOTOS = { records: { photos: [PHOTO_A, PHOTO_B] } };

describe('the library', () => {
  test('adds several photos in the order of the selection', async () => {
    const services = await openItemEditor();

    await addImages(services, ['a.jpg', 'b.jpg']);
    await pressControl('Save');

    expect(readStoredImages(services)).toEqual(['a.jpg', 'b.jpg'].map(createFakeJpeg));
  });

  test.each([
    ['Add receipts', 'receipt'],
    ['Add condition photos', 'condition'],
  ])('stores the result of "%s" with the kind %s', async (addLabel, kind) => {
    const services = await openItemEditor();

    await addImages(services, ['a.jpg'], addLabel);
    await pressControl('Save');

    expect(readStoredRecords(services).photos.getAll()).toMatchObject([{ kind, isCover: false }]);
  });

  test('names an unreadable photo and adds the others', async () => {
    const services = await openItemEditor();
    selectImages(services, ['a.jpg']);
    services.photoLibrary.nextSelection.unshift({ name: 'broken.heic', bytes: Uint8Array.of(1) });

    await pickFromLibrary();

    expect(screen.getByText('Couldn’t read “broken.heic”')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1, Cover' })).toBeOnTheScreen();
  });

  test('reports a full disk and keeps the form', async () => {
    const services = await openItemEditor();
    await typeText('Maker', 'Harbor');
    services.disk.availableByteCount = 0;

    await addImages(services, ['a.jpg', 'b.jpg']);

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maker')).toHaveDisplayValue('Harbor');
  });

  test('links to Settings when access is denied', async () => {
    const services = await openItemEditor();
    services.photoLibrary.isPermissionGranted = false;
    await pickFromLibrary();

    await pressControl(/^Photo access is off/);

    expect(services.system.openSettingsCount).toBe(1);
  });

  test('offers no more photos at the limit of 20', async () => {
    const photos = Array.from({ length: 19 }, (_, order) => buildPhoto({ order }));
    const services = await openItemEditor({ records: { photos } });

    await addImages(services, ['a.jpg', 'b.jpg']);

    expect(screen.getByText('An item holds at most 20 photos')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });
});

describe('an item that a merged import left with 23 photos', () => {
  const records = { photos: Array.from({ length: 23 }, (_, order) => buildPhoto({ order })) };

  test('says why no photo can be added', async () => {
    await openItemEditor({ records });

    expect(screen.getByText(/^23 photos, over the limit of 20/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test('keeps every photo through an edit', async () => {
    const services = await openItemEditor({ records });
    await typeText('Title', 'Diver');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Diver' })).toBeOnTheScreen();
    expect(readStoredImages(services)).toHaveLength(23);
  });
});

describe('photos in progress', () => {
  test('are counted', async () => {
    const services = await openItemEditor();
    suspendImageProcessing(services);

    await addImages(services, ['a.jpg', 'b.jpg']);

    expect(screen.getByText('Adding photo 1 of 2…')).toBeOnTheScreen();
  });

  test('are included in a save', async () => {
    const services = await openItemEditor();
    const resumeProcessing = suspendImageProcessing(services);
    await addImages(services, ['a.jpg', 'b.jpg']);
    await pressControl('Save');

    resumeProcessing();
    await advanceTime();

    expect(readStoredImages(services)).toHaveLength(2);
  });

  test('do not complete a waiting save once Cancel is pressed', async () => {
    const services = await openItemEditor();
    const resumeProcessing = suspendImageProcessing(services);
    await addImages(services, ['a.jpg']);
    await pressControl('Save');
    await pressControl('Cancel');

    resumeProcessing();
    await advanceTime();
    await pressControl('Discard');

    expect(readStoredImages(services)).toEqual([]);
  });

  test('stop a waiting save if one fails', async () => {
    const services = await openItemEditor();
    const resumeProcessing = suspendImageProcessing(services);
    services.photoLibrary.nextSelection = [{ name: 'broken.heic', bytes: Uint8Array.of(1) }];
    await pickFromLibrary();
    await pressControl('Save');

    resumeProcessing();
    await advanceTime();

    expect(screen.getByText('Couldn’t read “broken.heic”')).toBeOnTheScreen();
  });
});

describe('the actions of a photo', () => {
  test('move it without dragging', async () => {
    const services = await openItemEditor(ITEM_WITH_TWO_PHOTOS);

    await pressControl('Photo 2 of 2');
    await pressControl('Move earlier');
    await pressControl('Save');

    expect(readStoredImages(services)).toEqual(
      [PHOTO_B.filePath, PHOTO_A.filePath].map(createFakeJpeg),
    );
  });

  test('make it the only cover', async () => {
    const services = await openItemEditor(ITEM_WITH_TWO_PHOTOS);

    await pressControl('Photo 2 of 2');
    await pressControl('Make cover');
    await pressControl('Save');

    const covers = readStoredRecords(services)
      .photos.getAll()
      .filter(({ isCover }) => isCover);
    expect(covers).toMatchObject([{ id: PHOTO_B.id }]);
  });

  test('pass the cover on when it is removed', async () => {
    const services = await openItemEditor(ITEM_WITH_TWO_PHOTOS);

    await pressControl('Photo 1 of 2, Cover');
    await pressControl('Remove');
    await pressControl('Save');

    expect(getCoverPhoto(readStoredRecords(services), DEFAULT_ITEM_ID)?.id).toBe(PHOTO_B.id);
  });
});

test('discarding deletes the staged files and keeps the stored ones', async () => {
  const services = await openItemEditor(ITEM_WITH_TWO_PHOTOS);
  await addImages(services, ['c.jpg']);

  await pressControl('Cancel');
  await pressControl('Discard');
  await advanceTime();

  expect(services.files.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  expect(services.files.listDirectory(PHOTO_DIRECTORY)).toHaveLength(2);
});
