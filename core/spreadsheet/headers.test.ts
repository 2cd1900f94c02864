import { assignColumn } from './fields';
import { guessMapping } from './headers';

function guessFromHeaders(headers: string[]) {
  return guessMapping(headers.map((header, index) => ({ index, header, samples: ['x'] })));
}

test.each([
  ['ITEM NAME', 'title'],
  ['Artist', 'maker'],
  ['Ref. No.', 'model'],
  ['serialNumber', 'serialNumber'],
  ['Serial #', 'serialNumber'],
  ['date_of_purchase', 'acquiredOn'],
  ['Bought from', 'acquiredFrom'],
  ['Price paid (EUR)', 'price'],
  ['Current insured value', 'value'],
  ['Date sold', 'saleDate'],
  ['Sold to', 'buyer'],
  ['Qty', 'quantity'],
])('maps the header %s to %s', (header, field) => {
  expect(guessFromHeaders([header])).toEqual({ [field]: 0 });
});

test.each(['Asking price', 'Shipping cost', 'Set name', 'Card number', 'Face value', 'Date'])(
  'leaves the header %s unmapped',
  (header) => {
    expect(guessFromHeaders([header])).toEqual({});
  },
);

test('prefers the better of two names for a field', () => {
  expect(guessFromHeaders(['Notes', 'Description'])).toEqual({ description: 1 });
});

test('prefers a column with data to an empty one', () => {
  const columns = [
    { index: 0, header: 'Title', samples: [] },
    { index: 1, header: 'Name', samples: ['Vase'] },
  ];

  expect(guessMapping(columns)).toEqual({ title: 1 });
});

test('moves a field from its former column when another column takes it', () => {
  expect(assignColumn({ title: 0, maker: 1 }, 1, 'title')).toEqual({ title: 1 });
});
