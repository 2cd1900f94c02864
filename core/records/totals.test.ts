import fc from 'fast-check';

import { buildItem, buildValueEntry } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import type { ItemStatus } from '../../constants/enums';
import type { Money } from '../../utils/formatter';
import { getTotals } from './totals';

interface Holding {
  status: ItemStatus;
  money: Money | null;
}

function computeTotals(holdings: Holding[], defaultCurrency = 'USD') {
  const items = holdings.map(({ status }) => buildItem({ status }));
  const values = holdings.flatMap(({ money }, index) =>
    money ? [buildValueEntry({ itemId: items[index].id, ...money })] : [],
  );
  return getTotals(buildRecords({ items, values }, defaultCurrency), items);
}

const holdingsArbitrary = fc.array(
  fc.record({
    status: fc.constantFrom('owned', 'sold', 'lost'),
    money: fc.option(
      fc.record({ amountCents: fc.nat(99_999_999_999), currency: fc.constantFrom('USD', 'EUR') }),
    ),
  }),
);

test('the total of a currency is the sum of the owned items in that currency', () => {
  fc.assert(
    fc.property(holdingsArbitrary, (holdings) => {
      const expectedCents = holdings
        .filter(({ status, money }) => status === 'owned' && money?.currency === 'EUR')
        .reduce((sum, { money }) => sum + (money?.amountCents ?? 0), 0);

      const total = computeTotals(holdings).amounts.find(({ currency }) => currency === 'EUR');

      expect(total?.amountCents ?? 0).toBe(expectedCents);
    }),
  );
});

test('noValueCount counts the owned items without a value', () => {
  fc.assert(
    fc.property(holdingsArbitrary, (holdings) => {
      const unvalued = holdings.filter(({ status, money }) => status === 'owned' && !money);

      expect(computeTotals(holdings).noValueCount).toBe(unvalued.length);
    }),
  );
});

test('treats zero as a value', () => {
  const money = { amountCents: 0, currency: 'EUR' };

  expect(computeTotals([{ status: 'owned', money }])).toMatchObject({
    amounts: [money],
    noValueCount: 0,
  });
});

test('lists the default currency first, then the others by code', () => {
  const holdings = ['USD', 'GBP', 'CHF'].map((currency): Holding => ({
    status: 'owned',
    money: { amountCents: 100, currency },
  }));

  const { amounts } = computeTotals(holdings, 'GBP');

  expect(amounts.map(({ currency }) => currency)).toEqual(['GBP', 'CHF', 'USD']);
});
