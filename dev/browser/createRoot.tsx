// Runs the app in the browser preview, in the state that the URL parameters select.

import type { ComponentType, ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../../app/App';
import { loadDataset } from '../data/loadDataset';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { DialogHost } from '../fakes/DialogHost';
import { addBrowserServices } from './addBrowserServices';
import {
  clearPersistedState,
  restorePersistedState,
  startPersistence,
  waitForPersistence,
} from './persistence';
import { applyFailureOptions, readPreviewOptions } from './previewOptions';

declare global {
  interface Window {
    /** The preview's fakes, for browser tests and the console. */
    vitrineFakes: FakeServices;
    waitForPersistence?: () => Promise<void>;
  }
}

// The sheet library calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web ignores `thumbColor` on a switch that is on, and paints it teal.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[style*="rgb(0, 150, 136)"] { background-color: white !important }</style>',
);

export async function createRoot(): Promise<ComponentType> {
  const options = readPreviewOptions();
  const fakes = createFakeServices({ billing: options.billing });
  const services = addBrowserServices(fakes);
  window.vitrineFakes = fakes;
  window.waitForPersistence = waitForPersistence;

  await (options.dataset ? clearPersistedState() : restorePersistedState(fakes));
  // Writing 10,000 items to IndexedDB would take longer than generating them again.
  if (options.dataset !== 'large') startPersistence(fakes);
  if (options.dataset) await loadDataset(services, options.dataset);
  await waitForPersistence();
  applyFailureOptions(fakes, options);

  return function BrowserRoot(): ReactElement {
    return (
      <DialogHost dialogs={fakes.dialogs}>
        <App services={services} />
      </DialogHost>
    );
  };
}
