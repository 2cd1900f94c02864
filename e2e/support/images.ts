// Builds image files in the browser, so that tests need no binary fixtures.

import type { Page } from '@playwright/test';

import type { AppPage } from './AppPage';

interface JpegOptions {
  name: string;
  width?: number;
  height?: number;
  /** The CSS colors of the left and the right half. */
  colors: [string, string];
}

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function buildJpeg(
  page: Page,
  { name, width = 800, height = 600, colors }: JpegOptions,
): Promise<ImageFile> {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), options.size);
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      options.colors.forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect((index * canvas.width) / 2, 0, canvas.width / 2, canvas.height);
      });
      return canvas.toDataURL('image/jpeg');
    },
    { size: { width, height }, colors },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Inserts an EXIF segment with one orientation tag after the JPEG's start marker. */
export function addExifOrientation(file: ImageFile, orientation: number): ImageFile {
  const segment = Buffer.from(
    [
      'ffe10022', // APP1 marker and segment length
      '457869660000', // "Exif"
      '4d4d002a00000008', // big-endian TIFF header
      '0001', // tag count
      `011200030000000100${orientation.toString(16).padStart(2, '0')}0000`, // orientation tag
      '00000000', // no further directory
    ].join(''),
    'hex',
  );
  const { buffer } = file;
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), segment, buffer.subarray(2)]) };
}

export async function addFromLibrary(app: AppPage, files: ImageFile[], addLabel = 'Add photos') {
  await app.pressControl(addLabel);
  await app.pickFiles('Choose from library', files);
}
