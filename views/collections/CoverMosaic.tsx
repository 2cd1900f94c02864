// The pictures at the top of a collection's card: one large tile and up to two small ones.

import type { ComponentProps, ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { CATEGORY_APPEARANCES } from '../../components/appearance';
import { BrandMark } from '../../components/BrandMark';
import { Thumbnail } from '../../components/Thumbnail';
import { getCollectionCovers } from '../../core/records/collectionCovers';
import type { Collection } from '../../core/records/types';
import type { Records } from '../../core/storage/records';
import { useRecords } from '../../hooks/useRecords';

const MAX_TILE_COUNT = 3;
const ASPECT_RATIO = 2.25;
const TILE_GAP = 2;

type Tile = Pick<ComponentProps<typeof Thumbnail>, 'photoPath' | 'placeholder'>;

export function CoverMosaic({ collection }: { collection: Collection }): ReactElement {
  const [largeTile, ...smallTiles] = getTiles(useRecords(), collection);

  if (!largeTile) {
    return (
      <View
        aspectRatio={ASPECT_RATIO}
        alignItems="center"
        justifyContent="center"
        backgroundColor="$accentSubtle"
      >
        <BrandMark size={64} />
      </View>
    );
  }
  return (
    <XStack aspectRatio={ASPECT_RATIO} gap={TILE_GAP}>
      <Thumbnail {...largeTile} iconSize={48} style={{ flex: 2 }} />
      {smallTiles.length > 0 && (
        <View flex={1} gap={TILE_GAP}>
          {smallTiles.map((tile, index) => (
            <Thumbnail key={index} {...tile} style={{ flex: 1 }} />
          ))}
        </View>
      )}
    </XStack>
  );
}

/** A collection without photos shows the category icons of its first items. */
function getTiles(records: Records, collection: Collection): Tile[] {
  const covers = getCollectionCovers(records, collection, MAX_TILE_COUNT);
  if (covers.length > 0) return covers.map(({ filePath }) => ({ photoPath: filePath }));
  return records.items
    .getByParent(collection.id)
    .slice(0, MAX_TILE_COUNT)
    .map(({ category }) => ({ photoPath: undefined, placeholder: CATEGORY_APPEARANCES[category] }));
}
