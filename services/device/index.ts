// Assembles the adapters for a phone.

import type { Services } from '..';
import { deviceAuthentication } from './authentication';
import { createDeviceBilling } from './billing';
import { deviceCamera } from './camera';
import { DeviceDateInput } from './DateInput';
import { deviceDialogs } from './dialogs';
import { deviceDocumentPicker } from './documentPicker';
import { deviceFiles } from './files';
import { deviceImages } from './images';
import { createDeviceKeyValueStores } from './keyValueStore';
import { createDeviceNotifications } from './notifications';
import { DevicePdfView } from './PdfView';
import { devicePhotoLibrary } from './photoLibrary';
import { devicePrinter } from './printer';
import { devicePrivacy } from './privacy';
import { deviceSecureStore } from './secureStore';
import { deviceSharing } from './sharing';
import { createDeviceSystem, deviceClock } from './system';

export function createDeviceServices(): Services {
  return {
    authentication: deviceAuthentication,
    billing: createDeviceBilling(),
    camera: deviceCamera,
    clock: deviceClock,
    dialogs: deviceDialogs,
    documentPicker: deviceDocumentPicker,
    files: deviceFiles,
    images: deviceImages,
    keyValueStores: createDeviceKeyValueStores(),
    notifications: createDeviceNotifications(),
    photoLibrary: devicePhotoLibrary,
    printer: devicePrinter,
    privacy: devicePrivacy,
    secureStore: deviceSecureStore,
    sharing: deviceSharing,
    system: createDeviceSystem(),
    DateInput: DeviceDateInput,
    PdfView: DevicePdfView,
  };
}
