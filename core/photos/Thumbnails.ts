// Creates thumbnails on demand and caches them on disk.

import { THUMBNAIL_SIDE_PX } from '../../constants/limits';
import type { Services } from '../../services';
import type { FilePath } from '../../services/files';
import { createSerialQueue, throwIfAborted } from '../../utils/async';
import { findPhotoFile, getThumbnailPath } from './photoPaths';

const THUMBNAIL_QUALITY = 0.7;

export class Thumbnails {
  private readonly services: Pick<Services, 'files' | 'images'>;
  // The manipulator decodes at full resolution, so parallel calls can exhaust memory.
  private readonly enqueueTask = createSerialQueue();

  constructor(services: Pick<Services, 'files' | 'images'>) {
    this.services = services;
  }

  getCachedPath(photoPath: FilePath): FilePath | undefined {
    const thumbnailPath = getThumbnailPath(photoPath);
    return this.services.files.hasFile(thumbnailPath) ? thumbnailPath : undefined;
  }

  /** Resolves to the path of the thumbnail of a stored or staged photo. Rejects if it is missing. */
  async ensureThumbnail(photoPath: FilePath, signal?: AbortSignal): Promise<FilePath> {
    return (
      this.getCachedPath(photoPath) ??
      this.enqueueTask(async () => {
        throwIfAborted(signal);
        return this.getCachedPath(photoPath) ?? this.writeThumbnail(photoPath);
      })
    );
  }

  private async writeThumbnail(photoPath: FilePath): Promise<FilePath> {
    const { files, images } = this.services;
    const sourcePath = findPhotoFile(files, photoPath);
    if (!sourcePath) throw new Error(`No file exists at photoPath ${photoPath}`);
    const outputPath = getThumbnailPath(photoPath);
    await images.writeJpeg({
      sourceUri: files.getUri(sourcePath),
      outputPath,
      maxSidePx: THUMBNAIL_SIDE_PX,
      quality: THUMBNAIL_QUALITY,
    });
    return outputPath;
  }
}
