// Connects the in-memory fakes to what a browser offers.

import type { Services } from '../../services';
import { deviceCamera } from '../../services/device/camera';
import { createDeviceSystem, deviceClock } from '../../services/device/system';
import type { FakeServices } from '../fakes/createFakeServices';
import { BrowserDateInput } from './BrowserDateInput';
import { createBrowserImages } from './browserImages';
import { createBrowserPdfView, printReport } from './browserReports';
import { chooseFiles, createObjectUrl, downloadFile } from './fileTransfer';

/** Returns the services for the app. `fakes` keeps control of their state. */
export function addBrowserServices(fakes: FakeServices): Services {
  const { files, photoLibrary, documentPicker, sharing, camera, system } = fakes;
  const deviceSystem = createDeviceSystem();

  files.getUri = (path) => (files.hasFile(path) ? createObjectUrl(files.getBytes(path)) : 'data:,');
  photoLibrary.chooseFiles = (allowsMultiple) => chooseFiles('image/*,.heic', allowsMultiple);
  documentPicker.chooseFiles = (allowsMultiple) => chooseFiles('', allowsMultiple);
  sharing.onShare = (file) => (file.fileType === 'pdf' ? printReport(file) : downloadFile(file));
  camera.Viewfinder = deviceCamera.Viewfinder;
  fakes.clock.getNow = deviceClock.getNow;
  system.createId = deviceSystem.createId;
  system.locale = deviceSystem.locale;
  deviceSystem.subscribeToLifecycle(system.setLifecycleState);

  return {
    ...fakes,
    images: createBrowserImages(files),
    DateInput: BrowserDateInput,
    PdfView: createBrowserPdfView(files),
  };
}
