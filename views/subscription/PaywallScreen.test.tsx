import { act, fireEvent, screen } from '@testing-library/react-native';

import { ENCRYPTION_KEY_NAME } from '../../core/subscription/EntitlementCache';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { relaunchApp } from '../../dev/testing/lifecycle';
import { advanceTime, openTab, pressControl, renderApp } from '../../dev/testing/renderApp';
import { buildWatchDataset, renderPaywall } from '../../dev/testing/subscription';

const STORE_UNAVAILABLE = 'Store unavailable, try again';

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Vitrine Plus' });
}

/** The field appears when the guarded action, New collection, runs. */
function queryNameField() {
  return screen.queryByLabelText('Collection name');
}

async function approvePurchase({ billing }: FakeServices) {
  billing.mode = 'plus';
  act(() => billing.emitUpdate());
  await advanceTime();
}

describe('plans', () => {
  test('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await pressControl(/Monthly/, 'radio');

    expect(screen.getByText('Renews at $3.99 a month until you cancel.')).toBeOnTheScreen();
  });

  test('are still loading after 14 s', async () => {
    await renderPaywall('delayed');

    await advanceTime(13_300);

    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
  });

  test('time out after 15 s', async () => {
    await renderPaywall('delayed');

    await advanceTime(15_000);

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('load on Retry once the store is back', async () => {
    const services = await renderPaywall('failing');
    services.billing.mode = 'free';

    await pressControl('Retry');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  });
});

describe('Subscribe', () => {
  test('buys the selected plan', async () => {
    const services = await renderPaywall();
    await pressControl(/Monthly/, 'radio');

    await pressControl('Subscribe');

    expect(services.billing).toMatchObject({ mode: 'plus', period: 'month' });
  });

  test('confirms success', async () => {
    await renderPaywall();

    await pressControl('Subscribe');

    expect(screen.getByText('Vitrine Plus is active')).toBeOnTheScreen();
  });

  test('continues the action that opened the Paywall', async () => {
    await renderPaywall();

    await pressControl('Subscribe');

    expect(queryNameField()).toBeOnTheScreen();
  });

  test('sends one purchase for a double tap', async () => {
    const services = await renderPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Subscribe' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('stays busy for as long as the payment sheet is open', async () => {
    const services = await renderPaywall();
    services.billing.mode = 'delayed';

    await pressControl('Subscribe');
    await advanceTime(16_000);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  test('changes nothing when cancelled', async () => {
    await renderPaywall('cancel');

    await pressControl('Subscribe');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a store that refuses', async () => {
    const services = await renderPaywall();
    services.billing.mode = 'failing';

    await pressControl('Subscribe');

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('works after a failed attempt', async () => {
    const services = await renderPaywall();
    services.billing.mode = 'failing';
    await pressControl('Subscribe');
    services.billing.mode = 'free';

    await pressControl('Subscribe');

    expect(queryNameField()).toBeOnTheScreen();
  });

  test('says that a pending purchase awaits approval', async () => {
    await renderPaywall('pending');

    await pressControl('Subscribe');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('continues the action when a pending purchase is approved', async () => {
    const services = await renderPaywall('pending');
    await pressControl('Subscribe');

    await approvePurchase(services);

    expect(queryNameField()).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('continues the action that opened the Paywall', async () => {
    const services = await renderPaywall();
    services.billing.mode = 'plus';

    await pressControl('Restore');

    expect(queryNameField()).toBeOnTheScreen();
  });

  test('says when the account has no subscription', async () => {
    await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
  });
});

test('closing drops the action, even if Plus arrives later', async () => {
  const services = await renderPaywall();
  await pressControl('Close');
  await approvePurchase(services);

  await openTab('Settings');
  await openTab('Collections');

  expect(queryNameField()).toBeNull();
});

test('tells a lapsed user that the records remain', async () => {
  await renderPaywall('lapsed');

  expect(screen.getByText(/Your Plus has ended. You can still view/)).toBeOnTheScreen();
});

test('does not open for a subscriber whose cache is still loading', async () => {
  const services = await renderApp({ dataset: buildWatchDataset(0), billing: 'plus' });
  services.billing.mode = 'offline';
  const { getString } = services.secureStore;
  services.secureStore.getString = async (key) => {
    if (key === ENCRYPTION_KEY_NAME) await new Promise((resolve) => setTimeout(resolve, 5000));
    return getString(key);
  };
  const getPlans = jest.spyOn(services.billing, 'getPlans');
  await relaunchApp(services);

  await pressControl('New collection');
  await advanceTime(5000);

  expect(await screen.findByLabelText('Collection name')).toBeOnTheScreen();
  expect(getPlans).not.toHaveBeenCalled();
});

test.each([
  { label: 'Terms', title: 'Terms of use' },
  { label: 'Privacy', title: 'Privacy policy' },
])('opens the $label page offline', async ({ label, title }) => {
  await renderPaywall('offline');

  await pressControl(label);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
