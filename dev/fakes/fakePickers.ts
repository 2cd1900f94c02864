// A photo library and a document picker that return the files a test has queued.

import { type DocumentPicker, PICKED_DOCUMENT_DIRECTORY } from '../../services/documentPicker';
import type { FilePath } from '../../services/files';
import type { PhotoLibrary, PickedPhoto } from '../../services/photoLibrary';
import type { FakeFiles } from './fakeFiles';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakePicker {
  /** The files that the next pick returns. With none, the pick is cancelled. */
  nextSelection: FakeFile[];
  /** Supplies the chosen files. The browser preview replaces it with the file chooser. */
  chooseFiles: (allowsMultiple: boolean) => Promise<FakeFile[]>;
}

export interface FakePhotoLibrary extends PhotoLibrary, FakePicker {
  isPermissionGranted: boolean;
  pendingPhotos: PickedPhoto[];
  savedUris: string[];
}

export type FakeDocumentPicker = DocumentPicker & FakePicker;

let copyCount = 0;

export function createFakePhotoLibrary(files: FakeFiles): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isPermissionGranted: true,
    nextSelection: [],
    pendingPhotos: [],
    savedUris: [],
    chooseFiles: async () => library.nextSelection.splice(0),
    async pickPhotos() {
      if (!library.isPermissionGranted) return { isPermissionDenied: true };
      const photos = (await library.chooseFiles(true)).map((file) => ({
        uri: files.getUri(copyFile(files, 'cache/ImagePicker', file)),
        fileName: file.name,
      }));
      return { isPermissionDenied: false, photos };
    },
    getPendingPhotos: async () => library.pendingPhotos.splice(0),
    async savePhoto(uri) {
      if (!library.isPermissionGranted) return 'permissionDenied';
      library.savedUris.push(uri);
      return 'saved';
    },
  };
  return library;
}

export function createFakeDocumentPicker(files: FakeFiles): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextSelection: [],
    chooseFiles: async () => picker.nextSelection.splice(0),
    pickDocuments: async ({ allowsMultiple }) =>
      (await picker.chooseFiles(allowsMultiple)).map((file) => ({
        name: file.name,
        path: copyFile(files, PICKED_DOCUMENT_DIRECTORY, file),
      })),
  };
  return picker;
}

/** The copy is the system's work, so it is not subject to injected write failures. */
function copyFile(files: FakeFiles, directoryPath: FilePath, { bytes }: FakeFile): FilePath {
  copyCount += 1;
  const path: FilePath = `${directoryPath}/${copyCount}`;
  files.contents.set(path, bytes);
  return path;
}
