// Adapts expo-file-system.

import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FilePath, Files } from '../files';

export const deviceFiles: Files = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getByteCount: (path) => getFile(path).size,
  getAvailableByteCount: () => Paths.availableDiskSpace,
  listDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  readText: (path) => getFile(path).text(),
  readTextSync: (path) => getFile(path).textSync(),
  writeBase64: (path, base64) => createFile(path).write(base64, { encoding: 'base64' }),
  writeText: (path, text) => createFile(path).write(text),
  openReader: (path) => getFile(path).open(FileMode.ReadOnly),
  // A file handle throws on a full disk, whereas `write` with `append` crashes on iOS.
  openWriter: (path) => createFile(path).open(FileMode.WriteOnly),
  moveFile: (sourcePath, destinationPath) => moveUri(getFile(sourcePath).uri, destinationPath),
  deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
};

/** Moves a file that a native module wrote at `sourceUri` to `destinationPath`. */
export async function moveUri(sourceUri: string, destinationPath: FilePath): Promise<void> {
  const destination = getFile(destinationPath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination);
}

function createFile(path: FilePath): File {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

function getDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'cache' ? Paths.cache : Paths.document, ...segments];
}
