// Replaces the stored data with one of the development data sets.

import type { Services } from '../../services';
import { generateDataset } from './generateDataset';
import { seedStore } from './seedStore';

export const DATASET_NAMES = ['empty', 'sample', 'large'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

/** The store and the files must be empty. */
export async function loadDataset(services: Services, datasetName: DatasetName): Promise<void> {
  if (datasetName === 'empty') return;
  seedStore(services, generateDataset(datasetName === 'large' ? 10_000 : 16));
}
