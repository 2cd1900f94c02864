import { screen } from '@testing-library/react-native';

import { GERMAN_LOCALE } from '../../dev/fakes/fakeSystem';
import {
  openTab,
  pressControl,
  readStoredRecords,
  renderApp,
  typeText,
} from '../../dev/testing/renderApp';

test('starts with the currency of the device region', async () => {
  await renderApp({ dataset: {}, locale: GERMAN_LOCALE });

  await openTab('Settings');

  expect(screen.getByRole('button', { name: /Default currency/ })).toHaveTextContent(/EUR/);
});

test('stores the currency found by searching its name', async () => {
  const services = await renderApp({ dataset: {} });
  await openTab('Settings');
  await pressControl(/Default currency/);

  await typeText('Search currencies', 'zloty');
  await pressControl(/PLN/, 'radio');

  expect(readStoredRecords(services).settings.defaultCurrency).toBe('PLN');
});

test('says so when a full disk prevents a currency change', async () => {
  const services = await renderApp({ dataset: {} });
  await openTab('Settings');
  await pressControl(/Default currency/);
  services.disk.availableByteCount = 0;

  await pressControl(/EUR/, 'radio');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

test('About has the record-keeping disclaimer', async () => {
  await renderApp({ dataset: {} });
  await openTab('Settings');

  await pressControl('About Vitrine');

  expect(
    screen.getByText(/no valuations, no authentication and no financial advice/),
  ).toBeOnTheScreen();
});
