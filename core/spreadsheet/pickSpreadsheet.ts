// Lets the user choose a file, and reads it.

import type { Services } from '../../services';
import { readRows } from './readRows';
import type { SheetRow } from './table';

export interface SpreadsheetFile {
  name: string;
  rows: SheetRow[];
}

/** Resolves to null if the user cancels. The picker's private copy is deleted after reading. */
export async function pickSpreadsheet({
  documentPicker,
  files,
}: Services): Promise<SpreadsheetFile | null> {
  const [document] = await documentPicker.pickDocuments({ allowsMultiple: false });
  if (!document) return null;
  try {
    return { name: document.name, rows: await readRows(files, document.path) };
  } finally {
    files.deleteFile(document.path);
  }
}
