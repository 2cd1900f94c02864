// Divides a report's pages into parts that a phone's print engine can load.

import type { Files } from '../../services/files';
import { renderShapes } from './layout/html';
import type { Page } from './layout/paginate';
import { getImageKey, getImageShapes, type ImageFiles } from './reportImages';

/** Android's WebView drops a document above about 15 MiB. */
export const MAX_PART_BYTE_COUNT = 10_000_000;
/** Keeps a part without photos within the print timeout. */
export const MAX_PART_PAGE_COUNT = 300;

// Upper bounds of the markup around the pages, and of a page's header and footer.
const DOCUMENT_OVERHEAD_BYTE_COUNT = 5000;
const PAGE_OVERHEAD_BYTE_COUNT = 1600;

const textEncoder = new TextEncoder();

export interface MeasuredPage {
  page: Page;
  /** An upper bound of the page's HTML, with its images. */
  byteCount: number;
}

export function measurePage(page: Page, files: Files, imageFiles: ImageFiles): MeasuredPage {
  const markup = renderShapes(page, () => '');
  let byteCount = PAGE_OVERHEAD_BYTE_COUNT + textEncoder.encode(markup).length;
  for (const image of getImageShapes([page])) {
    const imagePath = imageFiles.get(getImageKey(image));
    if (imagePath) byteCount += 4 * Math.ceil(files.getByteCount(imagePath) / 3);
  }
  return { page, byteCount };
}

/** `pages` begin with the summary. Each later part begins with `summaryPages` instead. */
export function splitIntoParts(
  pages: readonly MeasuredPage[],
  summaryPages: readonly MeasuredPage[],
): Page[][] {
  const summaryByteCount = summaryPages.reduce((sum, { byteCount }) => sum + byteCount, 0);
  let part: Page[] = [];
  let partByteCount = DOCUMENT_OVERHEAD_BYTE_COUNT;
  const parts = [part];

  for (const { page, byteCount } of pages) {
    const isFull =
      partByteCount + byteCount >= MAX_PART_BYTE_COUNT || part.length >= MAX_PART_PAGE_COUNT;
    if (isFull && part.length > 0) {
      part = summaryPages.map((summaryPage) => summaryPage.page);
      partByteCount = DOCUMENT_OVERHEAD_BYTE_COUNT + summaryByteCount;
      parts.push(part);
    }
    part.push(page);
    partByteCount += byteCount;
  }
  return parts;
}
