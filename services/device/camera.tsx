// Adapts expo-camera.

import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';

export const deviceCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called before CameraView mounted');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // The app is locked to portrait, so iOS would otherwise store a landscape shot on its side.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
