// Gives a printed report Android's font, so that the result does not depend on the installed fonts.

import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** The browser tries the last face first. `hasBold` is false for a font with one weight. */
const FONTS = [
  { packageName: 'kosugi', subset: 'japanese', hasBold: false },
  { packageName: 'noto-sans-arabic', subset: 'arabic', hasBold: true },
  { packageName: 'noto-sans-hebrew', subset: 'hebrew', hasBold: true },
  { packageName: 'roboto', subset: 'cyrillic', hasBold: true },
  { packageName: 'roboto', subset: 'latin', hasBold: true },
];

export async function addReportFonts(page: Page) {
  const faces = FONTS.flatMap(({ packageName, subset, hasBold }) =>
    ['400', '700'].map((weight) => {
      const fileName = `${packageName}-${subset}-${hasBold ? weight : '400'}-normal.woff2`;
      const path = require.resolve(`@fontsource/${packageName}/files/${fileName}`);
      return { weight, base64: readFileSync(path, 'base64') };
    }),
  );
  await page.evaluate(registerFaces, faces);
}

/** Runs in the browser. */
async function registerFaces(faces: { weight: string; base64: string }[]) {
  for (const { weight, base64 } of faces) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    document.fonts.add(await new FontFace('Roboto', bytes, { weight }).load());
  }
}
