// Wrapping thumbnails of receipts, condition photos or documents. Each opens the viewer.

import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { getPhotoName } from '../../components/photos/photoLabels';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import type { Photo } from '../../core/records/types';
import { useColors } from '../../hooks/useColors';
import { usePhotoViewer } from '../photoViewer/usePhotoViewer';

interface PhotoGridProps {
  photos: readonly Photo[];
  thumbnailSize: { width: number; height: number };
}

export function PhotoGrid({ photos, thumbnailSize }: PhotoGridProps): ReactElement {
  const openViewer = usePhotoViewer(photos);
  const { border } = useColors();

  return (
    <XStack flexWrap="wrap" gap={8}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={getPhotoName(photo.kind, index, photos.length)}
          onPress={() => openViewer(index)}
        >
          <Thumbnail
            photoPath={photo.filePath}
            style={{ ...thumbnailSize, borderRadius: 8, borderWidth: 1, borderColor: border }}
          />
        </Touchable>
      ))}
    </XStack>
  );
}
