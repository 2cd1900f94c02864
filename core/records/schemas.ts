// The validation rules of the fields that users enter. Forms, operations and imports share them.

import { z } from 'zod';

import {
  CATEGORIES,
  CONDITION_GRADES,
  EVENT_TYPES,
  REMINDER_REPEATS,
  REMINDER_TYPES,
  VALUE_SOURCES,
} from '../../constants/enums';
import {
  MAX_AMOUNT_CENTS,
  MAX_COLLECTION_NAME_LENGTH,
  MAX_CUSTOM_FIELD_COUNT,
  MAX_LINE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REPEAT_MONTHS,
  MAX_SERIAL_NUMBER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { AMOUNT_ERROR_MESSAGES } from '../../utils/amounts';
import { isCalendarDate } from '../../utils/calendarDates';
import { DATE_ERROR_MESSAGES } from '../../utils/dateParsing';
import { isWithinLength } from '../../utils/text';

type OptionalTextSchema = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
>;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), `Use at most ${maxLength} characters`);
}

/** Absent and blank text both become null. */
function createOptionalTextSchema(maxLength: number): OptionalTextSchema {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const optionalLineSchema = createOptionalTextSchema(MAX_LINE_LENGTH);
const optionalNotesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);
const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title');

export const calendarDateSchema = z.string().refine(isCalendarDate, DATE_ERROR_MESSAGES.malformed);

// Any three-letter code passes, so that records outlive the withdrawal of a currency.
const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency');

export const amountCentsSchema = z
  .int(AMOUNT_ERROR_MESSAGES.tooPrecise)
  .min(0, AMOUNT_ERROR_MESSAGES.negative)
  .max(MAX_AMOUNT_CENTS, AMOUNT_ERROR_MESSAGES.tooLarge);

export const collectionFieldsSchema = z.object({
  name: createTextSchema(MAX_COLLECTION_NAME_LENGTH).min(1, 'Enter a name'),
  policyNumber: optionalLineSchema,
});

export const customFieldSchema = z.object({
  label: createTextSchema(MAX_LINE_LENGTH).min(1, 'Enter a label'),
  value: createTextSchema(MAX_NOTES_LENGTH),
  showInReports: z.boolean(),
});

// The item, event and value schemas are compiled, because a spreadsheet import runs them per row.
export const itemFieldsSchema = z.compile(
  z.object({
    title: titleSchema,
    category: z.enum(CATEGORIES),
    maker: optionalLineSchema,
    model: optionalLineSchema,
    serialNumber: createOptionalTextSchema(MAX_SERIAL_NUMBER_LENGTH),
    description: optionalNotesSchema,
    conditionGrade: z.enum(CONDITION_GRADES).nullable().default(null),
    conditionNotes: optionalNotesSchema,
    acquiredOn: calendarDateSchema.nullable().default(null),
    acquiredFrom: optionalLineSchema,
    acquisitionPriceCents: amountCentsSchema.nullable().default(null),
    acquisitionCurrency: currencySchema.nullable().default(null),
    customFields: z
      .array(customFieldSchema)
      .max(MAX_CUSTOM_FIELD_COUNT, `Use at most ${MAX_CUSTOM_FIELD_COUNT} custom fields`)
      .default(() => []),
  }),
);

export const eventFieldsSchema = z.compile(
  z.object({
    type: z.enum(EVENT_TYPES),
    date: calendarDateSchema,
    title: optionalLineSchema,
    counterparty: optionalLineSchema,
    location: optionalLineSchema,
    notes: optionalNotesSchema,
    amountCents: amountCentsSchema.nullable().default(null),
    currency: currencySchema.nullable().default(null),
    reference: optionalLineSchema,
  }),
);

export const valueFieldsSchema = z.compile(
  z.object({
    amountCents: amountCentsSchema,
    currency: currencySchema,
    date: calendarDateSchema,
    source: z.enum(VALUE_SOURCES),
    note: optionalNotesSchema,
  }),
);

const REPEAT_MONTHS_MESSAGE = `Enter a number of months from 1 to ${MAX_REPEAT_MONTHS}`;

export const repeatMonthsSchema = z
  .int(REPEAT_MONTHS_MESSAGE)
  .min(1, REPEAT_MONTHS_MESSAGE)
  .max(MAX_REPEAT_MONTHS, REPEAT_MONTHS_MESSAGE);

export const reminderFieldsSchema = z.object({
  type: z.enum(REMINDER_TYPES),
  title: createTextSchema(MAX_LINE_LENGTH).min(1, 'Enter a title'),
  repeat: z.enum(REMINDER_REPEATS),
  repeatMonths: repeatMonthsSchema.nullable().default(null),
  collectionId: z.string().nullable().default(null),
  itemId: z.string().nullable().default(null),
});

export type ItemFields = z.input<typeof itemFieldsSchema>;
export type EventFields = z.input<typeof eventFieldsSchema>;
export type ValueFields = z.input<typeof valueFieldsSchema>;
