// Opens the full-screen viewer.

import type { Photo } from '../../core/records/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens the viewer on `photos`, starting at `initialIndex`. */
export function usePhotoViewer(photos: readonly Photo[]): (initialIndex: number) => void {
  const navigation = useAppNavigation();
  return (initialIndex) =>
    navigation.navigate('PhotoViewer', { photoIds: photos.map(({ id }) => id), initialIndex });
}
