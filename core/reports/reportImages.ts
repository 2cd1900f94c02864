// Prepares the scaled image files of a report, and replaces unreadable photos with placeholders.

import type { FilePath, Files } from '../../services/files';
import type { AppCore } from '../appCore';
import { classifyWriteError, StorageFullError } from '../storage/diskSpace';
import { createPlaceholder, type ImageShape, type ImageSource, padBlock } from './layout/blocks';
import type { GetImageBase64 } from './layout/html';
import type { Page } from './layout/paginate';

const MAX_REPORT_IMAGE_SIDE_PX = 1200;
const IMAGE_QUALITY = 0.7;

/** The file to inline for each image key. An unreadable photo has no entry. */
export type ImageFiles = ReadonlyMap<string, FilePath>;

export function getImageKey({ size, photoPath }: ImageSource): string {
  return `${size} ${photoPath}`;
}

export function getImageShapes(pages: readonly Page[]): ImageShape[] {
  return pages.flatMap((page) => page.filter((shape) => shape.kind === 'image'));
}

/**
 * Resolves to the file to inline for `source`, or to undefined if the photo is missing or cannot be
 * decoded. A full-size image is written to `outputPath`.
 */
export async function prepareImage(
  { services: { files, images }, thumbnails }: AppCore,
  { photoPath, size }: ImageSource,
  outputPath: FilePath,
): Promise<FilePath | undefined> {
  if (!files.hasFile(photoPath)) return undefined;
  try {
    if (size === 'thumbnail') return await thumbnails.ensureThumbnail(photoPath);
    await images.writeJpeg({
      sourceUri: files.getUri(photoPath),
      outputPath,
      maxSidePx: MAX_REPORT_IMAGE_SIDE_PX,
      quality: IMAGE_QUALITY,
    });
    return outputPath;
  } catch (error) {
    // A full disk must fail the report. Otherwise intact photos would print as missing.
    const classifiedError = classifyWriteError(files, error);
    if (classifiedError instanceof StorageFullError) throw classifiedError;
    return undefined;
  }
}

export function replaceMissingImages(page: Page, imageFiles: ImageFiles): Page {
  return page.flatMap((shape) => {
    if (shape.kind !== 'image' || imageFiles.has(getImageKey(shape))) return [shape];
    const { leftPt, widthPt, topPt, heightPt } = shape;
    const placeholder = createPlaceholder('Photo missing', { leftPt, widthPt }, heightPt);
    return padBlock(placeholder, topPt).shapes;
  });
}

/** Reads the images of one part's `pages` into memory. */
export async function readImages(
  files: Files,
  pages: readonly Page[],
  imageFiles: ImageFiles,
): Promise<GetImageBase64> {
  const base64ByKey = new Map<string, string>();
  for (const key of getImageShapes(pages).map(getImageKey)) {
    const imagePath = imageFiles.get(key);
    if (!imagePath) throw new Error(`No image file was prepared for key ${key}`);
    base64ByKey.set(key, await files.readBase64(imagePath));
  }
  return (source) => base64ByKey.get(getImageKey(source)) ?? '';
}
