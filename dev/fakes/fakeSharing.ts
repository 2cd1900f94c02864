// A share sheet that records the files it receives.

import type { SharedFileType, Sharing } from '../../services/sharing';
import type { FakeFiles } from './fakeFiles';
import type { FakeFile } from './fakePickers';

export interface SharedFile extends FakeFile {
  fileType: SharedFileType;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
  /** Receives each file. The browser preview replaces it with a download. */
  onShare: (file: SharedFile) => void;
}

export function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    onShare: (file) => sharing.sharedFiles.push(file),
    async shareFile(path, fileType) {
      sharing.onShare({ name: path.replace(/.*\//, ''), bytes: files.getBytes(path), fileType });
    },
  };
  return sharing;
}
