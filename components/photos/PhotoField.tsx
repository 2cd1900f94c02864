// An editor's list of photos, with its sources, progress, failures and actions.

import { type ReactElement, useState } from 'react';
import { View } from 'tamagui';

import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useObservable } from '../../hooks/useObservable';
import type { Progress } from '../../utils/async';
import { joinDetails } from '../../utils/text';
import { Footnote, SectionTitle } from '../Group';
import { MenuSheet } from '../MenuSheet';
import { ProgressBar } from '../ProgressBar';
import { IntakeFailures } from './IntakeFailures';
import { PhotoActionSheet, type PhotoSelection } from './PhotoActionSheet';
import { PHOTO_KIND_LABELS } from './photoLabels';
import { PhotoStrip } from './PhotoStrip';

export function PhotoField({
  attachments,
  kind,
  title,
}: PhotoListProps & { title?: string }): ReactElement {
  const { photos, progress, failures } = useObservable(attachments.lists[kind]);
  const [openSheet, setOpenSheet] = useState<'sources' | 'actions' | null>(null);
  const [selection, setSelection] = useState<PhotoSelection>();
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View gap={8}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <PhotoStrip
        attachments={attachments}
        kind={kind}
        onAddPress={() => setOpenSheet('sources')}
        onPhotoPress={(photo, index) => {
          setSelection({ photo, index, photoCount: photos.length });
          setOpenSheet('actions');
        }}
      />
      {progress && <IntakeProgress progress={progress} />}
      {!progress && kind === 'item' && photos.length > 0 && (
        <Footnote>
          {joinDetails([
            formatPhotoCount(photos.length),
            photos.length > 1 && 'Hold a photo to reorder',
          ])}
        </Footnote>
      )}
      <IntakeFailures failures={failures} onDismiss={() => attachments.clearFailures(kind)} />
      <MenuSheet
        title={PHOTO_KIND_LABELS[kind].addLabel}
        isOpen={openSheet === 'sources'}
        onClose={closeSheet}
        actions={[
          {
            title: 'Take photo',
            icon: 'camera-outline',
            tint: 'accent',
            onPress: () => attachments.openCamera(kind),
          },
          {
            title: 'Choose from library',
            icon: 'images-outline',
            tint: 'blue',
            onPress: () => attachments.pickPhotos(kind),
          },
        ]}
      />
      {selection && (
        <PhotoActionSheet
          attachments={attachments}
          kind={kind}
          selection={selection}
          isOpen={openSheet === 'actions'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

/** A merged import can leave an item with more photos than the limit. */
function formatPhotoCount(photoCount: number): string {
  return photoCount > MAX_ITEM_PHOTO_COUNT
    ? `${photoCount} photos, over the limit of ${MAX_ITEM_PHOTO_COUNT}`
    : `${photoCount} of ${MAX_ITEM_PHOTO_COUNT}`;
}

function IntakeProgress({ progress }: { progress: Progress }): ReactElement {
  const { completedCount, totalCount } = progress;
  return (
    <>
      <Footnote>{`Adding photo ${completedCount + 1} of ${totalCount}…`}</Footnote>
      <ProgressBar label="Adding photos" fraction={completedCount / totalCount} />
    </>
  );
}
