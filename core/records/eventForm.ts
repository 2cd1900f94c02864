// The Event Editor's form: its choices, initial values, validation and conversion to event fields.

import { z } from 'zod';

import type { EventType } from '../../constants/enums';
import { EARLIER_OWNER_TITLE } from '../../constants/labels';
import type { CalendarDate } from '../../utils/calendarDates';
import type { Formatter, Money } from '../../utils/formatter';
import type { Records } from '../storage/records';
import { type EventInput, getLinkedValue } from './events';
import {
  createDateSchema,
  createMoneyInput,
  createOptionalMoneySchema,
  type MoneyInput,
} from './inputSchemas';
import { eventFieldsSchema } from './schemas';
import { getPreferredCurrency } from './totals';
import type { ProvenanceEvent } from './types';

/** `earlierOwner` is stored as an `other` event with the title `EARLIER_OWNER_TITLE`. */
export type EventChoice = EventType | 'earlierOwner';

interface EventFormFields<Text, Amount> {
  choice: EventChoice;
  date: string;
  title: Text;
  counterparty: Text;
  location: Text;
  notes: Text;
  reference: Text;
  price: Amount;
  appraisedValue: Amount;
}

export type EventFormValues = EventFormFields<string, MoneyInput>;
export type EventFormOutput = EventFormFields<string | null, Money | null>;

type ConditionalField = 'title' | 'reference' | 'price' | 'appraisedValue';

const CHOICES_BY_FIELD: Record<ConditionalField, readonly EventChoice[]> = {
  title: ['other'],
  reference: ['lost'],
  price: ['sold', 'earlierOwner'],
  appraisedValue: ['appraised'],
};

const STANDARD_CHOICES: readonly EventChoice[] = [
  'acquired',
  'appraised',
  'serviced',
  'exhibited',
  'sold',
  'earlierOwner',
  'other',
];

/** `lost` and `recovered` are offered only to an editor that opened with that type. */
export function getEventChoices(initialChoice: EventChoice): readonly EventChoice[] {
  return STANDARD_CHOICES.includes(initialChoice)
    ? STANDARD_CHOICES
    : [initialChoice, ...STANDARD_CHOICES];
}

export function isFieldShown(fieldName: ConditionalField, choice: EventChoice): boolean {
  return CHOICES_BY_FIELD[fieldName].includes(choice);
}

export function getInitialEventValues(
  records: Records,
  { decimalSeparator, formatDate }: Formatter,
  defaults: { itemId: string; type: EventType; date: CalendarDate },
  event: ProvenanceEvent | undefined,
): EventFormValues {
  const choice = event ? getEventChoice(event) : defaults.type;
  const currency = getPreferredCurrency(records, defaults.itemId);
  const linkedValue = event && getLinkedValue(records, event);
  const createInput = (
    source: { amountCents: number | null; currency: string | null } | undefined,
  ): MoneyInput =>
    createMoneyInput(source?.amountCents ?? null, source?.currency ?? currency, decimalSeparator);

  return {
    choice,
    date: formatDate(event?.date ?? defaults.date),
    title: choice === 'earlierOwner' ? '' : (event?.title ?? ''),
    counterparty: event?.counterparty ?? '',
    location: event?.location ?? '',
    notes: event?.notes ?? '',
    reference: event?.reference ?? '',
    price: createInput(event),
    appraisedValue: createInput(linkedValue),
  };
}

export function createEventFormSchema(
  { decimalSeparator, dayMonthOrder }: Formatter,
  today: CalendarDate,
  storedEvent: ProvenanceEvent | undefined,
): z.ZodType<EventFormOutput, EventFormValues> {
  const validationSchema = eventFieldsSchema
    .omit({ type: true, amountCents: true, currency: true })
    .extend({
      choice: z.custom<EventChoice>(),
      date: createDateSchema({ dayMonthOrder, today, storedDate: storedEvent?.date }),
      price: createOptionalMoneySchema(decimalSeparator),
      appraisedValue: createOptionalMoneySchema(decimalSeparator),
    });
  return z
    .custom<EventFormValues>()
    .transform((values): z.input<typeof validationSchema> => clearHiddenInputs(values))
    .pipe(validationSchema);
}

/** A stored field that the form shows for neither the old nor the new choice keeps its value. */
export function convertToEventInput(
  { choice, price, appraisedValue, ...formFields }: EventFormOutput,
  storedEvent: ProvenanceEvent | undefined,
): Pick<EventInput, 'fields' | 'appraisedValue'> {
  const fields = {
    ...formFields,
    type: choice === 'earlierOwner' ? 'other' : choice,
    amountCents: price?.amountCents ?? null,
    currency: price?.currency ?? null,
  } satisfies EventInput['fields'];

  if (storedEvent) {
    const storedChoice = getEventChoice(storedEvent);
    const isHidden = (fieldName: ConditionalField): boolean =>
      !isFieldShown(fieldName, choice) && !isFieldShown(fieldName, storedChoice);
    if (isHidden('title') && storedChoice !== 'earlierOwner') fields.title = storedEvent.title;
    if (isHidden('reference')) fields.reference = storedEvent.reference;
    if (isHidden('price')) {
      fields.amountCents = storedEvent.amountCents;
      fields.currency = storedEvent.currency;
    }
  }
  if (choice === 'earlierOwner') fields.title = EARLIER_OWNER_TITLE;
  return { fields, appraisedValue };
}

export function getEventChoice({ type, title }: ProvenanceEvent): EventChoice {
  return type === 'other' && title === EARLIER_OWNER_TITLE ? 'earlierOwner' : type;
}

/** An error in a hidden input would block the save without being visible. */
function clearHiddenInputs(values: EventFormValues): EventFormValues {
  const { choice, title, reference, price, appraisedValue } = values;
  const blankMoney = { amountText: '', currency: '' };
  return {
    ...values,
    title: isFieldShown('title', choice) ? title : '',
    reference: isFieldShown('reference', choice) ? reference : '',
    price: isFieldShown('price', choice) ? price : blankMoney,
    appraisedValue: isFieldShown('appraisedValue', choice) ? appraisedValue : blankMoney,
  };
}
