// Measures a visible element.

import type { Locator } from '@playwright/test';

export async function getBox(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target} is not visible`);
  return box;
}
