// Adapts expo-document-picker.

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import {
  type DocumentPicker,
  PICKED_DOCUMENT_DIRECTORY,
  type PickedDocument,
} from '../documentPicker';
import { moveUri } from './files';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocuments({ allowsMultiple }) {
    // Android providers mislabel JSON and CSV files, so a narrower type would disable them.
    const result = await getDocumentAsync({ type: '*/*', multiple: allowsMultiple });
    const documents: PickedDocument[] = [];
    for (const { name, uri } of result.assets ?? []) {
      const path = `${PICKED_DOCUMENT_DIRECTORY}/${randomUUID()}` as const;
      await moveUri(uri, path);
      documents.push({ name, path });
    }
    return documents;
  },
};
