import {
  getStatusAfterLaunch,
  launchSubscription,
  setUpOfflineSubscriber,
  setUpSubscription,
} from '../../dev/testing/launchSubscription';
import { ENCRYPTION_KEY_NAME, ENTITLEMENT_KEY } from './EntitlementCache';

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
