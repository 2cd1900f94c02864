// An image processor that copies bytes, for tests without a decoder.

import type { FilePath } from '../../services/files';
import type { Images, JpegRequest } from '../../services/images';
import { FAKE_URI_PREFIX, type FakeFiles } from './fakeFiles';

export interface FakeImages extends Images {
  requests: JpegRequest[];
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];
const SOURCE_SIZE = { width: 4000, height: 3000 };

/** Returns bytes that the fake accepts as an image. `label` makes them distinguishable. */
export function createFakeJpeg(label: string): Uint8Array {
  return Uint8Array.from([
    ...JPEG_SIGNATURE,
    ...new TextEncoder().encode(label),
    ...JPEG_END_MARKER,
  ]);
}

export function createFakeImages(files: FakeFiles): FakeImages {
  const requests: JpegRequest[] = [];
  return {
    requests,
    async writeJpeg(request) {
      requests.push(request);
      const bytes = files.getBytes(request.sourceUri.slice(FAKE_URI_PREFIX.length) as FilePath);
      if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new Error(`sourceUri ${request.sourceUri} is not a decodable image`);
      }
      files.writeBytes(request.outputPath, bytes);
      const scale = Math.min(1, request.maxSidePx / SOURCE_SIZE.width);
      return { width: SOURCE_SIZE.width * scale, height: SOURCE_SIZE.height * scale };
    },
  };
}
