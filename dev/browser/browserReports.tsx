// Shows and prints the HTML that the fake printer wrote in place of a PDF.

import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import type { PdfView, PdfViewProps } from '../../services/printer';
import type { FakeFiles } from '../fakes/fakeFiles';
import type { FakeFile } from '../fakes/fakePickers';

/** The width of US Letter, the wider paper, in CSS pixels. */
const PAGE_WIDTH_PX = 816;

export function createBrowserPdfView(files: FakeFiles): PdfView {
  return function BrowserPdfView({ path }: PdfViewProps): ReactElement {
    const html = useMemo(() => new TextDecoder().decode(files.getBytes(path)), [path]);
    const [layout, setLayout] = useState<LayoutRectangle>();
    return (
      <View
        style={{ flex: 1, overflow: 'hidden' }}
        // A covered screen has no width.
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)
        }
      >
        {layout && <ScaledFrame html={html} width={layout.width} height={layout.height} />}
      </View>
    );
  };
}

interface ScaledFrameProps {
  html: string;
  width: number;
  height: number;
}

function ScaledFrame({ html, width, height }: ScaledFrameProps): ReactElement {
  const groundColor = useColors().fill;
  const [frameWindow, setFrameWindow] = useState<Window | null>(null);
  const scale = (width - 2 * SCREEN_MARGIN) / PAGE_WIDTH_PX;

  useEffect(() => {
    if (frameWindow) return addScreenStyle(frameWindow.document, groundColor);
  }, [frameWindow, groundColor]);

  return (
    <iframe
      title="Report"
      srcDoc={html}
      onLoad={({ currentTarget }) => setFrameWindow(currentTarget.contentWindow)}
      style={{
        position: 'absolute',
        border: 0,
        width: width / scale,
        height: height / scale,
        transform: `scale(${scale})`,
        transformOrigin: 'top left',
        visibility: frameWindow ? 'visible' : 'hidden',
      }}
    />
  );
}

/**
 * Draws the pages as sheets on a gray ground, with rules that stay visible when scaled down. Returns
 * the function that removes the style.
 */
function addScreenStyle(frameDocument: Document, groundColor: string): () => void {
  const style = frameDocument.createElement('style');
  style.textContent = `@media screen {
    html { background: ${groundColor}; scrollbar-width: none }
    section { margin: 24px auto 40px; box-shadow: 0 8px 32px rgb(0 0 0 / 14%) }
    .rule { min-width: 2.5px; min-height: 2.5px }
  }`;
  frameDocument.head.append(style);
  return () => style.remove();
}

export function printReport({ bytes }: FakeFile): void {
  const frame = document.createElement('iframe');
  frame.srcdoc = new TextDecoder().decode(bytes);
  frame.style.display = 'none';
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
