// A scrolling row of photos that are reordered by dragging, after the tile that adds more.

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { View } from 'tamagui';

import type { PhotoKind } from '../../constants/enums';
import { SCREEN_MARGIN } from '../../constants/layout';
import type { PhotoInput } from '../../core/records/photos';
import { useColors } from '../../hooks/useColors';
import { useObservable } from '../../hooks/useObservable';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useServices } from '../../hooks/useServices';
import { Card } from '../Group';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';
import { getPhotoName, PHOTO_KIND_LABELS } from './photoLabels';

const TILE_SIDE = 96;
const TILE_GAP = 8;
/** Leaves room for the dragged tile, which grows beyond the row. */
const VERTICAL_OVERFLOW = 6;
const DRAG_DELAY_MS = 250;

interface PhotoStripProps extends PhotoListProps {
  onAddPress: () => void;
  onPhotoPress: (photo: PhotoInput, index: number) => void;
}

export function PhotoStrip({
  attachments,
  kind,
  onAddPress,
  onPhotoPress,
}: PhotoStripProps): ReactElement {
  const { system } = useServices();
  const { photos, progress } = useObservable(attachments.lists[kind]);
  const isPicking = useObservable(attachments.pickerKind) === kind;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isLoading = isPicking || progress !== null;

  if (photos.length === 0 && !isLoading) return <EmptyStrip kind={kind} onPress={onAddPress} />;
  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {attachments.getRemainingCapacity(kind) > 0 && <AddTile kind={kind} onPress={onAddPress} />}
      {photos.length > 0 && (
        <Sortable.Grid
          data={[...photos]}
          rows={1}
          rowHeight={TILE_SIDE}
          columnGap={TILE_GAP}
          scrollableRef={scrollRef}
          autoScrollDirection="horizontal"
          overDrag="horizontal"
          dragActivationDelay={DRAG_DELAY_MS}
          onDragEnd={({ fromIndex, toIndex }) => {
            if (fromIndex === toIndex) return;
            attachments.movePhoto(kind, fromIndex, toIndex);
            system.playHaptic();
          }}
          renderItem={({ item: photo, index }) => (
            <PhotoTile
              photo={photo}
              name={getPhotoName(kind, index, photos.length)}
              onPress={() => onPhotoPress(photo, index)}
            />
          )}
        />
      )}
      {isLoading && <LoadingTile />}
    </Animated.ScrollView>
  );
}

interface AddControlProps {
  kind: PhotoKind;
  onPress: () => void;
}

function EmptyStrip({ kind, onPress }: AddControlProps): ReactElement {
  if (kind === 'item') return <AddTile kind={kind} onPress={onPress} isFullWidth />;
  const { addLabel, icon } = PHOTO_KIND_LABELS[kind];
  return (
    <Card>
      <Row
        title={addLabel}
        icon={icon}
        tint="accent"
        trailing={<Icon name="add" color="textSecondary" />}
        onPress={onPress}
      />
    </Card>
  );
}

function AddTile({
  kind,
  onPress,
  isFullWidth = false,
}: AddControlProps & { isFullWidth?: boolean }): ReactElement {
  const { accentSoft, accentSubtle } = useColors();
  const { addLabel, icon } = PHOTO_KIND_LABELS[kind];
  return (
    <Touchable
      aria-label={addLabel}
      onPress={onPress}
      style={[
        styles.addTile,
        { backgroundColor: kind === 'item' ? accentSoft : accentSubtle },
        !isFullWidth && { width: TILE_SIDE },
      ]}
    >
      <Icon name={icon} size={26} />
      <Text variant="caption" weight="semibold" textAlign="center" maxFontSizeMultiplier={1.4}>
        {kind === 'item' ? addLabel : 'Add'}
      </Text>
    </Touchable>
  );
}

interface PhotoTileProps {
  photo: PhotoInput;
  name: string;
  onPress: () => void;
}

function PhotoTile({ photo, name, onPress }: PhotoTileProps): ReactElement {
  return (
    <Touchable
      aria-label={photo.isCover ? `${name}, Cover` : name}
      accessibilityHint="Opens the actions that move or remove it"
      onPress={onPress}
      // A long press handler cancels `onPress`, so the end of a drag does not open the actions.
      onLongPress={() => {}}
      delayLongPress={DRAG_DELAY_MS}
    >
      <Thumbnail photoPath={photo.filePath} style={styles.tile} />
      {photo.isCover && (
        <View
          position="absolute"
          left={6}
          bottom={6}
          paddingHorizontal={8}
          paddingVertical={2}
          borderRadius="$small"
          backgroundColor="$surface"
        >
          <Text fontSize={12} lineHeight={17} weight="semibold" maxFontSizeMultiplier={1.4}>
            Cover
          </Text>
        </View>
      )}
    </Touchable>
  );
}

function LoadingTile(): ReactElement {
  return (
    <View aria-hidden justifyContent="center" backgroundColor="$fill" style={styles.tile}>
      <ActivityIndicator color={useColors().textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -VERTICAL_OVERFLOW },
  content: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN, paddingVertical: VERTICAL_OVERFLOW },
  // The image must not take the pointer, which belongs to the drag gesture.
  tile: { width: TILE_SIDE, height: TILE_SIDE, borderRadius: 16, pointerEvents: 'none' },
  addTile: {
    minHeight: TILE_SIDE,
    padding: 4,
    gap: 4,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
