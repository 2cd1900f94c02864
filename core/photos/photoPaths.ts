// The locations of photo files. One file name identifies a photo in all three directories.

import type { FilePath, Files } from '../../services/files';

export const PHOTO_DIRECTORY = 'documents/photos' satisfies FilePath;
/** Holds the photos of drafts and imports until the commit that refers to them. */
export const STAGING_DIRECTORY = 'documents/staging' satisfies FilePath;
export const THUMBNAIL_DIRECTORY = 'cache/thumbnails' satisfies FilePath;

/** `randomName` is fresh for every write, so no write can replace a stored photo. */
export function createPhotoPath(randomName: string): FilePath {
  return `${PHOTO_DIRECTORY}/${randomName}.jpg`;
}

export function getStagingPath(photoPath: FilePath): FilePath {
  return `${STAGING_DIRECTORY}/${getFileName(photoPath)}`;
}

export function getThumbnailPath(photoPath: FilePath): FilePath {
  return `${THUMBNAIL_DIRECTORY}/${getFileName(photoPath)}`;
}

/** Returns the current location of a stored or staged photo, or undefined if its file is missing. */
export function findPhotoFile(files: Files, photoPath: FilePath): FilePath | undefined {
  return [photoPath, getStagingPath(photoPath)].find((path) => files.hasFile(path));
}

function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
