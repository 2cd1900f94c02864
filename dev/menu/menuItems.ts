// The entries that Vitrine adds to Expo's developer menu.

import type { ExpoDevMenuItem } from 'expo-dev-client';

import type { Services } from '../../services';
import { DATASET_NAMES, type DatasetName } from '../data/loadDataset';
import { BILLING_MODES, type BillingMode } from '../fakeBilling';
import { getBillingMode, setBillingMode, setPendingDataset } from './selections';

/** Each entry stores its selection and calls `reloadApp`. */
export function createMenuItems(
  services: Services,
  reloadApp: () => Promise<void>,
): ExpoDevMenuItem[] {
  async function selectDataset(datasetName: DatasetName): Promise<void> {
    const answer = await services.dialogs.showDialog({
      title: `Load the ${datasetName} data set?`,
      message: 'This deletes every record and photo in the app.',
      choices: [{ value: 'replace', label: 'Replace data', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (answer === null) return;
    setPendingDataset(services, datasetName);
    await reloadApp();
  }

  async function selectBillingMode(mode: BillingMode): Promise<void> {
    setBillingMode(services, mode);
    await reloadApp();
  }

  const launchMode = getBillingMode(services);
  return [
    ...DATASET_NAMES.map((datasetName) => ({
      name: `Data set: ${datasetName}`,
      callback: () => selectDataset(datasetName),
      shouldCollapse: true,
    })),
    ...BILLING_MODES.map((mode) => ({
      name: `Billing: ${mode}${mode === launchMode ? ' (at launch)' : ''}`,
      callback: () => selectBillingMode(mode),
      shouldCollapse: true,
    })),
  ];
}
