// Renders HTML to a PDF file, and displays that file.

import type { ComponentType } from 'react';

import type { FilePath } from './files';

export interface PrintRequest {
  html: string;
  /** Paper width in points, an integer. */
  widthPt: number;
  /** Paper height in points, an integer. */
  heightPt: number;
  outputPath: FilePath;
}

export interface Printer {
  /** Calls must not overlap, and a call may never settle. */
  printToFile(request: PrintRequest): Promise<void>;
}

export interface PdfViewProps {
  path: FilePath;
  onError: () => void;
}

export type PdfView = ComponentType<PdfViewProps>;
