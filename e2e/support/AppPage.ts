// The page model of the app: opens a preview state and operates controls by their accessible names.

import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const LAUNCH_TIMEOUT_MS = 150_000;

export class AppPage {
  constructor(readonly page: Page) {}

  /** `parameters` are the preview's URL parameters, such as `{ dataset: 'sample' }`. */
  async openPreview(parameters: Record<string, string> = {}) {
    await this.page.evaluate(() => window.waitForPersistence?.());
    await this.page.goto(`/?${new URLSearchParams(parameters)}`, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** A closing screen stays in the page for its transition, before the one that replaces it. */
  getControl(name: Name, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressControl(name: Name, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async openTab(name: 'Collections' | 'Reminders' | 'Settings') {
    await this.pressControl(name, 'tab');
  }

  async typeText(label: Name, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** Opens the select field labelled `label` and chooses the option named `optionName`. */
  async chooseOption(label: string, optionName: Name) {
    await this.pressControl(new RegExp(`^${label}, `));
    await this.pressControl(optionName, 'radio');
  }

  /** Presses the control that opens a picker, and chooses `files` in it. */
  async pickFiles(controlName: Name, files: Parameters<Page['setInputFiles']>[1]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl(controlName);
    await (await fileChooser).setFiles(files);
  }
}
