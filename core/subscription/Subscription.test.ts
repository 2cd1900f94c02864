import fc from 'fast-check';

import type { BillingMode } from '../../dev/fakeBilling';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { Entitlement, Plan, PurchaseResult } from '../../services/billing';
import { TimeoutError } from '../../utils/async';
import { ENCRYPTION_KEY_NAME, ENTITLEMENT_KEY } from './EntitlementCache';
import { Subscription } from './Subscription';

const DAY_MS = 86_400_000;

jest.useFakeTimers();

async function launchSubscription(services: FakeServices) {
  const subscription = new Subscription(services);
  await subscription.refreshEntitlement();
  return subscription;
}

async function setUpSubscription(billing: BillingMode) {
  const services = createFakeServices({ billing });
  return { services, subscription: await launchSubscription(services) };
}

/** Returns the services of a subscriber whose phone has just gone offline. */
async function setUpOfflineSubscriber() {
  const { services } = await setUpSubscription('plus');
  services.billing.mode = 'offline';
  return services;
}

async function getStatusAfterLaunch(services: FakeServices) {
  return (await launchSubscription(services)).planStatus.getValue();
}

describe('offline', () => {
  test.each([
    { dayCount: 29, expectedStatus: 'active' },
    { dayCount: 31, expectedStatus: 'unconfirmed' },
  ])('is $expectedStatus on day $dayCount', async ({ dayCount, expectedStatus }) => {
    const services = await setUpOfflineSubscriber();

    services.clock.advanceBy(dayCount * DAY_MS);

    expect(await getStatusAfterLaunch(services)).toBe(expectedStatus);
  });

  test('a failed check does not restart the 30 days', async () => {
    const services = await setUpOfflineSubscriber();
    services.clock.advanceBy(29 * DAY_MS);
    await launchSubscription(services);

    services.clock.advanceBy(2 * DAY_MS);

    expect(await getStatusAfterLaunch(services)).toBe('unconfirmed');
  });

  test('Plus outlasts a renewal date that passes', async () => {
    const { services } = await setUpSubscription('plus');
    services.clock.setNow(new Date(2027, 1, 1));
    services.billing.period = 'month';
    await launchSubscription(services);
    services.billing.mode = 'offline';

    services.clock.setNow(new Date(2027, 2, 2));

    expect(await getStatusAfterLaunch(services)).toBe('active');
  });

  test('Plus returns when the store is reachable after day 31', async () => {
    const services = await setUpOfflineSubscriber();
    services.clock.advanceBy(31 * DAY_MS);
    await launchSubscription(services);

    services.billing.mode = 'plus';

    expect(await getStatusAfterLaunch(services)).toBe('active');
  });
});

describe('a clock set backwards', () => {
  test('by an hour keeps Plus', async () => {
    const services = await setUpOfflineSubscriber();

    services.clock.advanceBy(-3_600_000);

    expect(await getStatusAfterLaunch(services)).toBe('active');
  });

  test('by a year does not extend the offline period', async () => {
    const services = await setUpOfflineSubscriber();

    services.clock.advanceBy(-365 * DAY_MS);

    expect(await getStatusAfterLaunch(services)).toBe('unconfirmed');
  });

  test('and then corrected gives Plus back offline', async () => {
    const services = await setUpOfflineSubscriber();
    services.clock.advanceBy(-365 * DAY_MS);
    await launchSubscription(services);

    services.clock.advanceBy(365 * DAY_MS);

    expect(await getStatusAfterLaunch(services)).toBe('active');
  });

  test('after day 31 does not reopen the offline period', async () => {
    const services = await setUpOfflineSubscriber();
    services.clock.advanceBy(31 * DAY_MS);
    await launchSubscription(services);

    services.clock.advanceBy(-20 * DAY_MS);

    expect(await getStatusAfterLaunch(services)).toBe('unconfirmed');
  });
});

describe('refreshing', () => {
  test('applies a confirmed lapse on return to the foreground', async () => {
    const { services, subscription } = await setUpSubscription('plus');
    subscription.startRefreshing();
    await jest.advanceTimersByTimeAsync(0);
    services.billing.mode = 'lapsed';

    services.system.setLifecycleState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(subscription.planStatus.getValue()).toBe('lapsed');
  });

  test('keeps a lapse through an offline relaunch', async () => {
    const { services, subscription } = await setUpSubscription('plus');
    services.billing.mode = 'free';
    await subscription.refreshEntitlement();

    services.billing.mode = 'offline';

    expect(await getStatusAfterLaunch(services)).toBe('lapsed');
  });

  test('applies the cache before a slow store replies', async () => {
    const { services } = await setUpSubscription('plus');
    services.billing.mode = 'delayed';
    const subscription = new Subscription(services);

    subscription.startRefreshing();
    await jest.advanceTimersByTimeAsync(0);

    expect(subscription.isPlusActive.getValue()).toBe(true);
  });

  test('ignores a reply that arrives after the timeout', async () => {
    const { services, subscription } = await setUpSubscription('plus');
    services.billing.mode = 'delayed';

    void subscription.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(subscription.isPlusActive.getValue()).toBe(true);
  });

  test('ignores a reply that predates a purchase', async () => {
    const { services, subscription } = await setUpSubscription('free');
    const staleReply = await services.billing.getEntitlement();
    services.billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, staleReply));
    void subscription.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(0);

    await subscription.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(1000);

    expect(subscription.isPlusActive.getValue()).toBe(true);
  });

  test('writes nothing for a user who never subscribed', async () => {
    const { services } = await setUpSubscription('free');

    expect(services.storeEntries.size).toBe(0);
  });
});

