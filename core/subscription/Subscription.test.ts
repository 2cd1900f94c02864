import fc from 'fast-check';

import { getStatusAfterLaunch, setUpSubscription } from '../../dev/testing/launchSubscription';
import type { Entitlement, Plan, PurchaseResult } from '../../services/billing';
import { TimeoutError } from '../../utils/async';
import { Subscription } from './Subscription';

jest.useFakeTimers();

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
