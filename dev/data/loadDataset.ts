// Fills the store and the photo directory with one of the development data sets.

import { Asset } from 'expo-asset';

import type { Services } from '../../services';
import type { FilePath, Files } from '../../services/files';
import { createLargeDataset } from './largeDataset';
import { createSampleDataset } from './sampleDataset';
import type { Picture } from './samplePictures';
import { seedStore } from './seedStore';

export const DATASET_NAMES = ['empty', 'sample', 'large'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

/** The store and the files must be empty. */
export async function loadDataset(services: Services, datasetName: DatasetName): Promise<void> {
  if (datasetName === 'empty') return;
  const { dataset, pictureByPath } =
    datasetName === 'large' ? createLargeDataset() : createSampleDataset(services.clock.getNow());
  await Promise.all(
    [...pictureByPath].map(([path, picture]) => writePicture(services.files, path, picture)),
  );
  seedStore(services, dataset);
}

/** The development server serves the picture, to a phone as to the browser. */
async function writePicture(files: Files, path: FilePath, picture: Picture): Promise<void> {
  const { uri } = Asset.fromModule(picture.assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Request for uri ${uri} failed with status ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const writer = files.openWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    writer.close();
  }
}
