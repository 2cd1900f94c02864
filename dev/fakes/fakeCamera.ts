// A camera that is ready at once and writes a distinct fake image for each photo.

import { useEffect, useImperativeHandle } from 'react';

import type { Camera, ViewfinderProps } from '../../services/camera';
import type { FakeFiles } from './fakeFiles';
import { createFakeJpeg } from './fakeImages';

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean;
}

export function createFakeCamera(files: FakeFiles): FakeCamera {
  let photoCount = 0;

  async function takePhoto(): Promise<string> {
    photoCount += 1;
    const path = `cache/Camera/${photoCount}.jpg` as const;
    files.writeBytes(path, createFakeJpeg(path));
    return files.getUri(path);
  }

  function Viewfinder({ ref, onReady }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  const camera: FakeCamera = {
    isPermissionGranted: true,
    requestPermission: async () => camera.isPermissionGranted,
    Viewfinder,
  };
  return camera;
}
