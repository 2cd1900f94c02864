// The `test` function of all browser tests. It fails a test on an outside request or a page error.

import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppPage } from './AppPage';

export { expect };

function isLocalUrl(url: URL) {
  return url.hostname === 'localhost' || ['blob:', 'data:'].includes(url.protocol);
}

async function collectViolations(page: Page) {
  const violations: string[] = [];
  await page.context().route(
    (url) => !isLocalUrl(url),
    (route) => {
      violations.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  page.on('websocket', (socket) => {
    if (!isLocalUrl(new URL(socket.url()))) violations.push(`Outside socket: ${socket.url()}`);
  });
  page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
  return violations;
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => {
    const violations = await collectViolations(page);
    await provideFixture(new AppPage(page));
    expect(violations).toEqual([]);
  },
});
