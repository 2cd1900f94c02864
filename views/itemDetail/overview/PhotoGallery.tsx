// The item's photos as swipeable pages. A tap opens the viewer.

import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { View } from 'tamagui';

import { getPhotoName } from '../../../components/photos/photoLabels';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SCREEN_MARGIN } from '../../../constants/layout';
import type { Photo } from '../../../core/records/types';
import { usePhotoViewer } from '../../photoViewer/usePhotoViewer';
import { GalleryPage } from './GalleryPage';
import { SHEET_OVERLAP } from './layout';

interface PhotoGalleryProps {
  photos: readonly Photo[];
  width: number;
  height: number;
}

export function PhotoGallery({ photos, width, height }: PhotoGalleryProps): ReactElement {
  const openViewer = usePhotoViewer(photos);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View height={height} backgroundColor="$fill">
      <FlatList
        data={photos}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        // Each page decodes a large photo, so only the adjacent pages stay mounted.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={getPhotoName(photo.kind, index, photos.length)}
            onPress={() => openViewer(index)}
          >
            <GalleryPage photo={photo} width={width} height={height} />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <View
          aria-hidden
          position="absolute"
          right={SCREEN_MARGIN}
          bottom={SHEET_OVERLAP + 12}
          paddingHorizontal={8}
          paddingVertical={3}
          borderRadius="$small"
          backgroundColor="$scrim"
          pointerEvents="none"
        >
          <Text variant="caption" weight="semibold" color="$textOnScrim" isTabular>
            {pageIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
    </View>
  );
}
