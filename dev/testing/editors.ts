// Opens the Item Editor and the Event Editor as a user does, and supplies them with photos.

import type { Dataset } from '../../core/storage/records';
import type { Item } from '../../core/records/types';
import { buildCollection, buildItem, DEFAULT_ITEM_ID } from '../data/builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeJpeg } from '../fakes/fakeImages';
import { pressControl, renderApp } from './renderApp';

/** Returns the default collection with the default item, and `otherRecords`. */
export function buildItemDataset(
  itemFields: Partial<Item> = {},
  otherRecords: Partial<Dataset> = {},
): Partial<Dataset> {
  const items = [buildItem({ id: DEFAULT_ITEM_ID, ...itemFields })];
  return { collections: [buildCollection()], items, ...otherRecords };
}

export async function openNewItemEditor(
  dataset: Partial<Dataset> = { collections: [buildCollection()] },
) {
  const services = await renderApp({ dataset });
  await pressControl(/^Watches/);
  await pressControl('Add item');
  return services;
}

export async function openItemDetail(dataset: Partial<Dataset>) {
  const services = await renderApp({ dataset });
  await pressControl(/^Watches/);
  await pressControl(/^Field chronograph/);
  return services;
}

export async function openItemEditor(dataset: Partial<Dataset>) {
  const services = await openItemDetail(dataset);
  await pressControl('Edit');
  return services;
}

/** Opens the editor with the timeline's control named `controlName`. */
export async function openEventEditor(
  dataset: Partial<Dataset>,
  controlName: string | RegExp = 'Add event',
) {
  const services = await openItemDetail(dataset);
  await pressControl('Timeline', 'tab');
  await pressControl(controlName);
  return services;
}

/** Makes the next pick return one distinct image for each of `fileNames`. */
export function selectImages(services: FakeServices, fileNames: readonly string[]) {
  services.photoLibrary.nextSelection = fileNames.map((name) => ({
    name,
    bytes: createFakeJpeg(name),
  }));
}

export async function pickFromLibrary(addLabel = 'Add photos') {
  await pressControl(addLabel);
  await pressControl('Choose from library');
}

export async function addImages(
  services: FakeServices,
  fileNames: readonly string[],
  addLabel?: string,
) {
  selectImages(services, fileNames);
  await pickFromLibrary(addLabel);
}

/** Holds back image processing until the returned function is called. */
export function suspendImageProcessing({ images }: FakeServices) {
  const { writeJpeg } = images;
  let resumeProcessing = () => {};
  const resumption = new Promise<void>((resolve) => (resumeProcessing = resolve));
  images.writeJpeg = (request) => resumption.then(() => writeJpeg(request));
  return resumeProcessing;
}
