// Shows and prints the HTML that the fake printer wrote in place of a PDF.

import { type ReactElement, useMemo } from 'react';

import type { PdfView, PdfViewProps } from '../../services/printer';
import type { FakeFiles } from '../fakes/fakeFiles';
import type { FakeFile } from '../fakes/fakePickers';

export function createBrowserPdfView(files: FakeFiles): PdfView {
  return function BrowserPdfView({ path }: PdfViewProps): ReactElement {
    const html = useMemo(() => new TextDecoder().decode(files.getBytes(path)), [path]);
    return <iframe title="Report" srcDoc={html} style={{ flex: 1, border: 0 }} />;
  };
}

export function printReport({ bytes }: FakeFile): void {
  const frame = document.createElement('iframe');
  frame.srcdoc = new TextDecoder().decode(bytes);
  frame.style.display = 'none';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}
