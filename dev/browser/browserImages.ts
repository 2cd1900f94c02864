// Scales and encodes images with a canvas.

import type { Images } from '../../services/images';
import type { FakeFiles } from '../fakes/fakeFiles';

export function createBrowserImages(files: FakeFiles): Images {
  return {
    async writeJpeg({ sourceUri, outputPath, maxSidePx, quality }) {
      const image = new Image();
      image.src = sourceUri;
      await image.decode();
      const scale = Math.min(1, maxSidePx / Math.max(image.naturalWidth, image.naturalHeight));
      const width = Math.max(1, Math.round(image.naturalWidth * scale));
      const height = Math.max(1, Math.round(image.naturalHeight * scale));

      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      // `toBlob` waits for idle time, which makes a batch of images several times slower.
      files.writeBase64(outputPath, canvas.toDataURL('image/jpeg', quality).replace(/^.*?,/, ''));
      return { width, height };
    },
  };
}
