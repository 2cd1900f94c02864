// Every native capability that the app uses. An entry point supplies the implementations.

import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DateInput } from './dateInput';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { Images } from './images';
import type { KeyValueStores } from './keyValueStore';
import type { Notifications } from './notifications';
import type { PhotoLibrary } from './photoLibrary';
import type { PdfView, Printer } from './printer';
import type { Privacy } from './privacy';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { Clock, System } from './system';

export interface Services {
  authentication: Authentication;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  files: Files;
  images: Images;
  keyValueStores: KeyValueStores;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  privacy: Privacy;
  secureStore: SecureStore;
  sharing: Sharing;
  system: System;
  DateInput: DateInput;
  PdfView: PdfView;
}
