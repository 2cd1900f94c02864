import {
  getStatusAfterLaunch,
  launchSubscription,
  setUpOfflineSubscriber,
  setUpSubscription,
} from '../../dev/testing/launchSubscription';

const DAY_MS = 86_400_000;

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
