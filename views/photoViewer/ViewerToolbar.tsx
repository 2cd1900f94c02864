// The viewer's bottom bar: previous, save to the gallery, and next.

import type { ReactElement } from 'react';
import { View, XStack } from 'tamagui';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { BottomBar } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { FilePath } from '../../services/files';
import { useGallerySave } from './useGallerySave';

const PERMISSION_TITLE = 'Gallery access is off – open Settings';

interface ViewerToolbarProps {
  /** Undefined if the visible photo's file is missing. */
  savablePath: FilePath | undefined;
  index: number;
  photoCount: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerToolbar({
  savablePath,
  index,
  photoCount,
  onSelectIndex,
}: ViewerToolbarProps): ReactElement {
  const { system } = useServices();
  const { savePhoto, isSaving, isPermissionDenied } = useGallerySave();
  useAnnouncement(isPermissionDenied ? PERMISSION_TITLE : undefined);

  return (
    <BottomBar>
      {isPermissionDenied && (
        <Banner
          title={PERMISSION_TITLE}
          message="Allow adding photos, then save again."
          icon="images-outline"
          onPress={system.openSettings}
        />
      )}
      <XStack gap={8} alignItems="center">
        {photoCount > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous"
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
        )}
        <View flex={1} alignItems="center">
          <Button
            label="Save to gallery"
            icon="download-outline"
            variant="secondary"
            isCompact
            isBusy={isSaving}
            isDisabled={!savablePath}
            onPress={() => savablePath && savePhoto(savablePath)}
          />
        </View>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next"
            isDisabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        )}
      </XStack>
    </BottomBar>
  );
}
