// Reads the URL parameters that select the preview's state.

import { z } from 'zod';

import { DATASET_NAMES } from '../data/loadDataset';
import { BILLING_MODES } from '../fakeBilling';
import type { FakeServices } from '../fakes/createFakeServices';

const optionsSchema = z.object({
  dataset: z.enum(DATASET_NAMES).optional(),
  billing: z.enum(BILLING_MODES).optional(),
  notificationPermission: z.literal('denied').optional(),
  cameraPermission: z.literal('denied').optional(),
  libraryPermission: z.literal('denied').optional(),
  authentication: z.literal('failing').optional(),
  disk: z.literal('full').optional(),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Also removes `dataset` from the address, so that a reload keeps the user's edits. */
export function readPreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const options = optionsSchema.parse(Object.fromEntries(url.searchParams));
  if (options.dataset !== 'large') url.searchParams.delete('dataset');
  window.history.replaceState(null, '', url);
  return options;
}

export function applyFailureOptions(fakes: FakeServices, options: PreviewOptions): void {
  if (options.notificationPermission) fakes.notifications.permission = 'denied';
  if (options.cameraPermission) fakes.camera.isPermissionGranted = false;
  if (options.libraryPermission) fakes.photoLibrary.isPermissionGranted = false;
  if (options.authentication) fakes.authentication.result = 'failure';
  if (options.disk) fakes.disk.availableByteCount = 0;
}
