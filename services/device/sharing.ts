// Adapts expo-sharing.

import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { SharedFileType, Sharing } from '../sharing';
import { deviceFiles } from './files';

const OPTIONS_BY_FILE_TYPE: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const deviceSharing: Sharing = {
  shareFile: (path, fileType) =>
    shareAsync(deviceFiles.getUri(path), OPTIONS_BY_FILE_TYPE[fileType]),
};
