import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ValueEntry } from '../../../core/records/types';
import { buildValueEntry } from '../../../dev/data/builders';
import { openItem } from '../../../dev/testing/openItem';
import { pressControl, typeText } from '../../../dev/testing/renderApp';

const HISTORY = [
  buildValueEntry({ date: '2020', amountCents: 120_000, source: 'purchase_price' }),
  buildValueEntry({ date: '2022-06', amountCents: 90_000, source: 'market_reference' }),
  buildValueEntry({ date: '2024-01-01', amountCents: 140_000, source: 'appraisal' }),
];

function openValues(values: ValueEntry[]) {
  return openItem({ records: { values }, tab: 'Values' });
}

function tapFirstPoint() {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 0, y: 0 }]));
}

test('shows an empty state without entries', async () => {
  await openValues([]);

  expect(screen.getByText('No values yet')).toBeOnTheScreen();
});

test('lists entries newest first, each with its source and date', async () => {
  await openValues(HISTORY);

  const rows = screen.getAllByHintText('Edits this value');

  expect(rows[0]).toHaveTextContent(/Appraisal.*Jan 1, 2024.*1,400 USD/);
  expect(rows[2]).toHaveTextContent(/Purchase price.*2020.*1,200 USD/);
});

test('describes the chart in text', async () => {
  await openValues(HISTORY);

  expect(screen.getByLabelText(/^Chart of/)).toHaveAccessibleName(
    'Chart of 3 declared values. First: 1,200 USD, 2020. Latest: 1,400 USD, Jan 1, 2024. ' +
      'Lowest: 900 USD, Jun 2022. Highest: 1,400 USD, Jan 1, 2024.',
  );
});

test('shows the source and date of a tapped point', async () => {
  await openValues(HISTORY);

  tapFirstPoint();

  expect(screen.getByText('Earlier declared value')).toBeOnTheScreen();
  expect(screen.getByText('Purchase price · 2020')).toBeOnTheScreen();
});

test('follows a drag to the nearest point', async () => {
  await openValues(HISTORY);

  const positions = [0, 20, 400].map((x) => ({ x, y: 0 }));
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), positions));

  expect(screen.getByText('Market reference · Jun 2022')).toBeOnTheScreen();
});

test('returns to the current value after a new one is saved', async () => {
  await openValues(HISTORY);
  tapFirstPoint();

  await pressControl('Add value');
  await typeText('Amount', '2000');
  await pressControl('Save');

  expect(screen.getByText('Owner estimate · Jan 11, 2027')).toBeOnTheScreen();
});

describe('with several currencies', () => {
  const values = [...HISTORY, buildValueEntry({ date: '2021', currency: 'EUR' })];

  test('charts only the currency of the current value', async () => {
    await openValues(values);

    expect(screen.getAllByTestId('chart-point')).toHaveLength(3);
  });

  test('charts only the chosen currency', async () => {
    await openValues(values);

    await pressControl('EUR', 'radio');

    expect(screen.getByLabelText('Chart of 1 declared value. 1,000 EUR, 2021.')).toBeOnTheScreen();
  });
});

test('mounts only the visible rows of 500 entries', async () => {
  await openValues(
    Array.from({ length: 500 }, (_, index) => buildValueEntry({ date: String(1500 + index) })),
  );

  expect(screen.getAllByHintText('Edits this value').length).toBeLessThan(40);
});
