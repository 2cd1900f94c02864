// The system's file picker.

import type { FilePath } from './files';

/** Holds the private copies of picked documents. */
export const PICKED_DOCUMENT_DIRECTORY = 'cache/picked' satisfies FilePath;

export interface PickedDocument {
  /** The name that the user sees. */
  name: string;
  path: FilePath;
}

export interface DocumentPicker {
  /** Resolves to private copies of the chosen files, or to none if the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<PickedDocument[]>;
}
