// Assigns photos to the parts of an export, so that no part exceeds the size limit.

import type { FilePath } from '../../services/files';

/** Covers the punctuation and the `base64` or `isFileMissing` key of one photo. */
const PHOTO_OVERHEAD_BYTE_COUNT = 32;
/** Covers a part's top-level keys. */
const PART_OVERHEAD_BYTE_COUNT = 400;

export interface ExportedPhoto {
  /** The record without its bytes. All of its fields are ASCII. */
  json: string;
  filePath: FilePath;
  /** Zero if the file is missing. */
  base64Length: number;
}

/** Returns the photos whose bytes each part carries. Part 1 also lists all other photos. */
export function planParts(
  photos: readonly ExportedPhoto[],
  recordByteCount: number,
  maxPartByteCount: number,
): ExportedPhoto[][] {
  const getListingSize = ({ json }: ExportedPhoto): number =>
    json.length + PHOTO_OVERHEAD_BYTE_COUNT;

  let currentPart: ExportedPhoto[] = [];
  const parts = [currentPart];
  let byteCount = photos.reduce(
    (sum, photo) => sum + getListingSize(photo),
    recordByteCount + PART_OVERHEAD_BYTE_COUNT,
  );
  for (const photo of photos) {
    if (photo.base64Length === 0) continue;
    byteCount += photo.base64Length + (parts.length > 1 ? getListingSize(photo) : 0);
    if (byteCount > maxPartByteCount) {
      currentPart = [];
      parts.push(currentPart);
      byteCount = PART_OVERHEAD_BYTE_COUNT + getListingSize(photo) + photo.base64Length;
    }
    currentPart.push(photo);
  }
  return parts;
}
