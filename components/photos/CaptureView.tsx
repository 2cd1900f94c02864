// The viewfinder with its torch, shutter and photo count.

import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { View, XStack } from 'tamagui';

import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import { getPendingCount } from '../../core/photos/PhotoAttachments';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useObservable } from '../../hooks/useObservable';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useServices } from '../../hooks/useServices';
import type { ViewfinderHandle } from '../../services/camera';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { BottomBar, Screen } from '../Screen';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';
import { IntakeFailures } from './IntakeFailures';
import { PHOTO_KIND_LABELS } from './photoLabels';

type CaptureStatus = 'starting' | 'ready' | 'capturing' | 'failed';

export function CaptureView({
  onError,
  ...listProps
}: PhotoListProps & { onError: () => void }): ReactElement {
  const { camera, system } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CaptureStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setStatus('ready'), []);

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setStatus('capturing');
    try {
      const uri = await viewfinderRef.current.takePhoto();
      listProps.attachments.addCapturedPhoto(listProps.kind, uri);
      system.playHaptic();
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen>
      <CaptureHeader {...listProps} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />
      <View flex={1} justifyContent="center" alignItems="center">
        <View backgroundColor="$fill" style={styles.viewfinder}>
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={onError}
          />
        </View>
        <CaptureFailures {...listProps} hasCaptureFailed={status === 'failed'} />
      </View>
      <CaptureControls {...listProps} status={status} onCapture={capturePhoto} />
    </Screen>
  );
}

interface CaptureHeaderProps extends PhotoListProps {
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
}

function CaptureHeader({
  attachments,
  kind,
  isTorchOn,
  onTorchChange,
}: CaptureHeaderProps): ReactElement {
  const { photos, progress } = useObservable(attachments.lists[kind]);
  const photoCount = photos.length + getPendingCount(progress);
  const countLabel =
    kind === 'item' ? `${photoCount} of ${MAX_ITEM_PHOTO_COUNT}` : `${photoCount} added`;
  useAnnouncement(countLabel);

  return (
    <Header
      title={PHOTO_KIND_LABELS[kind].addLabel}
      subtitle={countLabel}
      leading={null}
      trailing={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          background={isTorchOn ? 'accentSoft' : 'surface'}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      }
    />
  );
}

function CaptureFailures({
  attachments,
  kind,
  hasCaptureFailed,
}: PhotoListProps & { hasCaptureFailed: boolean }): ReactElement {
  const { failures } = useObservable(attachments.lists[kind]);
  return (
    <View position="absolute" left={20} right={20} bottom={12} gap={8}>
      {hasCaptureFailed && <Banner tint="red" title="Couldn’t take the photo. Try again." />}
      <IntakeFailures failures={failures} onDismiss={() => attachments.clearFailures(kind)} />
    </View>
  );
}

interface CaptureControlsProps extends PhotoListProps {
  status: CaptureStatus;
  onCapture: () => void;
}

function CaptureControls({
  attachments,
  kind,
  status,
  onCapture,
}: CaptureControlsProps): ReactElement {
  const { photos } = useObservable(attachments.lists[kind]);
  const lastPhoto = photos[photos.length - 1];
  const isCapturing = status === 'capturing';
  const isFull = attachments.getRemainingCapacity(kind) === 0;

  return (
    <BottomBar>
      <XStack alignItems="center" paddingVertical={8}>
        <View flex={1} flexBasis={0}>
          {lastPhoto && <Thumbnail photoPath={lastPhoto.filePath} style={styles.lastPhoto} />}
        </View>
        <Touchable
          aria-label="Shutter"
          disabled={status === 'starting' || isCapturing || isFull}
          onPress={onCapture}
        >
          <View padding={4} borderWidth={4} borderColor="$text" borderRadius="$full">
            <View width={58} height={58} borderRadius="$full" backgroundColor="$text" />
          </View>
        </Touchable>
        <View flex={1} flexBasis={0} alignItems="flex-end">
          <Button
            label="Done"
            isCompact
            // Unmounting the viewfinder would abort the capture.
            isDisabled={isCapturing}
            onPress={() => attachments.closeCamera()}
          />
        </View>
      </XStack>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // The sensor's aspect ratio, so that the preview shows all that the photo holds.
  viewfinder: { aspectRatio: 3 / 4, width: '100%', maxHeight: '100%', overflow: 'hidden' },
  lastPhoto: { width: 52, height: 52, borderRadius: 12 },
});
