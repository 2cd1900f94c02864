// The system's share sheet.

import type { FilePath } from './files';

export type SharedFileType = 'pdf' | 'json' | 'csv';

export interface Sharing {
  /** Resolves when the sheet closes, the same way whether the user shared or cancelled. */
  shareFile(path: FilePath, fileType: SharedFileType): Promise<void>;
}
