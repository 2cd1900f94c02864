// Stores the developer menu's selections, and applies them at the next launch.

import { z } from 'zod';

import { createAppCore } from '../../core/appCore';
import type { Services } from '../../services';
import type { Billing } from '../../services/billing';
import { DATASET_NAMES, type DatasetName, loadDataset } from '../data/loadDataset';
import { BILLING_MODES, type BillingMode, createFakeBilling } from '../fakeBilling';

// These are not preferences, because replacing the data clears every preference.
const BILLING_MODE_KEY = 'development.billingMode';
const PENDING_DATASET_KEY = 'development.pendingDataset';

const billingModeSchema = z.enum(BILLING_MODES).catch('free');
const pendingDatasetSchema = z.enum(DATASET_NAMES).optional();

export function getBillingMode({ keyValueStores }: Services): BillingMode {
  return billingModeSchema.parse(keyValueStores.main.getString(BILLING_MODE_KEY));
}

export function setBillingMode({ keyValueStores }: Services, mode: BillingMode): void {
  keyValueStores.main.setString(BILLING_MODE_KEY, mode);
}

/** Returns fake billing in the stored mode. A purchase stores its mode, so Plus survives a reload. */
export function createPersistentBilling(services: Services): Billing {
  const billing = createFakeBilling(getBillingMode(services), services.clock);
  return {
    ...billing,
    async purchase(planId) {
      const result = await billing.purchase(planId);
      setBillingMode(services, billing.mode);
      return result;
    },
  };
}

export function setPendingDataset({ keyValueStores }: Services, datasetName: DatasetName): void {
  keyValueStores.main.setString(PENDING_DATASET_KEY, datasetName);
}

/** Must run before the app opens the store, since a running app holds the records in memory. */
export async function loadPendingDataset(services: Services): Promise<void> {
  const store = services.keyValueStores.main;
  const datasetName = pendingDatasetSchema.parse(store.getString(PENDING_DATASET_KEY));
  if (datasetName === undefined) return;
  // The key goes first, so that a failed load does not fail every later launch.
  store.remove(PENDING_DATASET_KEY);

  await createAppCore(services).deleteAllData();
  await loadDataset(services, datasetName);
}
