import { screen } from '@testing-library/react-native';

import type { ProvenanceEvent } from '../../../core/records/types';
import { buildEvent, buildPhoto, buildValueEntry } from '../../../dev/data/builders';
import { openItem } from '../../../dev/testing/openItem';
import { pressControl } from '../../../dev/testing/renderApp';

function openTimeline(events: ProvenanceEvent[]) {
  return openItem({ records: { events }, tab: 'Timeline' });
}

test('shows an empty state without events', async () => {
  await openTimeline([]);

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

test('lists events newest first, each date at its own precision', async () => {
  await openTimeline(['2021-06', '1964', '2024-05-18'].map((date) => buildEvent({ date })));

  const dates = screen.getAllByText(/\d{4}$/).map(({ props }) => props.children);

  expect(dates).toEqual(['May 18, 2024', 'Jun 2021', '1964']);
});

test.each<[string, Partial<ProvenanceEvent>]>([
  ['Sale price 900 EUR', { type: 'sold', amountCents: 90_000, currency: 'EUR' }],
  ['Earlier owner', { type: 'other', title: 'Earlier owner' }],
  ['Police reference: 27-0113', { type: 'lost', reference: '27-0113' }],
  ['Watch workshop · Providence', { counterparty: 'Watch workshop', location: 'Providence' }],
])('shows "%s"', async (expectedText, fields) => {
  await openTimeline([buildEvent(fields)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the linked value on its appraisal', async () => {
  const appraisal = buildEvent({ type: 'appraised' });
  const values = [buildValueEntry({ amountCents: 540_000, eventId: appraisal.id })];

  await openItem({ records: { events: [appraisal], values }, tab: 'Timeline' });

  expect(screen.getByRole('button', { name: /Appraised/ })).toHaveTextContent(/5,400 USD/);
});

test('opens the viewer on the tapped document', async () => {
  const event = buildEvent();
  const photos = [0, 1].map((order) => buildPhoto({ kind: 'document', eventId: event.id, order }));
  await openItem({ records: { events: [event], photos }, tab: 'Timeline' });

  await pressControl('Document 2 of 2');

  expect(screen.getByRole('heading', { name: 'Document 2 of 2' })).toBeOnTheScreen();
});

test('opens the tapped event in the editor', async () => {
  await openTimeline([buildEvent({ notes: 'Seals replaced' })]);

  await pressControl(/Serviced/);

  expect(screen.getByDisplayValue('Seals replaced')).toBeOnTheScreen();
});

test('reopens the loss report of a lost event', async () => {
  const events = [buildEvent({ type: 'lost', reference: '27-0113' })];
  await openItem({ itemFields: { status: 'lost' }, records: { events }, tab: 'Timeline' });

  await pressControl('Loss report');

  expect(screen.getByDisplayValue('27-0113')).toBeOnTheScreen();
});
