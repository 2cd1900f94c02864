// Opens the share sheet for a file.

import { useRef } from 'react';

import type { FilePath } from '../services/files';
import type { SharedFileType } from '../services/sharing';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** The function resolves to whether the sheet opened. The system never says if the user saved. */
export function useShareFile(): (path: FilePath, fileType: SharedFileType) => Promise<boolean> {
  const { sharing } = useServices();
  const showToast = useToast();
  const isSharingRef = useRef(false);

  return async (path, fileType) => {
    // Android rejects a second call while the sheet is open.
    if (isSharingRef.current) return false;
    isSharingRef.current = true;
    try {
      await sharing.shareFile(path, fileType);
      return true;
    } catch {
      showToast({ message: 'Couldn’t open the share sheet. Try again.', isError: true });
      return false;
    } finally {
      isSharingRef.current = false;
    }
  };
}
