import { buildEvent, DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createTestCore } from '../../dev/testing/createTestCore';
import { buildItemDataset } from '../../dev/testing/editorFixtures';
import {
  convertToEventInput,
  createEventFormSchema,
  type EventChoice,
  getInitialEventValues,
} from './eventForm';
import type { ProvenanceEvent } from './types';

const TODAY = '2027-01-11';
const PRICE = { amountCents: 90_000, currency: 'EUR' };

/** Returns the fields that result from opening `event` and changing only its type. */
async function submitWithChoice(event: ProvenanceEvent, choice: EventChoice) {
  const { core, getRecords } = await createTestCore({ dataset: buildItemDataset() });
  const defaults = { itemId: DEFAULT_ITEM_ID, type: 'serviced', date: TODAY } as const;
  const values = getInitialEventValues(getRecords(), core.formatter, defaults, event);
  const output = createEventFormSchema(core.formatter, TODAY, event).parse({ ...values, choice });
  return convertToEventInput(output, event).fields;
}

test.each<[string, Partial<ProvenanceEvent>, EventChoice, Partial<ProvenanceEvent>]>([
  [
    'clears the price of a former sale',
    { type: 'sold', ...PRICE },
    'serviced',
    { amountCents: null },
  ],
  [
    'keeps the price of a sale that becomes an earlier owner',
    { type: 'sold', ...PRICE },
    'earlierOwner',
    PRICE,
  ],
  [
    'clears the title of a former earlier owner',
    { type: 'other', title: 'Earlier owner' },
    'sold',
    { title: null },
  ],
  [
    'clears the reference of a former loss',
    { type: 'lost', reference: 'R7' },
    'other',
    { reference: null },
  ],
  ['keeps an amount that neither type shows', { type: 'serviced', ...PRICE }, 'exhibited', PRICE],
])('%s', async (_description, storedFields, choice, expectedFields) => {
  expect(await submitWithChoice(buildEvent(storedFields), choice)).toMatchObject(expectedFields);
});
