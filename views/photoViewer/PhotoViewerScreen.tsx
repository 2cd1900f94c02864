// Shows photos, receipts or documents whole, with swipe, zoom, rotation and saving.

import { type ReactElement, useRef, useState } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { View } from 'tamagui';

import { CloseButton, Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { getPhotoName } from '../../components/photos/photoLabels';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { FittedPhoto } from './FittedPhoto';
import { ViewerToolbar } from './ViewerToolbar';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoIds, initialIndex } = route.params;
  const { files } = useServices();
  const records = useRecords();
  const galleryRef = useRef<GalleryRefType>(null);
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [rotationByPhotoId, setRotationByPhotoId] = useState<Record<string, number>>({});

  const photos = photoIds.flatMap((id) => records.photos.getById(id) ?? []);
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const label = photo && getPhotoName(photo.kind, index, photos.length);
  useAnnouncement(label);
  if (!photo) return <MissingRecordScreen noun="photo" />;
  const hasFile = files.hasFile(photo.filePath);

  function rotatePhoto(photoId: string): void {
    galleryRef.current?.reset(false);
    const rotationDegrees = ((rotationByPhotoId[photoId] ?? 0) + 90) % 360;
    setRotationByPhotoId({ ...rotationByPhotoId, [photoId]: rotationDegrees });
  }

  return (
    <Screen>
      <Header
        title={label}
        subtitle={records.items.getById(photo.itemId)?.title}
        leading={<CloseButton />}
        trailing={
          <IconButton
            icon="refresh"
            label="Rotate"
            isDisabled={!hasFile}
            onPress={() => rotatePhoto(photo.id)}
          />
        }
      />
      <View
        flex={1}
        accessible
        role="img"
        aria-label={hasFile ? label : `${label}, file missing`}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          initialIndex={initialIndex}
          onIndexChange={setRequestedIndex}
          // Each mounted photo is decoded at full resolution.
          windowSize={3}
          gap={16}
          tapOnEdgeToItem={false}
          renderItem={(pagePhoto) => (
            <FittedPhoto
              photo={pagePhoto}
              rotationDegrees={rotationByPhotoId[pagePhoto.id] ?? 0}
              viewportSize={viewportSize}
            />
          )}
        />
      </View>
      <ViewerToolbar
        savablePath={hasFile ? photo.filePath : undefined}
        index={index}
        photoCount={photos.length}
        onSelectIndex={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
      />
    </Screen>
  );
}
