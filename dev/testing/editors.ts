// Opens the Item Editor and the Event Editor as a user does, and supplies them with photos.

import type { Dataset } from '../../core/storage/records';
import { buildCollection } from '../data/builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { selectImages } from './editorFixtures';
import { pressControl, readStoredRecords, renderApp } from './renderApp';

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

/** Returns the content of each stored photo's file, in the photos' order. */
export function readStoredImages(services: FakeServices) {
  return [...readStoredRecords(services).photos.getAll()]
    .sort((a, b) => a.order - b.order)
    .map(({ filePath }) => services.files.getBytes(filePath));
}
