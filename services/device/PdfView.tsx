// Adapts react-native-pdf-renderer.

import type { ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../printer';
import { deviceFiles } from './files';

/** `path` must be ASCII without spaces, because Android does not percent-decode it. */
export function DevicePdfView({ path, onError }: PdfViewProps): ReactElement {
  return (
    <PdfRendererView
      source={deviceFiles.getUri(path)}
      // `borderRadius` crashes this view on iOS.
      style={{ flex: 1, backgroundColor: 'transparent' }}
      distanceBetweenPages={16}
      maxZoom={5}
      onError={onError}
    />
  );
}
