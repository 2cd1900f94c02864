// Converts captured and picked images into staged photos, and deletes those that were never saved.

import { MAX_PHOTO_SIDE_PX } from '../../constants/limits';
import type { FilePath, Files } from '../../services/files';
import type { AppCore } from '../appCore';
import type { PhotoInput } from '../records/photos';
import { assertFreeSpace, classifyWriteError } from '../storage/diskSpace';
import { attemptDeletion } from '../storage/temporaryFiles';
import { createPhotoPath, getStagingPath, getThumbnailPath, STAGING_DIRECTORY } from './photoPaths';

const PHOTO_QUALITY = 0.85;
/** Exceeds the largest encoded photo together with its thumbnail. */
const REQUIRED_BYTE_COUNT = 10_000_000;

/** Rejects with `StorageFullError`, or with another error if `sourceUri` cannot be decoded. */
export async function stagePhoto(
  { services, thumbnails }: AppCore,
  sourceUri: string,
): Promise<PhotoInput> {
  const { files, images, system } = services;
  assertFreeSpace(files, REQUIRED_BYTE_COUNT);
  const filePath = createPhotoPath(system.createId());
  const outputPath = getStagingPath(filePath);
  try {
    const { width, height } = await images.writeJpeg({
      sourceUri,
      outputPath,
      maxSidePx: MAX_PHOTO_SIDE_PX,
      quality: PHOTO_QUALITY,
    });
    await assertCompleteJpeg(files, outputPath);
    await thumbnails.ensureThumbnail(filePath);
    return { id: system.createId(), filePath, width, height, isCover: false, takenAt: null };
  } catch (error) {
    const classifiedError = classifyWriteError(files, error);
    deleteUnreferencedFiles(files, [outputPath, getThumbnailPath(filePath)]);
    throw classifiedError;
  }
}

/** Deletes the files of those `photos` that have no record. */
export function deleteUnsavedPhotos(
  { services, repository }: AppCore,
  photos: readonly PhotoInput[],
): void {
  const storedPhotos = repository.records.getValue().photos;
  const paths = photos
    .filter(({ id }) => !storedPhotos.getById(id))
    // An interrupted commit can leave the file in the photo directory.
    .flatMap(({ filePath }) => [getStagingPath(filePath), filePath, getThumbnailPath(filePath)]);
  deleteUnreferencedFiles(services.files, paths);
}

/** Deletes every staged file and its thumbnail, except those of `retainedPhotos`. */
export function pruneStagingDirectory(files: Files, retainedPhotos: readonly PhotoInput[]): void {
  const retainedPaths = new Set(retainedPhotos.map(({ filePath }) => getStagingPath(filePath)));
  const paths = files
    .listDirectory(STAGING_DIRECTORY)
    .map((fileName): FilePath => `${STAGING_DIRECTORY}/${fileName}`)
    .filter((path) => !retainedPaths.has(path))
    .flatMap((path) => [path, getThumbnailPath(path)]);
  deleteUnreferencedFiles(files, paths);
}

/** Android's encoder reports no failure, so a full disk leaves an empty or truncated file. */
async function assertCompleteJpeg(files: Files, path: FilePath): Promise<void> {
  const bytes = await files.readBytes(path);
  const hasStartMarker = bytes[0] === 0xff && bytes[1] === 0xd8;
  const hasEndMarker = bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
  if (!hasStartMarker || !hasEndMarker) {
    throw new Error(`File at path ${path} is not a complete JPEG: byteCount is ${bytes.length}`);
  }
}

function deleteUnreferencedFiles(files: Files, paths: readonly FilePath[]): void {
  for (const path of paths) attemptDeletion(() => files.deleteFile(path));
}
