import { screen } from '@testing-library/react-native';

import { createAppCore } from '../../core/appCore';
import { PHOTO_DIRECTORY, STAGING_DIRECTORY } from '../../core/photos/photoPaths';
import { DEFAULT_COLLECTION_ID, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import {
  addImages,
  openItemEditor,
  openNewItemEditor,
  pickFromLibrary,
  readStoredImages,
} from '../../dev/testing/editors';
import { enterBackground, relaunchApp } from '../../dev/testing/lifecycle';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  toggleSwitch,
  typeText,
} from '../../dev/testing/renderApp';

const DRAFT_KEY = 'preference.itemDraft';

/** Leaves a draft with one staged photo behind, with the app not running. */
async function createInterruptedDraft(services: FakeServices) {
  await typeText('Title', 'Diver');
  await addImages(services, ['a.jpg']);
  screen.unmount();
}

async function moveStagedFiles({ files }: FakeServices) {
  for (const fileName of files.listDirectory(STAGING_DIRECTORY)) {
    await files.moveFile(`${STAGING_DIRECTORY}/${fileName}`, `${PHOTO_DIRECTORY}/${fileName}`);
  }
}

test('reopens typed text after the debounce delay', async () => {
  const services = await openNewItemEditor();
  await typeText('Title', 'Diver');
  await advanceTime();

  await relaunchApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Diver');
});

test('writes the draft at once in the background', async () => {
  const services = await openNewItemEditor();
  await typeText('Title', 'Diver');

  await enterBackground(services);
  await relaunchApp(services);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Diver');
});

test('saves a resumed draft with its staged photo', async () => {
  const services = await openNewItemEditor();
  await createInterruptedDraft(services);

  await launchApp(services);
  await pressControl('Save');

  expect(readStoredImages(services)).toEqual([createFakeJpeg('a.jpg')]);
});

test('returns to the item after saving a resumed edit', async () => {
  const services = await openItemEditor();
  await createInterruptedDraft(services);

  await launchApp(services);
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Diver' })).toBeOnTheScreen();
});

test('opens each screen once when the lock restores the last screen too', async () => {
  const services = await renderApp({ dataset: buildItemDataset() });
  await openTab('Settings');
  await toggleSwitch(/lock/i);
  await openTab('Collections');
  await pressControl(/^Watches/);
  await pressControl('Add item');
  await createInterruptedDraft(services);
  await launchApp(services);
  await pressControl('Save');

  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Collections' })).toBeOnTheScreen();
});

test('asks before discarding a resumed draft', async () => {
  const services = await openNewItemEditor();
  await createInterruptedDraft(services);
  await launchApp(services);

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([[['Save']], [['Cancel', 'Discard']]])(
  'does not reopen after %j',
  async (controlNames) => {
    const services = await openNewItemEditor();
    await typeText('Title', 'Diver');
    await advanceTime();
    for (const controlName of controlNames) await pressControl(controlName);
    await advanceTime();

    await relaunchApp(services);

    expect(screen.queryByText('New item')).toBeNull();
  },
);

test('does not reopen an editor without changes', async () => {
  const services = await openNewItemEditor();
  await enterBackground(services);

  await relaunchApp(services);

  expect(screen.queryByText('New item')).toBeNull();
});

test('adds the result of an interrupted pick to the list that asked for it', async () => {
  const services = await openItemEditor();
  services.photoLibrary.chooseFiles = () => new Promise(() => {});
  await pickFromLibrary('Add receipts');
  services.files.writeBytes('cache/pending.jpg', createFakeJpeg('receipt'));
  services.photoLibrary.pendingPhotos = [
    { uri: services.files.getUri('cache/pending.jpg'), fileName: null },
  ];

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
});

describe('after a kill between the move of a photo and the commit', () => {
  test('saving stores the photo', async () => {
    const services = await openNewItemEditor();
    await createInterruptedDraft(services);
    await moveStagedFiles(services);

    await launchApp(services);
    await pressControl('Save');

    expect(readStoredImages(services)).toEqual([createFakeJpeg('a.jpg')]);
  });

  test('discarding deletes the moved file', async () => {
    const services = await openNewItemEditor();
    await createInterruptedDraft(services);
    await moveStagedFiles(services);

    await launchApp(services);
    await pressControl('Cancel');
    await pressControl('Discard');
    await advanceTime();

    expect(services.files.listDirectory(PHOTO_DIRECTORY)).toEqual([]);
  });
});

test('drops a draft that was already committed, and keeps its photo', async () => {
  const services = await openNewItemEditor();
  await typeText('Title', 'Diver');
  await addImages(services, ['a.jpg']);
  const draftJson = services.keyValueStores.main.getString(DRAFT_KEY) ?? '';
  await pressControl('Save');
  services.keyValueStores.main.setString(DRAFT_KEY, draftJson);

  await relaunchApp(services);

  expect(screen.queryByText('New item')).toBeNull();
  expect(readStoredImages(services)).toEqual([createFakeJpeg('a.jpg')]);
});

test.each([
  ['item', openItemEditor, { items: [DEFAULT_ITEM_ID] }],
  [
    'collection',
    openNewItemEditor,
    { items: [DEFAULT_ITEM_ID], collections: [DEFAULT_COLLECTION_ID] },
  ],
])('drops a draft whose %s is gone, with its photo', async (_noun, openEditor, deletes) => {
  const services = await openEditor();
  await createInterruptedDraft(services);
  await createAppCore(services).commitOperation(() => ({ deletes }));

  await launchApp(services);

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(services.files.listDirectory(STAGING_DIRECTORY)).toEqual([]);
});

test('leaves out a staged photo whose file is missing', async () => {
  const services = await openNewItemEditor();
  await createInterruptedDraft(services);
  services.files.deleteDirectory(STAGING_DIRECTORY);

  await launchApp(services);
  await pressControl('Save');

  expect(readStoredRecords(services).photos.getAll()).toEqual([]);
});

test('ignores a malformed draft and deletes the staged files', async () => {
  const services = await openNewItemEditor();
  await createInterruptedDraft(services);
  services.keyValueStores.main.setString(DRAFT_KEY, '{"itemId":7}');

  await launchApp(services);

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(services.files.listDirectory(STAGING_DIRECTORY)).toEqual([]);
});
