// Connects the store-billing module and expo-network to the billing adapter.

import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { APP_STORE_PRODUCT_IDS, PLAY_PRODUCT_IDS } from '../../constants/subscription';
import { StoreBilling } from '../../modules/store-billing';
import type { Billing } from '../billing';
import { createStoreBilling } from './storeBilling';

export function createDeviceBilling(): Billing {
  return createStoreBilling({
    store: StoreBilling,
    productIds: Platform.OS === 'ios' ? APP_STORE_PRODUCT_IDS : PLAY_PRODUCT_IDS,
    // This reads the operating system's own network state and contacts no host.
    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  });
}
