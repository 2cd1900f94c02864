import { act, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { BackHandler, Platform } from 'react-native';

import { addImages, openItemEditor, readStoredImages } from '../../dev/testing/editors';
import { enterBackground } from '../../dev/testing/lifecycle';
import { pressControl } from '../../dev/testing/renderApp';
import type { ViewfinderProps } from '../../services/camera';

async function openCamera() {
  await pressControl('Add photos');
  await pressControl('Take photo');
}

test('takes several photos', async () => {
  const services = await openItemEditor();
  await openCamera();

  await pressControl('Shutter');
  await pressControl('Shutter');
  await pressControl('Done');
  await pressControl('Save');

  expect(readStoredImages(services)).toHaveLength(2);
});

test('turns the torch on', async () => {
  const services = await openItemEditor();
  const Viewfinder = jest.fn((_props: ViewfinderProps) => null);
  services.camera.Viewfinder = Viewfinder;
  await openCamera();

  await pressControl('Turn torch on');

  expect(Viewfinder.mock.lastCall?.[0].isTorchOn).toBe(true);
});

test('closes with Android’s back button and leaves the editor open', async () => {
  await openItemEditor();
  await pressControl('Add photos');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Take photo');
  platform.restore();

  act(() => void addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('heading', { name: 'Edit item' })).toBeOnTheScreen();
});

test('closes in the background', async () => {
  const services = await openItemEditor();
  await openCamera();

  await enterBackground(services);

  expect(screen.queryByText('Done', { includeHiddenElements: true })).toBeNull();
});

test('starts again with Retry after an error', async () => {
  const services = await openItemEditor();
  const { Viewfinder } = services.camera;
  services.camera.Viewfinder = function FailingViewfinder({ onError }) {
    useEffect(() => onError(), [onError]);
    return null;
  };
  await openCamera();
  services.camera.Viewfinder = Viewfinder;

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('reports a failed capture', async () => {
  const services = await openItemEditor();
  services.camera.Viewfinder = function FailingViewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      takePhoto: () => Promise.reject(new Error('Capture failed')),
    }));
    useEffect(() => onReady(), [onReady]);
    return null;
  };
  await openCamera();

  await pressControl('Shutter');

  expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
});

test('links to Settings when access is denied', async () => {
  const services = await openItemEditor();
  services.camera.isPermissionGranted = false;
  await openCamera();

  await pressControl(/^Camera access is off/);

  expect(services.system.openSettingsCount).toBe(1);
});

test('leaves the editor working when access is denied', async () => {
  const services = await openItemEditor();
  services.camera.isPermissionGranted = false;
  await openCamera();

  await addImages(services, ['a.jpg']);
  await pressControl('Save');

  expect(readStoredImages(services)).toHaveLength(1);
});
