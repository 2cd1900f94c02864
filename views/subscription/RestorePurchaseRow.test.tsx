import { render, screen } from '@testing-library/react-native';

import { BaseProviders } from '../../app/BaseProviders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { pressControl } from '../../dev/testing/renderApp';
import { AppCoreContext } from '../../hooks/useAppCore';
import { RestorePurchaseRow } from './RestorePurchaseRow';

test.each([
  { mode: 'plus', expectedText: 'Vitrine Plus is active' },
  { mode: 'free', expectedText: 'No subscription to restore' },
  { mode: 'offline', expectedText: 'Store unavailable, try again' },
  { mode: 'delayed', expectedText: 'Asking the store…' },
  { mode: 'cancel', expectedText: 'If you subscribe to Vitrine Plus' },
] as const)('shows "$expectedText" for a store in mode $mode', async ({ mode, expectedText }) => {
  const { core, services } = await createTestCore();
  render(
    <BaseProviders services={services}>
      <AppCoreContext value={core}>
        <RestorePurchaseRow />
      </AppCoreContext>
    </BaseProviders>,
  );
  services.billing.mode = mode;

  await pressControl(/^Restore purchase/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