describe('the 15 s timeout', () => {
  test('fails the plans query', async () => {
    const { services, subscription } = await setUpSubscription('free');
    services.billing.mode = 'delayed';

    const result = subscription.getPlans().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toBeInstanceOf(TimeoutError);
  });

  test('does not apply to the payment sheet', async () => {
    const { services, subscription } = await setUpSubscription('free');
    services.billing.mode = 'delayed';

    const outcome = subscription.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('purchased');
  });
});

describe('a malformed reply', () => {
  const malformedReplies = fc.oneof(
    fc.anything(),
    fc.record({ plusActive: fc.constantFrom(0, '', 'true', null), expiresAt: fc.constant(null) }),
    fc.constant({ plusActive: false, expiresAt: 'soon', willRenew: null }),
  );

  test('leaves the entitlement unchanged', async () => {
    const { services, subscription } = await setUpSubscription('plus');
    const expectedEntitlement = subscription.entitlement.getValue();

    await fc.assert(
      fc.asyncProperty(malformedReplies, async (reply) => {
        services.billing.getEntitlement = async () => reply as Entitlement;
        await subscription.refreshEntitlement();
        expect(subscription.entitlement.getValue()).toBe(expectedEntitlement);
      }),
    );
  });

  test('to a purchase is an error', async () => {
    const { services, subscription } = await setUpSubscription('free');
    services.billing.purchase = async () => ({ status: 'purchased' }) as PurchaseResult;

    await expect(subscription.purchasePlan('yearly')).rejects.toThrow();
  });

  test.each([[null], [[]], [[{ id: 'yearly' }]]])('with plans %j is an error', async (reply) => {
    const { services, subscription } = await setUpSubscription('free');
    services.billing.getPlans = async () => reply as Plan[];

    await expect(subscription.getPlans()).rejects.toThrow();
  });
});

describe('the cache', () => {
  test('has an encryption key of 32 ASCII characters', async () => {
    const { services } = await setUpSubscription('plus');

    expect(await services.secureStore.getString(ENCRYPTION_KEY_NAME)).toMatch(/^[0-9a-f]{32}$/);
  });

  test('is rebuilt by one store check after its key is lost', async () => {
    const { services } = await setUpSubscription('plus');
    await services.secureStore.remove(ENCRYPTION_KEY_NAME);

    await launchSubscription(services);
    services.billing.mode = 'offline';

    expect(await getStatusAfterLaunch(services)).toBe('active');
  });

  test('grants nothing offline after its key is lost', async () => {
    const services = await setUpOfflineSubscriber();

    await services.secureStore.remove(ENCRYPTION_KEY_NAME);

    expect(await getStatusAfterLaunch(services)).toBe('free');
  });

  test('never writes to the store of the records', async () => {
    const { services } = await setUpSubscription('plus');

    expect(services.keyValueStores.main.getAllKeys()).toEqual([]);
  });

  test('is read again once a locked Keychain opens', async () => {
    const services = await setUpOfflineSubscriber();
    jest.spyOn(services.secureStore, 'getString').mockRejectedValueOnce(new Error('Locked'));
    const subscription = await launchSubscription(services);

    await subscription.refreshEntitlement();

    expect(subscription.isPlusActive.getValue()).toBe(true);
  });

  test('is ignored if it is malformed', async () => {
    const services = await setUpOfflineSubscriber();
    const encryptionKey = (await services.secureStore.getString(ENCRYPTION_KEY_NAME)) ?? '';

    services.keyValueStores.openEncrypted(encryptionKey).setString(ENTITLEMENT_KEY, '{"plus');

    expect(await getStatusAfterLaunch(services)).toBe('free');
  });

  test('does not fail a purchase on a full disk', async () => {
    const { services, subscription } = await setUpSubscription('free');
    services.disk.availableByteCount = 0;

    await subscription.purchasePlan('yearly');

    expect(subscription.isPlusActive.getValue()).toBe(true);
  });
});
