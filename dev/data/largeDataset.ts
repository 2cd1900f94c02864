// The 10,000-item data set, illustrated with the sample pictures.

import { createPhotoPath } from '../../core/photos/photoPaths';
import type { FilePath } from '../../services/files';
import { generateDataset } from './generateDataset';
import type { IllustratedDataset } from './sampleDataset';
import { SAMPLE_COLLECTIONS } from './sampleCollections';
import type { Picture } from './samplePictures';

const ITEM_COUNT = 10_000;

/**
 * The 40,000 photos share one file per picture, because a copy each would take 4 GB. Deleting a
 * photo therefore turns the others with the same picture into placeholders.
 */
export function createLargeDataset(): IllustratedDataset {
  const dataset = generateDataset(ITEM_COUNT);
  const pictures = SAMPLE_COLLECTIONS.flatMap(({ items }) => items).flatMap(
    (item) => item.pictures?.item?.slice(0, 1) ?? [],
  );
  const getPicturePath = (index: number): FilePath => createPhotoPath(`shared-${index}`);

  dataset.photos = dataset.photos.map((photo, photoIndex) => {
    const pictureIndex = photoIndex % pictures.length;
    const { width, height } = pictures[pictureIndex] as Picture;
    return { ...photo, filePath: getPicturePath(pictureIndex), width, height };
  });
  return {
    dataset,
    pictureByPath: new Map(pictures.map((picture, index) => [getPicturePath(index), picture])),
  };
}
