// Detects a full disk. Neither MMKV nor the file system reports one with an error code.

import type { Files } from '../../services/files';
import { UserFacingError } from '../errors';

/** A failed write is attributed to a full disk below this much free space. */
const LOW_SPACE_BYTE_COUNT = 100_000_000;

export class StorageFullError extends UserFacingError {
  constructor(availableByteCount: number, options?: ErrorOptions) {
    super(
      `Disk is full: availableByteCount is ${availableByteCount}`,
      'Not enough storage',
      options,
    );
  }
}

export function assertFreeSpace(files: Files, requiredByteCount: number): void {
  const availableByteCount = files.getAvailableByteCount();
  if (availableByteCount < requiredByteCount) throw new StorageFullError(availableByteCount);
}

/** Returns a `StorageFullError` if the disk is nearly full, and otherwise `error` itself. */
export function classifyWriteError(files: Files, error: unknown): unknown {
  const availableByteCount = files.getAvailableByteCount();
  if (error instanceof UserFacingError || availableByteCount >= LOW_SPACE_BYTE_COUNT) return error;
  return new StorageFullError(availableByteCount, { cause: error });
}
