// The app's private files.

/**
 * A path below the documents or cache directory. Paths are relative because iOS moves the app's
 * container on update. The system may purge `cache/` at any time.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileReader {
  /** Returns up to `byteCount` bytes, and an empty array at the end of the file. */
  readBytes(byteCount: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Writing creates missing parent directories. Writes are not atomic. */
export interface Files {
  /** Returns the URI that native views and services read. It is valid for this launch only. */
  getUri(path: FilePath): string;
  hasFile(path: FilePath): boolean;
  getByteCount(path: FilePath): number;
  getAvailableByteCount(): number;
  /** Returns the names of the entries in `directoryPath`, or none if it does not exist. */
  listDirectory(directoryPath: FilePath): string[];
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  readText(path: FilePath): Promise<string>;
  /** Blocks JavaScript. It serves the recovery that runs before the first screen. */
  readTextSync(path: FilePath): string;
  writeBase64(path: FilePath, base64: string): void;
  writeText(path: FilePath, text: string): void;
  openReader(path: FilePath): FileReader;
  /** Creates `path`, or empties it if it exists. */
  openWriter(path: FilePath): FileWriter;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: FilePath): void;
  /** Deletes recursively. Does nothing if `directoryPath` does not exist. */
  deleteDirectory(directoryPath: FilePath): void;
}
