// A photo, rotated by quarter turns, at the largest size that shows it whole.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { FullSizePhoto } from '../../components/FullSizePhoto';
import type { Photo } from '../../core/records/types';

interface FittedPhotoProps {
  photo: Photo;
  /** 0, 90, 180 or 270, clockwise. */
  rotationDegrees: number;
  viewportSize: { width: number; height: number };
}

export function FittedPhoto({
  photo,
  rotationDegrees,
  viewportSize,
}: FittedPhotoProps): ReactElement {
  const isSideways = rotationDegrees % 180 !== 0;
  const aspectRatio = isSideways ? photo.height / photo.width : photo.width / photo.height;
  // The gallery limits panning to this frame, so it has the size of the photo after rotation.
  const frameSize = fitContainer(aspectRatio, viewportSize);
  const photoSize = isSideways ? { width: frameSize.height, height: frameSize.width } : frameSize;

  return (
    <View
      testID="photo-frame"
      style={{ ...frameSize, alignItems: 'center', justifyContent: 'center' }}
    >
      <View
        style={{
          position: 'absolute',
          transform: [{ rotate: `${rotationDegrees}deg` }],
          ...photoSize,
        }}
      >
        <FullSizePhoto photoPath={photo.filePath} {...photoSize} isZoomable />
      </View>
    </View>
  );
}
