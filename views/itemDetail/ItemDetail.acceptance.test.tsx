import { screen } from '@testing-library/react-native';

import { buildValueEntry } from '../../dev/data/builders';
import { openItem } from '../../dev/testing/openItem';
import { pressControl } from '../../dev/testing/renderApp';

test('acceptance 4: Current declared value', async () => {
  const values = [
    buildValueEntry({ amountCents: 140_000, currency: 'USD', date: '2024-01-01' }),
    buildValueEntry({ amountCents: 100_000, currency: 'USD', date: '2022-01-01' }),
  ];

  await openItem({ records: { values } });
  expect(screen.getByText('1,400 USD')).toBeOnTheScreen();

  await pressControl('Values', 'tab');
  expect(screen.getAllByTestId('chart-point')).toHaveLength(2);
});
