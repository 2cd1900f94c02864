// The words that users see for each kind of photo.

import type { PhotoKind } from '../../constants/enums';
import type { IconName } from '../Icon';

interface PhotoKindLabels {
  /** Names one photo, as in "Receipt 2 of 3". */
  noun: string;
  addLabel: string;
  icon: IconName;
}

export const PHOTO_KIND_LABELS: Record<PhotoKind, PhotoKindLabels> = {
  item: { noun: 'Photo', addLabel: 'Add photos', icon: 'camera-outline' },
  receipt: { noun: 'Receipt', addLabel: 'Add receipts', icon: 'receipt-outline' },
  condition: { noun: 'Condition photo', addLabel: 'Add condition photos', icon: 'scan-outline' },
  document: { noun: 'Document', addLabel: 'Add documents', icon: 'document-text-outline' },
};

export function getPhotoName(kind: PhotoKind, index: number, photoCount: number): string {
  return `${PHOTO_KIND_LABELS[kind].noun} ${index + 1} of ${photoCount}`;
}
