// Drives the export, import and deletion screens as a user does.

import { Platform } from 'react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeFile } from '../fakes/fakePickers';
import { pressControl, typeText } from './renderApp';

export async function openSettingsRow(name: string | RegExp) {
  // React Navigation gives its tabs the button role on iOS.
  await pressControl('Settings', Platform.OS === 'ios' ? 'button' : 'tab');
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
