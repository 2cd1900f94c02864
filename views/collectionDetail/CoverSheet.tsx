// A sheet that chooses a collection's cover among its items' photos.

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo } from 'react';
import { View } from 'tamagui';

import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { OptionRow } from '../../components/OptionSheet';
import { SelectionMark } from '../../components/SelectionMark';
import { Sheet, type SheetVisibility, useSheetContentStyle } from '../../components/Sheet';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { getCoverCandidates } from '../../core/records/collectionCovers';
import type { Collection, Photo } from '../../core/records/types';
import { useRecords } from '../../hooks/useRecords';

const COLUMN_COUNT = 3;
const TILE_PADDING = 3;
const AUTOMATIC_OPTION = { value: null, label: 'Automatic', subtitle: 'The first item’s photo' };

interface CoverGridProps {
  collection: Collection;
  /** Null restores the automatic cover. */
  onSelect: (photoId: string | null) => void;
}

export function CoverSheet({
  isOpen,
  onClose,
  ...gridProps
}: SheetVisibility & CoverGridProps): ReactElement {
  return (
    <Sheet title="Choose cover" isOpen={isOpen} onClose={onClose} isFullHeight>
      <CoverGrid {...gridProps} />
    </Sheet>
  );
}

function CoverGrid({ collection, onSelect }: CoverGridProps): ReactElement {
  const records = useRecords();
  const contentStyle = useSheetContentStyle();
  const photos = useMemo(
    () => getCoverCandidates(records, collection.id),
    [records, collection.id],
  );

  if (photos.length === 0) {
    return (
      <View flex={1} paddingHorizontal="$screen">
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Add a photo to an item, and you can choose it as the cover."
        />
      </View>
    );
  }
  return (
    <BottomSheetFlatList<Photo>
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      initialNumToRender={6}
      windowSize={3}
      contentContainerStyle={contentStyle}
      columnWrapperStyle={{ marginHorizontal: -TILE_PADDING }}
      ListHeaderComponent={
        <View paddingBottom={12}>
          <Group>
            <OptionRow
              option={AUTOMATIC_OPTION}
              isSelected={collection.coverPhotoId === null}
              onSelect={onSelect}
            />
          </Group>
        </View>
      }
      renderItem={({ item: photo }) => (
        <CoverTile
          photo={photo}
          itemTitle={records.items.getById(photo.itemId)?.title ?? ''}
          isSelected={photo.id === collection.coverPhotoId}
          onPress={() => onSelect(photo.id)}
        />
      )}
    />
  );
}

interface CoverTileProps {
  photo: Photo;
  itemTitle: string;
  isSelected: boolean;
  onPress: () => void;
}

function CoverTile({ photo, itemTitle, isSelected, onPress }: CoverTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${itemTitle}, photo ${photo.order + 1}`}
      onPress={onPress}
      style={{ width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING }}
    >
      <Thumbnail photoPath={photo.filePath} style={{ aspectRatio: 1, borderRadius: 12 }} />
      {isSelected && (
        <View position="absolute" top={10} right={10}>
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}
