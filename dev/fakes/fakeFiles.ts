// An in-memory file system.

import { fromByteArray, toByteArray } from 'base64-js';

import type { FilePath, Files } from '../../services/files';
import { assertDiskHasSpace, type FakeDisk } from './fakeDisk';

export const FAKE_URI_PREFIX = 'file:///';

export interface FakeFiles extends Files {
  /** The content of every file. */
  contents: Map<FilePath, Uint8Array>;
  getBytes(path: FilePath): Uint8Array;
  writeBytes(path: FilePath, bytes: Uint8Array): void;
}

export function createFakeFiles(disk: FakeDisk): FakeFiles {
  const contents = new Map<FilePath, Uint8Array>();

  function getBytes(path: FilePath): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`No file exists at path ${path}`);
    return bytes;
  }

  function readTextSync(path: FilePath): string {
    return new TextDecoder().decode(getBytes(path));
  }

  function setContent(path: FilePath, bytes: Uint8Array | undefined): void {
    if (bytes) contents.set(path, bytes);
    else contents.delete(path);
    disk.onAfterWrite('file', path);
  }

  function writeBytes(path: FilePath, bytes: Uint8Array): void {
    disk.onBeforeWrite(`write ${path}`);
    assertDiskHasSpace(disk, bytes.length);
    setContent(path, bytes);
  }

  function deleteFile(path: FilePath): void {
    if (!contents.has(path)) return;
    disk.onBeforeWrite(`delete ${path}`);
    setContent(path, undefined);
  }

  function listPaths(directoryPath: FilePath): FilePath[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    contents,
    getBytes,
    writeBytes,
    getUri: (path) => FAKE_URI_PREFIX + path,
    hasFile: (path) => contents.has(path),
    getByteCount: (path) => contents.get(path)?.length ?? 0,
    getAvailableByteCount: () => disk.availableByteCount,
    listDirectory: (directoryPath) => [
      ...new Set(
        listPaths(directoryPath).map((path) =>
          path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
        ),
      ),
    ],
    readBytes: async (path) => getBytes(path),
    readBase64: async (path) => fromByteArray(getBytes(path)),
    readText: async (path) => readTextSync(path),
    readTextSync,
    writeBase64: (path, base64) => writeBytes(path, toByteArray(base64)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

    openReader(path) {
      const bytes = getBytes(path);
      let offset = 0;
      return {
        readBytes(byteCount) {
          offset += byteCount;
          return bytes.slice(offset - byteCount, offset);
        },
        close: () => {},
      };
    },

    openWriter(path) {
      writeBytes(path, new Uint8Array());
      const chunks: Uint8Array[] = [];
      return {
        writeBytes(bytes) {
          disk.onBeforeWrite(`append ${path}`);
          assertDiskHasSpace(disk, bytes.length);
          chunks.push(bytes.slice());
        },
        close() {
          if (contents.has(path)) setContent(path, concatenateChunks(chunks));
        },
      };
    },

    async moveFile(sourcePath, destinationPath) {
      if (contents.has(destinationPath))
        throw new Error(`destinationPath ${destinationPath} exists`);
      disk.onBeforeWrite(`move ${sourcePath}`);
      setContent(destinationPath, getBytes(sourcePath));
      setContent(sourcePath, undefined);
    },
    deleteFile,
    deleteDirectory: (directoryPath) => listPaths(directoryPath).forEach(deleteFile),
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
