// Launches a `Subscription` on fake services, without the rest of the core.

import { Subscription } from '../../core/subscription/Subscription';
import type { BillingMode } from '../fakeBilling';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export async function launchSubscription(services: FakeServices) {
  const subscription = new Subscription(services);
  await subscription.refreshEntitlement();
  return subscription;
}

export async function setUpSubscription(billing: BillingMode) {
  const services = createFakeServices({ billing });
  return { services, subscription: await launchSubscription(services) };
}

/** Returns the services of a subscriber whose phone has just gone offline. */
export async function setUpOfflineSubscriber() {
  const { services } = await setUpSubscription('plus');
  services.billing.mode = 'offline';
  return services;
}

export async function getStatusAfterLaunch(services: FakeServices) {
  return (await launchSubscription(services)).planStatus.getValue();
}
