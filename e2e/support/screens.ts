// Defines a tour of screens. The `screenshots` projects capture it, and the `tests` project scans it.

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '../../constants/layout';
import type { AppPage } from './AppPage';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots-output';
const TRANSITION_MS = 600;
const REPAINT_MS = 300;
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Marks the current state as a screen named `screenName`, such as "item-editor-errors". */
type CaptureScreen = (screenName: string) => Promise<void>;

export function defineTour(
  title: string,
  visitScreens: (app: AppPage, captureScreen: CaptureScreen) => Promise<void>,
) {
  test(`screens: ${title}`, async ({ app, page }, { project }) => {
    test.slow();
    await visitScreens(app, async (screenName) => {
      await page.waitForTimeout(TRANSITION_MS);
      if (project.name.startsWith('screenshots')) await saveScreenshots(page, screenName);
      else await assertAccessible(page, screenName);
    });
  });
}

async function saveScreenshots(page: Page, screenName: string) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REPAINT_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${colorScheme}-${page.viewportSize()?.width}/${screenName}.png`,
      style: '.__expo_fast_refresh { display: none }',
    });
  }
}

async function assertAccessible(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    // A phone removes a covered screen from the focus order. The browser only hides it from readers.
    .disableRules(['aria-hidden-focus'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
  expect.soft(seriousViolations, `axe violations on ${screenName}`).toEqual([]);

  const smallTargets = await page.evaluate(findSmallTargets, MIN_TOUCH_TARGET);
  expect.soft(smallTargets, `small touch targets on ${screenName}`).toEqual([]);
}

/** Runs in the browser. Inputs and switches are left out, since their whole row is the target. */
function findSmallTargets(minSize: number) {
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=button], [role=checkbox], [role=radio], [role=tab]',
  );
  return Array.from(controls)
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((control) => control.ariaLabel ?? control.innerText);
}
