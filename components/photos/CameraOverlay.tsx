// The full-screen camera. It covers its editor, so the lock and the editor's state stay in effect.

import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'tamagui';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { PhotoListProps } from '../../hooks/usePhotoAttachments';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { IconButton } from '../IconButton';
import { Screen, ScreenScrollView } from '../Screen';
import { CaptureView } from './CaptureView';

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
