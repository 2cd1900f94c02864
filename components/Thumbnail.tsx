// A cropped thumbnail of a photo, or a tinted icon where there is none.

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { TINTS } from '../constants/colors';
import type { Item } from '../core/records/types';
import { getCoverPhoto } from '../core/records/photos';
import { useColors } from '../hooks/useColors';
import { useRecords } from '../hooks/useRecords';
import { useThumbnail } from '../hooks/useThumbnail';
import type { FilePath } from '../services/files';
import { type Appearance, CATEGORY_APPEARANCES } from './appearance';
import { Icon } from './Icon';

const MISSING_FILE_APPEARANCE: Appearance = { icon: 'image-outline', tint: 'gray' };

interface ThumbnailProps {
  /** The `filePath` of a stored or staged photo. */
  photoPath: FilePath | undefined;
  /** Shows when `photoPath` is undefined. */
  placeholder?: Appearance;
  iconSize?: number;
  /** Sets the size and the corner radius. */
  style: ViewStyle;
}

/** The image is decorative: the control around it carries the accessible name. */
export function Thumbnail({
  photoPath,
  placeholder = MISSING_FILE_APPEARANCE,
  iconSize = 24,
  style,
}: ThumbnailProps): ReactElement {
  const colors = useColors();
  const thumbnail = useThumbnail(photoPath);
  const { icon, tint } = photoPath ? MISSING_FILE_APPEARANCE : placeholder;
  const { foreground, background } = TINTS[tint];

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors[background] }, style]}>
      {thumbnail.status === 'missing' && <Icon name={icon} size={iconSize} color={foreground} />}
      {thumbnail.status === 'ready' && (
        <Image
          source={thumbnail.uri}
          recyclingKey={photoPath}
          contentFit="cover"
          // A disk cache would keep copies of the photo after its deletion.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface ItemThumbnailProps extends Pick<ThumbnailProps, 'iconSize' | 'style'> {
  item: Item;
}

/** Shows the item's cover, or its category's icon. */
export function ItemThumbnail({ item, ...props }: ItemThumbnailProps): ReactElement {
  const cover = getCoverPhoto(useRecords(), item.id);
  return (
    <Thumbnail
      {...props}
      photoPath={cover?.filePath}
      placeholder={CATEGORY_APPEARANCES[item.category]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
