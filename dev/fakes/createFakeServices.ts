// Assembles the in-memory services that tests, benchmarks and the browser preview start from.

import type { Services } from '../../services';
import type { DateInput, DateInputProps } from '../../services/dateInput';
import type { PdfView } from '../../services/printer';
import type { Locale } from '../../utils/formatter';
import { type BillingMode, createFakeBilling, type FakeBilling } from '../fakeBilling';
import { createFakeAuthentication, type FakeAuthentication } from './fakeAuthentication';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeDialogs, type FakeDialogs } from './fakeDialogs';
import { createFakeDisk, type FakeDisk } from './fakeDisk';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeImages, type FakeImages } from './fakeImages';
import { createFakeKeyValueStores, createFakeSecureStore } from './fakeKeyValueStores';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import {
  createFakeDocumentPicker,
  createFakePhotoLibrary,
  type FakeDocumentPicker,
  type FakePhotoLibrary,
} from './fakePickers';
import { createFakePrinter, type FakePrinter } from './fakePrinter';
import { createFakePrivacy, type FakePrivacy } from './fakePrivacy';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import {
  createFakeClock,
  createFakeSystem,
  type FakeClock,
  type FakeSystem,
  US_LOCALE,
} from './fakeSystem';

export interface FakeServices extends Services {
  authentication: FakeAuthentication;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  dialogs: FakeDialogs;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  images: FakeImages;
  notifications: FakeNotifications;
  photoLibrary: FakePhotoLibrary;
  printer: FakePrinter;
  privacy: FakePrivacy;
  sharing: FakeSharing;
  system: FakeSystem;
  disk: FakeDisk;
  /** The entries of every key-value store and of the secure store. */
  storeEntries: Map<string, string>;
  /** The props of the date picker that opened last. */
  datePicker: { props?: DateInputProps };
}

export interface FakeServiceOptions {
  billing?: BillingMode;
  locale?: Locale;
}

export function createFakeServices({
  billing = 'free',
  locale = US_LOCALE,
}: FakeServiceOptions = {}): FakeServices {
  const disk = createFakeDisk();
  const storeEntries = new Map<string, string>();
  const files = createFakeFiles(disk);
  const clock = createFakeClock();
  const dialogs = createFakeDialogs();
  const datePicker: FakeServices['datePicker'] = {};

  const recordDateInputProps: DateInput = (props) => {
    datePicker.props = props;
    return null;
  };
  const renderNothing: PdfView = () => null;

  return {
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(billing, clock),
    camera: createFakeCamera(files),
    clock,
    dialogs,
    documentPicker: createFakeDocumentPicker(files),
    files,
    images: createFakeImages(files),
    keyValueStores: createFakeKeyValueStores(storeEntries, disk),
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary(files),
    printer: createFakePrinter(files),
    privacy: createFakePrivacy(dialogs),
    secureStore: createFakeSecureStore(storeEntries, disk),
    sharing: createFakeSharing(files),
    system: createFakeSystem(locale),
    DateInput: recordDateInputProps,
    PdfView: renderNothing,
    disk,
    storeEntries,
    datePicker,
  };
}
