// Adapts expo-image-manipulator.

import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { Images } from '../images';
import { moveUri } from './files';

export const deviceImages: Images = {
  async writeJpeg({ sourceUri, outputPath, maxSidePx, quality }) {
    // Decoding applies the EXIF orientation, and encoding copies no metadata.
    const context = ImageManipulator.manipulate(sourceUri);
    const renderedImages: ImageRef[] = [];
    try {
      let image = await context.renderAsync();
      renderedImages.push(image);
      if (Math.max(image.width, image.height) > maxSidePx) {
        context.resize(image.width > image.height ? { width: maxSidePx } : { height: maxSidePx });
        image = await context.renderAsync();
        renderedImages.push(image);
      }
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      await moveUri(result.uri, outputPath);
      return { width: result.width, height: result.height };
    } finally {
      // A decoded 48-megapixel image holds about 200 MB until it is released.
      for (const image of renderedImages) image.release();
      context.release();
    }
  },
};
