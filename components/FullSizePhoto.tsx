// A stored photo at full resolution, or a placeholder if its file is missing or unreadable.

import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'tamagui';

import { useServices } from '../hooks/useServices';
import type { FilePath } from '../services/files';
import { Icon } from './Icon';
import { Text } from './Text';

interface FullSizePhotoProps {
  photoPath: FilePath;
  width: number;
  height: number;
  /** Shows the photo whole and keeps every pixel. Otherwise it is cropped and downscaled to fit. */
  isZoomable?: boolean;
}

/** The image is decorative: the view around it carries the accessible name. */
export function FullSizePhoto({
  photoPath,
  width,
  height,
  isZoomable = false,
}: FullSizePhotoProps): ReactElement {
  const { files } = useServices();
  const hasFile = useMemo(() => files.hasFile(photoPath), [files, photoPath]);
  const [unreadablePath, setUnreadablePath] = useState<FilePath>();

  if (!hasFile || unreadablePath === photoPath) {
    return (
      <View
        width={width}
        height={height}
        gap={8}
        alignItems="center"
        justifyContent="center"
        backgroundColor="$fill"
      >
        <Icon name="image-outline" size={48} color="textSecondary" />
        <Text weight="medium" isSecondary textAlign="center">
          This photo’s file is missing
        </Text>
      </View>
    );
  }
  return (
    <View aria-hidden>
      <Image
        source={files.getUri(photoPath)}
        contentFit={isZoomable ? 'contain' : 'cover'}
        cachePolicy="memory"
        allowDownscaling={!isZoomable}
        onError={() => setUnreadablePath(photoPath)}
        style={{ width, height }}
      />
    </View>
  );
}
