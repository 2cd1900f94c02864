// One photo of the gallery. It fills the page, unless that would crop much of the object.

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { View } from 'tamagui';

import { FullSizePhoto } from '../../../components/FullSizePhoto';
import type { Photo } from '../../../core/records/types';
import { useThumbnail } from '../../../hooks/useThumbnail';
import { SHEET_OVERLAP } from './layout';

/** A camera's 4:3 photo stays above this on a phone of ordinary height, in either orientation. */
const MIN_VISIBLE_FRACTION = 0.66;
const BACKDROP_BLUR_RADIUS = 24;

interface GalleryPageProps {
  photo: Photo;
  width: number;
  height: number;
}

export function GalleryPage({ photo, width, height }: GalleryPageProps): ReactElement {
  const aspectRatio = photo.width / photo.height;
  const pageAspectRatio = width / height;
  const visibleFraction =
    Math.min(aspectRatio, pageAspectRatio) / Math.max(aspectRatio, pageAspectRatio);
  if (visibleFraction >= MIN_VISIBLE_FRACTION) {
    return <FullSizePhoto photoPath={photo.filePath} width={width} height={height} />;
  }

  const photoSize = fitContainer(aspectRatio, { width, height: height - SHEET_OVERLAP });
  return (
    <View
      width={width}
      height={height}
      paddingBottom={SHEET_OVERLAP}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
    >
      <Backdrop photo={photo} />
      <FullSizePhoto photoPath={photo.filePath} {...photoSize} />
    </View>
  );
}

/** Blurs the thumbnail, which is much cheaper than blurring the photo. */
function Backdrop({ photo }: { photo: Photo }): ReactElement | null {
  const thumbnail = useThumbnail(photo.filePath);
  if (thumbnail.status !== 'ready') return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        source={thumbnail.uri}
        contentFit="cover"
        cachePolicy="memory"
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={{ flex: 1 }}
      />
    </View>
  );
}
