// Shows one photo whole, with the actions that mark, move and remove it.

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { findPhotoFile } from '../../core/photos/photoPaths';
import type { PhotoInput } from '../../core/records/photos';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useServices } from '../../hooks/useServices';
import { Card, Group } from '../Group';
import { Row, type RowProps } from '../Row';
import { Sheet, type SheetVisibility } from '../Sheet';
import { getPhotoName } from './photoLabels';

/** Leaves room for every action on a short screen. */
const PREVIEW_WINDOW_FRACTION = 0.26;

/** The selection is a copy, so the closing sheet keeps showing a photo that has moved. */
export interface PhotoSelection {
  photo: PhotoInput;
  index: number;
  photoCount: number;
}

interface PhotoActionSheetProps extends PhotoListProps, SheetVisibility {
  selection: PhotoSelection;
}

export function PhotoActionSheet({
  attachments,
  kind,
  selection: { photo, index, photoCount },
  isOpen,
  onClose,
}: PhotoActionSheetProps): ReactElement {
  const { system } = useServices();

  function renderAction(rowProps: RowProps, applyAction: () => void): ReactElement {
    function handlePress(): void {
      // A closing sheet still receives taps during its transition.
      if (!isOpen) return;
      onClose();
      applyAction();
      system.playHaptic();
    }
    return <Row {...rowProps} trailing={null} onPress={handlePress} />;
  }

  return (
    <Sheet title={getPhotoName(kind, index, photoCount)} isOpen={isOpen} onClose={onClose}>
      <PhotoPreview photo={photo} />
      <Group>
        {kind === 'item' &&
          !photo.isCover &&
          renderAction({ title: 'Make cover', icon: 'star-outline', tint: 'accent' }, () =>
            attachments.setCover(photo.id),
          )}
        {index > 0 &&
          renderAction({ title: 'Move earlier', icon: 'arrow-back' }, () =>
            attachments.movePhoto(kind, index, index - 1),
          )}
        {index < photoCount - 1 &&
          renderAction({ title: 'Move later', icon: 'arrow-forward' }, () =>
            attachments.movePhoto(kind, index, index + 1),
          )}
        {renderAction({ title: 'Remove', icon: 'trash-outline', isDestructive: true }, () =>
          attachments.removePhoto(kind, photo),
        )}
      </Group>
    </Sheet>
  );
}

function PhotoPreview({ photo }: { photo: PhotoInput }): ReactElement {
  const { files } = useServices();
  const height = useWindowDimensions().height * PREVIEW_WINDOW_FRACTION;
  const path = findPhotoFile(files, photo.filePath);
  return (
    <Card aria-hidden height={height} backgroundColor="$fill">
      {path && (
        <Image
          source={files.getUri(path)}
          contentFit="contain"
          cachePolicy="memory"
          style={{ flex: 1 }}
        />
      )}
    </Card>
  );
}
