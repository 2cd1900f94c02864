// Names a photo by its kind and position.

import type { PhotoKind } from '../../constants/enums';
import type { Photo } from '../../core/records/types';

const KIND_LABELS: Record<PhotoKind, string> = {
  item: 'Photo',
  receipt: 'Receipt',
  condition: 'Condition photo',
  document: 'Document',
};

/** "Receipt 1 of 2". */
export function getPhotoLabel(photo: Photo, index: number, photoCount: number): string {
  return `${KIND_LABELS[photo.kind]} ${index + 1} of ${photoCount}`;
}
