import { buildPhoto } from '../../dev/data/builders';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { createTestCore } from '../../dev/testing/createTestCore';
import {
  buildItemDataset,
  selectImages,
  suspendImageProcessing,
} from '../../dev/testing/editorFixtures';
import { yieldToEventLoop } from '../../utils/async';
import type { Photo } from '../records/types';
import { PhotoAttachments } from './PhotoAttachments';
import { STAGING_DIRECTORY, THUMBNAIL_DIRECTORY } from './photoPaths';

async function createAttachments(photos: Photo[] = []) {
  const { core, services } = await createTestCore({ dataset: buildItemDataset({}, { photos }) });
  const attachments = new PhotoAttachments(core, { item: photos });
  return {
    services,
    attachments,
    getFailures: () => attachments.lists.item.getValue().failures,
    listUnsavedFiles: () =>
      ([STAGING_DIRECTORY, THUMBNAIL_DIRECTORY] as const).flatMap(services.files.listDirectory),
    async addImages(fileNames: string[]) {
      selectImages(services, fileNames);
      await attachments.pickPhotos('item');
      await attachments.waitUntilIdle();
    },
  };
}

test('encodes a photo at 2,560 px and its thumbnail at 400 px', async () => {
  const { services, addImages } = await createAttachments();

  await addImages(['a.jpg']);

  expect(services.images.requests.map(({ maxSidePx }) => maxSidePx)).toEqual([2560, 400]);
});

test('processes one photo at a time across all lists', async () => {
  const { services, attachments } = await createAttachments();
  suspendImageProcessing(services);
  const writeJpeg = jest.spyOn(services.images, 'writeJpeg');

  attachments.addCapturedPhoto('item', 'file:///cache/1.jpg');
  attachments.addCapturedPhoto('receipt', 'file:///cache/2.jpg');
  await yieldToEventLoop();

  expect(writeJpeg).toHaveBeenCalledTimes(1);
});

test('counts photos in progress toward the limit', async () => {
  const { services, attachments } = await createAttachments([buildPhoto()]);
  suspendImageProcessing(services);

  attachments.addCapturedPhoto('item', 'file:///cache/1.jpg');

  expect(attachments.getRemainingCapacity('item')).toBe(18);
});

test('refuses truncated encoder output and deletes it', async () => {
  const { services, attachments, getFailures, listUnsavedFiles } = await createAttachments();
  services.photoLibrary.nextSelection = [
    { name: 'a.jpg', bytes: createFakeJpeg('a').slice(0, -2) },
  ];

  await attachments.pickPhotos('item');
  await attachments.waitUntilIdle();

  expect(getFailures()).toEqual([{ reason: 'unreadable', fileName: 'a.jpg' }]);
  expect(listUnsavedFiles()).toEqual([]);
});

test('reports a disk that fills during the write as full', async () => {
  const { services, addImages, getFailures } = await createAttachments();
  services.disk.onBeforeWrite = () => (services.disk.availableByteCount = 0);

  await addImages(['a.jpg']);

  expect(getFailures()).toEqual([{ reason: 'storageFull' }]);
});

test('reports a picker that rejects', async () => {
  const { services, addImages, getFailures } = await createAttachments();
  services.photoLibrary.chooseFiles = () => Promise.reject(new Error('Download failed'));

  await addImages([]);

  expect(getFailures()).toEqual([{ reason: 'pickerFailed' }]);
});

test('waits for a picker that is still copying its files', async () => {
  const { services, attachments } = await createAttachments();
  services.photoLibrary.chooseFiles = () =>
    yieldToEventLoop().then(() => [{ name: 'a.jpg', bytes: createFakeJpeg('a') }]);
  void attachments.pickPhotos('item');

  await attachments.waitUntilIdle();

  expect(attachments.getPhotos('item')).toHaveLength(1);
});

test('has no changes after a cancelled pick', async () => {
  const { attachments, addImages } = await createAttachments();

  await addImages([]);

  expect(attachments.hasChanges.getValue()).toBe(false);
});

test('keeps the cover when it moves', async () => {
  const { attachments } = await createAttachments([buildPhoto({ isCover: true }), buildPhoto()]);

  attachments.movePhoto('item', 0, 1);

  expect(attachments.getPhotos('item')).toMatchObject([{ isCover: false }, { isCover: true }]);
});

test('deletes the files of a removed staged photo', async () => {
  const { attachments, addImages, listUnsavedFiles } = await createAttachments();
  await addImages(['a.jpg']);

  for (const photo of attachments.getPhotos('item')) attachments.removePhoto('item', photo);

  expect(listUnsavedFiles()).toEqual([]);
});

test('keeps the file of a removed stored photo until the commit', async () => {
  const photo = buildPhoto();
  const { services, attachments } = await createAttachments([photo]);

  attachments.removePhoto('item', photo);

  expect(services.files.hasFile(photo.filePath)).toBe(true);
});

test('leaves no file of a photo that finishes after disposal', async () => {
  const { services, attachments, listUnsavedFiles } = await createAttachments();
  const resumeProcessing = suspendImageProcessing(services);
  selectImages(services, ['a.jpg', 'b.jpg']);
  await attachments.pickPhotos('item');
  await yieldToEventLoop();

  attachments.dispose();
  resumeProcessing();
  await attachments.waitUntilIdle();

  expect(listUnsavedFiles()).toEqual([]);
});
