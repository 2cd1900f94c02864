// The state that the fake stores and files share: free space, and failures injected into writes.

export interface FakeDisk {
  availableByteCount: number;
  /** Is called before each mutation of a store or a file. If it throws, the mutation does not occur. */
  onBeforeWrite: (description: string) => void;
  /** Is called after each mutation. */
  onAfterWrite: (target: 'store' | 'file', key: string) => void;
}

export function createFakeDisk(): FakeDisk {
  return { availableByteCount: 64e9, onBeforeWrite: () => {}, onAfterWrite: () => {} };
}

export function assertDiskHasSpace(disk: FakeDisk, byteCount: number): void {
  if (byteCount > disk.availableByteCount) {
    throw new Error(
      `Write of ${byteCount} bytes exceeds availableByteCount ${disk.availableByteCount}`,
    );
  }
}
