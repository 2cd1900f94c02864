// Lists the photo files of a running import, so that a launch can delete those of an interrupted one.

import { z } from 'zod';

import type { FilePath } from '../../services/files';
import type { AppCore } from '../appCore';
import { PHOTO_DIRECTORY } from '../photos/photoPaths';
import { deletePhotoFiles } from '../storage/commitWithFiles';
import type { Preference } from '../storage/Preferences';

/** It is set before the files leave the staging directory, and emptied after the commit. */
export const PENDING_PHOTO_PATHS: Preference<FilePath[]> = {
  key: 'pendingImportPhotoPaths',
  schema: z.array(z.templateLiteral([PHOTO_DIRECTORY, '/', z.string().regex(/^[\w-]+\.jpg$/)])),
  defaultValue: [],
};

/** Runs at launch. Each listed file is a copy of a photo in the backup, so no original is lost. */
export function deleteUncommittedPhotos({ preferences, repository, services }: AppCore): void {
  const uncommittedPaths = new Set(preferences.getValue(PENDING_PHOTO_PATHS));
  if (uncommittedPaths.size === 0) return;
  // The process can also be killed after the commit, before the list is emptied.
  const { photos } = repository.records.getValue();
  for (const { filePath } of photos.getAll()) uncommittedPaths.delete(filePath);
  deletePhotoFiles(services.files, [...uncommittedPaths]);
  preferences.setValue(PENDING_PHOTO_PATHS, []);
}
