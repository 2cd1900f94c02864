// Stands in for the development server that serves the sample pictures.

import { createFakeJpeg } from '../fakes/fakeImages';

export const SERVED_PICTURE = createFakeJpeg('picture');

/** Answers every `fetch` with `SERVED_PICTURE` until `jest.restoreAllMocks`. */
export function mockPictureServer(status = 200) {
  const response = { ok: status === 200, status, arrayBuffer: async () => SERVED_PICTURE.buffer };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response as Response);
}
