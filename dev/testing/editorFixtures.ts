// The records and images that tests of the editors and of their operations start from.

import type { Item } from '../../core/records/types';
import type { Dataset } from '../../core/storage/records';
import { buildCollection, buildItem, DEFAULT_ITEM_ID } from '../data/builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFakeJpeg } from '../fakes/fakeImages';

/** Returns the default collection with the default item, and `otherRecords`. */
export function buildItemDataset(
  itemFields: Partial<Item> = {},
  otherRecords: Partial<Dataset> = {},
): Partial<Dataset> {
  const items = [buildItem({ id: DEFAULT_ITEM_ID, ...itemFields }), ...(otherRecords.items ?? [])];
  return { collections: [buildCollection()], ...otherRecords, items };
}

/** Makes the next pick return one distinct image for each of `fileNames`. */
export function selectImages(services: FakeServices, fileNames: readonly string[]) {
  services.photoLibrary.nextSelection = fileNames.map((name) => ({
    name,
    bytes: createFakeJpeg(name),
  }));
}

/** Holds back image processing until the returned function is called. */
export function suspendImageProcessing({ images }: FakeServices) {
  const { writeJpeg } = images;
  let resumeProcessing = () => {};
  const resumption = new Promise<void>((resolve) => (resumeProcessing = resolve));
  images.writeJpeg = (request) => resumption.then(() => writeJpeg(request));
  return resumeProcessing;
}
