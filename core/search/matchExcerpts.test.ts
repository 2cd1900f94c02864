import fc from 'fast-check';

import { buildItem } from '../../dev/data/builders';
import { buildRecords } from '../../dev/data/buildRecords';
import type { Item } from '../records/types';
import { getMatchExcerpts, type TextSegment } from './matchExcerpts';

function getExcerpts(fields: Partial<Item>, query: string) {
  const item = buildItem(fields);
  return getMatchExcerpts(buildRecords({ items: [item] }), item, query);
}

function formatSegments(segments: TextSegment[]) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

function getFieldLines(fields: Partial<Item>, query: string) {
  return getExcerpts(fields, query).fields.map(
    ({ label, segments }) => `${label}: ${formatSegments(segments)}`,
  );
}

test.each([
  ['Große Émail brooch', 'email', 'Große [Émail] brooch'],
  ['Große Émail brooch', 'gross', '[Groß]e Émail brooch'],
  ['Cafe\u0301 sign', 'cafe', '[Cafe\u0301] sign'],
  ['Gold pocket watch', 'watch gold', '[Gold] pocket [watch]'],
])('marks the match in the title %s for "%s"', (title, query, expectedText) => {
  expect(formatSegments(getExcerpts({ title }, query).title)).toBe(expectedText);
});

test('names no other field when the title holds every word', () => {
  expect(getFieldLines({ title: 'Gold ring', description: 'Gold' }, 'gold')).toEqual([]);
});

test('marks a serial number across its spaces and dashes', () => {
  expect(getFieldLines({ serialNumber: 'AB-12 345' }, 'b123')).toEqual([
    'Serial number: A[B-12 3]45',
  ]);
});

test('names one field per word when no field holds them all', () => {
  expect(getFieldLines({ maker: 'Nordwerk', model: 'Type 7' }, 'type nord')).toEqual([
    'Maker: [Nord]werk',
    'Model: [Type] 7',
  ]);
});

test('cuts long text to the words before the match', () => {
  const description = `${'Original papers. '.repeat(500)}Kept in a\nwalnut box.`;

  expect(getFieldLines({ description }, 'walnut')).toEqual([
    'Description: …papers. Kept in a [walnut] box.',
  ]);
});

test('the title segments always join to the title', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'É', 'ß', 's', ' ', '\u0301', '💎'),
  });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (title, query) => {
      const segments = getExcerpts({ title }, query).title;

      expect(segments.map(({ text }) => text).join('')).toBe(title);
    }),
  );
});
