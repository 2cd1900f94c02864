// The photo-led Overview tab.

import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import { IconButton } from '../../../components/IconButton';
import type { ItemRecords } from '../../../core/records/itemRecords';
import { CategoryPlaceholder } from './CategoryPlaceholder';
import { ItemFields } from './ItemFields';
import { ItemReminders } from './ItemReminders';
import { ItemSummary } from './ItemSummary';
import { HEADER_HEIGHT, SHEET_OVERLAP } from './layout';
import { OverviewHeader } from './OverviewHeader';
import { PhotoGallery } from './PhotoGallery';

const MAX_GALLERY_WINDOW_FRACTION = 0.48;
const PLACEHOLDER_HEIGHT = 230;

interface OverviewTabProps {
  itemRecords: ItemRecords;
  menuButton: ReactNode;
  tabBar: ReactNode;
  onEdit: () => void;
}

export function OverviewTab({
  itemRecords,
  menuButton,
  tabBar,
  onEdit,
}: OverviewTabProps): ReactElement {
  const { item, photos, reminders } = itemRecords;
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const hasPhotos = photos.length > 0;
  const pictureHeight = hasPhotos
    ? Math.min(window.width + insets.top, window.height * MAX_GALLERY_WINDOW_FRACTION)
    : PLACEHOLDER_HEIGHT + insets.top;
  const opaqueHeaderOffset = pictureHeight - SHEET_OVERLAP - HEADER_HEIGHT - insets.top;

  return (
    <View flex={1} backgroundColor="$background">
      <OverviewHeader title={item.title} isOpaque={isHeaderOpaque}>
        <IconButton icon="create-outline" label="Edit" onPress={onEdit} />
        {menuButton}
      </OverviewHeader>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y >= opaqueHeaderOffset)
        }
      >
        {hasPhotos ? (
          <PhotoGallery
            // A changed list or width starts again at the cover.
            key={[window.width, ...photos.map(({ id }) => id)].join()}
            photos={photos}
            width={window.width}
            height={pictureHeight}
          />
        ) : (
          <CategoryPlaceholder item={item} height={pictureHeight} />
        )}
        <View
          marginTop={-SHEET_OVERLAP}
          padding="$screen"
          paddingBottom={insets.bottom + 24}
          gap={16}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$background"
        >
          <ItemSummary itemRecords={itemRecords} />
          {tabBar}
          <View gap={20}>
            <ItemFields itemRecords={itemRecords} onEdit={onEdit} />
            {reminders.length > 0 && <ItemReminders reminders={reminders} />}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
