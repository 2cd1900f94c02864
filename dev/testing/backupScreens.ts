// Drives the export, import and deletion screens as a user does.

import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/fakePickers';
import { openTab, pressControl, typeText } from './renderApp';

export async function openSettingsRow(name: string | RegExp) {
  await openTab('Settings');
  await pressControl(name);
}

export async function chooseBackupFiles(services: FakeServices, files: FakeFile[]) {
  services.documentPicker.nextSelection = [...files];
  await pressControl('Choose file');
}

/** Chooses "Replace all" on the review, presses Import and confirms the dialog. */
export async function confirmReplaceAll() {
  await pressControl('Replace all', 'radio');
  await pressControl('Import');
  await pressControl('Replace all');
}

export async function confirmDeleteAllData() {
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete all data');
}
