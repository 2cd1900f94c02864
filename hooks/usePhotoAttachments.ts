// Holds an editor's photos for as long as its screen is open.

import { useCallback, useState } from 'react';

import type { PhotoKind } from '../constants/enums';
import { PhotoAttachments, type PhotosByKind } from '../core/photos/PhotoAttachments';
import { useAppCore } from './useAppCore';
import { useRouteRemoval } from './useRouteRemoval';

/** The props that bind a component to one list of photos. */
export interface PhotoListProps {
  attachments: PhotoAttachments;
  kind: PhotoKind;
}

/** Leaving the screen deletes the files of the photos that were not saved. */
export function usePhotoAttachments(getInitialPhotos: () => PhotosByKind): PhotoAttachments {
  const core = useAppCore();
  const [attachments] = useState(() => new PhotoAttachments(core, getInitialPhotos()));
  useRouteRemoval(useCallback(() => attachments.dispose(), [attachments]));
  return attachments;
}
