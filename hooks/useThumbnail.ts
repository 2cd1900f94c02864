// Resolves a photo to the URI of its thumbnail.

import { useEffect, useMemo, useState } from 'react';

import type { FilePath } from '../services/files';
import { useAppCore } from './useAppCore';

export type ThumbnailState = { status: 'ready'; uri: string } | { status: 'loading' | 'missing' };

interface CreationResult {
  photoPath: FilePath;
  thumbnailPath: FilePath | null;
}

export function useThumbnail(photoPath: FilePath | undefined): ThumbnailState {
  const { thumbnails, services } = useAppCore();
  const cachedPath = useMemo(
    () => photoPath && thumbnails.getCachedPath(photoPath),
    [thumbnails, photoPath],
  );
  const [result, setResult] = useState<CreationResult>();

  useEffect(() => {
    if (!photoPath || cachedPath) return;
    // A list recycles this component while it scrolls, which cancels the queued work.
    const controller = new AbortController();
    void thumbnails
      .ensureThumbnail(photoPath, controller.signal)
      .catch(() => null)
      .then((thumbnailPath) => {
        if (!controller.signal.aborted) setResult({ photoPath, thumbnailPath });
      });
    return () => controller.abort();
  }, [thumbnails, photoPath, cachedPath]);

  if (!photoPath) return { status: 'missing' };
  const thumbnailPath =
    cachedPath ?? (result?.photoPath === photoPath ? result.thumbnailPath : undefined);
  if (thumbnailPath === undefined) return { status: 'loading' };
  if (thumbnailPath === null) return { status: 'missing' };
  return { status: 'ready', uri: services.files.getUri(thumbnailPath) };
}
