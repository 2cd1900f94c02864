// Image decoding, scaling and encoding.

import type { FilePath } from './files';

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  outputPath: FilePath;
  /** The upper bound of the longer side. Smaller images keep their size. */
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Images {
  /** Writes an upright JPEG without metadata. Rejects if the source cannot be decoded. */
  writeJpeg(request: JpegRequest): Promise<ImageSize>;
}
