// Runs the app on a phone with the device adapters and fake billing.

import type { ComponentType, ReactElement } from 'react';

import { App } from '../../app/App';
import { createDeviceServices } from '../../services/device';
import { createFakeBilling } from '../fakeBilling';

export async function createRoot(): Promise<ComponentType> {
  const deviceServices = createDeviceServices();
  const services = { ...deviceServices, billing: createFakeBilling('free', deviceServices.clock) };

  return function PhoneRoot(): ReactElement {
    return <App services={services} />;
  };
}
