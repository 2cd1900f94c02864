// Opens the Item Editor and the Event Editor as a user does, and supplies them with photos.

import type { Dataset } from '../../core/storage/records';
import { buildCollection } from '../data/builders';
import type { FakeServices } from '../fakes/createFakeServices';
import { selectImages } from './editorFixtures';
import { openItem, type OpenItemOptions } from './openItem';
import { pressControl, readStoredRecords, renderApp } from './renderApp';

export async function openNewItemEditor(
  dataset: Partial<Dataset> = { collections: [buildCollection()] },
) {
  const services = await renderApp({ dataset });
  await pressControl(/^Watches/);
  await pressControl('Add item');
  return services;
}

export async function openItemEditor(options?: OpenItemOptions) {
  const services = await openItem(options);
  await pressControl('Edit');
  return services;
}

/** Opens the editor with the timeline's control named `controlName`. */
export async function openEventEditor(
  options?: OpenItemOptions,
  controlName: string | RegExp = 'Add event',
) {
  const services = await openItem({ ...options, tab: 'Timeline' });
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
