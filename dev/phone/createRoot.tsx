// Runs the app on a phone with the device adapters, fake billing and the developer menu.

import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import type { ComponentType, ReactElement } from 'react';

import { App } from '../../app/App';
import { createDeviceServices } from '../../services/device';
import { createMenuItems } from '../menu/menuItems';
import { createPersistentBilling, loadPendingDataset } from '../menu/selections';

export async function createRoot(): Promise<ComponentType> {
  const deviceServices = createDeviceServices();
  const services = { ...deviceServices, billing: createPersistentBilling(deviceServices) };
  await registerDevMenuItems(createMenuItems(services, reloadAppAsync));
  await loadPendingDataset(services);

  return function PhoneRoot(): ReactElement {
    return <App services={services} />;
  };
}
