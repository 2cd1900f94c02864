import type {
  PurchaseReply,
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
} from '../../modules/store-billing/types';
import { createStoreBilling } from './storeBilling';

function buildOffer(fields: Partial<StoreOffer> = {}): StoreOffer {
  return { productId: 'plus', price: '29,99 €', period: 'P1Y', isAutoRenewing: true, ...fields };
}

function buildPurchase(fields: Partial<StorePurchase> = {}): StorePurchase {
  return { productIds: ['plus'], state: 'purchased', isVerified: true, ...fields };
}

function setUpBilling({
  offers = [buildOffer()],
  purchases = [] as StorePurchase[],
  status = 'completed' as PurchaseReply['status'],
  isOnline = true,
} = {}) {
  const store = {
    getOffers: jest.fn(async () => offers),
    getPurchases: jest.fn(async () => purchases),
    purchase: jest.fn(async () => ({ status, purchases: status === 'completed' ? purchases : [] })),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => true),
    openManagement: jest.fn(async () => {}),
    addListener: jest.fn(() => ({ remove: () => {} })),
  } satisfies StoreBillingModule;
  const billing = createStoreBilling({
    store,
    productIds: ['plus'],
    isOnline: async () => isOnline,
  });
  return { billing, store };
}

describe('getPlans', () => {
  test('lists the yearly plan first, with prices as the store formats them', async () => {
    const monthlyOffer = buildOffer({ basePlanId: 'monthly', period: 'P1M', price: '3,99 €' });
    const { billing } = setUpBilling({
      offers: [monthlyOffer, buildOffer({ basePlanId: 'yearly' })],
    });

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', title: 'Yearly', price: '29,99 €', period: 'year' },
      { id: 'monthly', title: 'Monthly', price: '3,99 €', period: 'month' },
    ]);
  });

  test.each<Partial<StoreOffer>>([
    { offerId: 'trial' },
    { isAutoRenewing: false },
    { period: 'P1W' },
  ])('rejects if the only offer has %j', async (fields) => {
    const { billing } = setUpBilling({ offers: [buildOffer(fields)] });

    await expect(billing.getPlans()).rejects.toThrow('no plan for productIds plus');
  });

  test('rejects offline although the store has cached products', async () => {
    const { billing } = setUpBilling({ isOnline: false });

    await expect(billing.getPlans()).rejects.toThrow('isOnline is false');
  });
});

describe('getEntitlement', () => {
  test('grants Plus in a grace period, after the expiry date', async () => {
    const purchase = buildPurchase({ expiresAtMs: Date.UTC(2020, 0, 1), willRenew: true });
    const { billing } = setUpBilling({ purchases: [purchase] });

    expect(await billing.getEntitlement()).toEqual({
      plusActive: true,
      expiresAt: '2020-01-01T00:00:00.000Z',
      willRenew: true,
    });
  });

  test.each<Partial<StorePurchase>>([
    { state: 'pending' },
    { state: 'suspended' },
    { productIds: ['other'] },
  ])('denies Plus for a purchase with %j', async (fields) => {
    const { billing } = setUpBilling({ purchases: [buildPurchase(fields)] });

    expect((await billing.getEntitlement()).plusActive).toBe(false);
  });

  test('rejects an unverified purchase', async () => {
    const { billing } = setUpBilling({ purchases: [buildPurchase({ isVerified: false })] });

    await expect(billing.getEntitlement()).rejects.toThrow('isVerified');
  });

  test('rejects an empty reply offline', async () => {
    const { billing } = setUpBilling({ isOnline: false });

    await expect(billing.getEntitlement()).rejects.toThrow('isOnline is false');
  });

  test('rejects an empty reply from a store that cannot list its products', async () => {
    const { billing } = setUpBilling({ offers: [] });

    await expect(billing.getEntitlement()).rejects.toThrow('no plan');
  });

  test('rejects a malformed reply', async () => {
    const { billing } = setUpBilling({ purchases: [{ state: 'purchased' } as StorePurchase] });

    await expect(billing.getEntitlement()).rejects.toThrow('productIds');
  });
});

describe('acknowledgement', () => {
  test('covers only verified, paid purchases', async () => {
    const { billing, store } = setUpBilling({
      purchases: [
        buildPurchase({ acknowledgementToken: 'paid' }),
        buildPurchase({ acknowledgementToken: 'pending', state: 'pending' }),
        buildPurchase({ acknowledgementToken: 'unverified', isVerified: false }),
        buildPurchase({ acknowledgementToken: null }),
      ],
    });

    await billing.getEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('follows a purchase at once', async () => {
    const purchases = [buildPurchase({ acknowledgementToken: 'paid' })];
    const { billing, store } = setUpBilling({ purchases });

    await billing.purchase('plus');

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('paid');
  });

  test('does not withhold Plus when it fails', async () => {
    const purchases = [buildPurchase({ acknowledgementToken: 'paid' })];
    const { billing, store } = setUpBilling({ purchases });
    store.acknowledgePurchase.mockRejectedValue(new Error('responseCode 2'));

    expect((await billing.getEntitlement()).plusActive).toBe(true);
  });
});

describe('purchase', () => {
  test('passes the offer token of the base plan, not of a promotion', async () => {
    const { billing, store } = setUpBilling({
      status: 'cancelled',
      offers: [
        buildOffer({ basePlanId: 'yearly', offerId: 'trial', offerToken: 'trialToken' }),
        buildOffer({ basePlanId: 'yearly', offerToken: 'baseToken' }),
      ],
    });

    await billing.purchase('yearly');

    expect(store.purchase).toHaveBeenCalledWith('plus', 'baseToken');
  });

  test.each([
    { status: 'completed', state: 'purchased', expectedStatus: 'purchased' },
    { status: 'completed', state: 'pending', expectedStatus: 'pending' },
    { status: 'pending', state: 'unknown', expectedStatus: 'pending' },
    { status: 'cancelled', state: 'unknown', expectedStatus: 'cancelled' },
    { status: 'alreadyOwned', state: 'purchased', expectedStatus: 'purchased' },
  ] as const)(
    'is $expectedStatus for status $status and state $state',
    async ({ status, state, expectedStatus }) => {
      const { billing } = setUpBilling({ status, purchases: [buildPurchase({ state })] });

      expect((await billing.purchase('plus')).status).toBe(expectedStatus);
    },
  );

  test('rejects a completed reply without a purchase', async () => {
    const { billing } = setUpBilling();

    await expect(billing.purchase('plus')).rejects.toThrow('grants no entitlement');
  });
});

describe('restore', () => {
  test('returns the entitlement of the store account', async () => {
    const { billing } = setUpBilling({ purchases: [buildPurchase()] });

    expect((await billing.restore())?.plusActive).toBe(true);
  });

  test('returns null if the user cancels signing in', async () => {
    const { billing, store } = setUpBilling();
    store.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toBeNull();
  });
});
