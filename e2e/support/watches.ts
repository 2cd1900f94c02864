// Opens an item of the collection "Watches" from the Collections tab.

import type { AppPage } from './AppPage';

export async function openWatch(app: AppPage, itemTitle: string) {
  await app.pressControl(/^Watches/);
  await app.pressControl(new RegExp(`^${itemTitle}`));
}
