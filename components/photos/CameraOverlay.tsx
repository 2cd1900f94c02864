// The full-screen camera. It covers its editor, so the lock and the editor's state stay in effect.

import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Theme, View, XStack } from 'tamagui';

import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import { getPendingCount } from '../../core/photos/PhotoAttachments';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsDarkTheme } from '../../hooks/useColors';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useObservable } from '../../hooks/useObservable';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useServices } from '../../hooks/useServices';
import type { ViewfinderHandle } from '../../services/camera';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { BottomBar, Screen, ScreenScrollView } from '../Screen';
import { Thumbnail } from '../Thumbnail';
import { Touchable } from '../Touchable';
import { IntakeFailures } from './IntakeFailures';
import { PHOTO_KIND_LABELS } from './photoLabels';

export function CameraOverlay({ attachments, kind }: PhotoListProps): ReactElement {
  const { system } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const closeCamera = (): void => attachments.closeCamera();
  useHardwareBack(true, closeCamera);

  // The camera must not keep running behind the Lock Gate.
  useEffect(
    () =>
      system.subscribeToLifecycle((state) => state === 'background' && attachments.closeCamera()),
    [system, attachments],
  );

  return (
    <View role="dialog" aria-label="Camera" position="absolute" inset={0}>
      {hasFailed ? (
        <Screen>
          <Header leading={<IconButton icon="close" label="Close" onPress={closeCamera} />} />
          <ScreenScrollView>
            <EmptyState
              icon="videocam-off-outline"
              tint="red"
              title="Couldn’t start the camera"
              message="Another app may be using it. You can also choose photos from your library."
            >
              <Button label="Retry" onPress={() => setHasFailed(false)} />
            </EmptyState>
          </ScreenScrollView>
        </Screen>
      ) : (
        <CaptureView attachments={attachments} kind={kind} onError={handleError} />
      )}
    </View>
  );
}

function CaptureView({
  attachments,
  kind,
  onError,
}: PhotoListProps & { onError: () => void }): ReactElement {
  const { camera, system } = useServices();
  const { photos, progress, failures } = useObservable(attachments.lists[kind]);
  const appThemeName = useIsDarkTheme() ? 'dark' : 'light';
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const handleReady = useCallback(() => setStatus('ready'), []);

  const photoCount = photos.length + getPendingCount(progress);
  const countLabel =
    kind === 'item' ? `${photoCount} of ${MAX_ITEM_PHOTO_COUNT}` : `${photoCount} added`;
  const isCapturing = status === 'capturing';
  const isFull = attachments.getRemainingCapacity(kind) === 0;
  const lastPhoto = photos[photos.length - 1];
  useAnnouncement(countLabel);

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setStatus('capturing');
    try {
      attachments.addCapturedPhoto(kind, await viewfinderRef.current.takePhoto());
      system.playHaptic();
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Theme name="dark">
      <StatusBar style="light" />
      <Screen>
        <Header
          title={PHOTO_KIND_LABELS[kind].addLabel}
          subtitle={countLabel}
          leading={null}
          trailing={
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
              background={isTorchOn ? 'gem' : 'scrim'}
              color="textOnScrim"
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <View flex={1} justifyContent="center">
          <View backgroundColor="$surface" style={styles.viewfinder}>
            <camera.Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              onReady={handleReady}
              onError={onError}
            />
          </View>
          <Theme name={appThemeName}>
            <View position="absolute" left={20} right={20} bottom={12} gap={8}>
              {status === 'failed' && (
                <Banner tint="red" title="Couldn’t take the photo. Try again." />
              )}
              <IntakeFailures
                failures={failures}
                onDismiss={() => attachments.clearFailures(kind)}
              />
            </View>
          </Theme>
        </View>
        <BottomBar>
          <XStack alignItems="center" paddingVertical={8}>
            <View flex={1} flexBasis={0}>
              {lastPhoto && <Thumbnail photoPath={lastPhoto.filePath} style={styles.lastPhoto} />}
            </View>
            <ShutterButton
              isDisabled={status === 'starting' || isCapturing || isFull}
              onPress={capturePhoto}
            />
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
      </Screen>
    </Theme>
  );
}

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Touchable aria-label="Take photo" disabled={isDisabled} onPress={onPress}>
      <View padding={4} borderWidth={4} borderColor="$text" borderRadius="$full">
        <View width={58} height={58} borderRadius="$full" backgroundColor="$text" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The sensor's aspect ratio, so that the preview shows all that the photo holds.
  viewfinder: { aspectRatio: 3 / 4, width: '100%', maxHeight: '100%', overflow: 'hidden' },
  lastPhoto: { width: 52, height: 52, borderRadius: 12 },
});
