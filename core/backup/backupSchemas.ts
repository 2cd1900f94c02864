// Validates the records of a backup file with the forms' field rules, and converts them to rows.

import { z } from 'zod';

import { PHOTO_KINDS, REMINDER_STATUSES } from '../../constants/enums';
import { AMOUNT_ERROR_MESSAGES, convertToMajorUnits } from '../../utils/amounts';
import { DATE_ERROR_MESSAGES } from '../../utils/dateParsing';
import {
  amountCentsSchema,
  calendarDateSchema,
  collectionFieldsSchema,
  eventFieldsSchema,
  itemFieldsSchema,
  reminderFieldsSchema,
  valueFieldsSchema,
} from '../records/schemas';
import { MAX_PART_COUNT, MAX_PHOTO_BYTE_COUNT } from './limits';

const TIMESTAMP_MESSAGE = 'Expected a time such as 2027-01-04T18:30:00Z';
const LOCAL_TIME_MESSAGE = 'Expected a local time such as 2027-02-01T09:00:00';

const TYPE_LABELS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

const idSchema = z.string().regex(/^[!-~]{1,100}$/, 'Expected an id such as a UUID');
const optionalIdSchema = idSchema.nullable().default(null);

/** Other tools write a space before the time, or an offset without its colon. */
const timeTextSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));

/** Stored timestamps are compared as text, so all take one form. */
const timestampSchema = timeTextSchema
  .pipe(z.iso.datetime({ offset: true, error: TIMESTAMP_MESSAGE }))
  .transform((text) => new Date(text).toISOString())
  // An offset can move the year 9999 into a five-digit year, which no later import would accept.
  .pipe(z.iso.datetime(TIMESTAMP_MESSAGE));

const amountSchema = z
  .number()
  .refine(
    (amount) => convertToMajorUnits(Math.round(amount * 100)) === amount,
    AMOUNT_ERROR_MESSAGES.tooPrecise,
  )
  .transform((amount) => Math.round(amount * 100))
  .pipe(amountCentsSchema);
const optionalAmountSchema = amountSchema.nullable().default(null);

// iOS skips invalid characters while it decodes, which would store a damaged photo.
const base64Schema = z
  .string()
  .max(Math.ceil(MAX_PHOTO_BYTE_COUNT / 3) * 4, {
    error: `The photo is larger than ${MAX_PHOTO_BYTE_COUNT / 1e6} MB`,
    abort: true,
  })
  .refine(isPaddedBase64, 'The photo’s data is not valid base64');

const baseShape = {
  id: idSchema,
  createdAt: timestampSchema.optional(),
  updatedAt: timestampSchema.optional(),
};

export const headerSchema = z.object({
  exportedAt: timestampSchema,
  exportId: optionalIdSchema,
  partNumber: z.int().min(1).max(MAX_PART_COUNT).default(1),
  partCount: z.int().min(1).max(MAX_PART_COUNT).default(1),
});

export type BackupHeader = z.output<typeof headerSchema>;

/** The schemas receive records without their null fields, since null and absent mean the same. */
export const RECORD_SCHEMAS = {
  collections: collectionFieldsSchema.extend({
    ...baseShape,
    coverPhotoId: optionalIdSchema,
    sortOrder: z.int(),
  }),
  items: itemFieldsSchema
    .omit({ acquisitionPriceCents: true })
    .extend({
      ...baseShape,
      collectionId: idSchema,
      acquisitionPrice: optionalAmountSchema,
      status: z.enum(['owned', 'sold']),
      acquiredEventId: optionalIdSchema,
    })
    .transform(({ acquisitionPrice, ...item }) => ({
      ...item,
      acquisitionPriceCents: acquisitionPrice,
    })),
  events: eventFieldsSchema
    .omit({ amountCents: true })
    .extend({ ...baseShape, itemId: idSchema, amount: optionalAmountSchema })
    .transform(({ amount, ...event }) => ({ ...event, amountCents: amount })),
  values: valueFieldsSchema
    .omit({ amountCents: true })
    .extend({ ...baseShape, itemId: idSchema, amount: amountSchema, eventId: optionalIdSchema })
    .transform(({ amount, ...entry }) => ({ ...entry, amountCents: amount })),
  reminders: reminderFieldsSchema
    .extend({
      ...baseShape,
      dueAt: timeTextSchema
        .pipe(z.iso.datetime({ local: true, error: LOCAL_TIME_MESSAGE }))
        .refine((text) => !text.endsWith('Z'), LOCAL_TIME_MESSAGE),
      status: z.enum(REMINDER_STATUSES),
      recurrenceStartDate: calendarDateSchema.optional(),
      snoozedUntil: calendarDateSchema.optional(),
    })
    .refine(({ repeat, repeatMonths }) => repeat !== 'every_n_months' || repeatMonths !== null, {
      path: ['repeatMonths'],
      error: 'It is missing',
    })
    .transform((reminder) => {
      const dueDate = reminder.dueAt.slice(0, 'YYYY-MM-DD'.length);
      return {
        ...reminder,
        recurrenceStartDate: reminder.recurrenceStartDate ?? dueDate,
        snoozedUntil: reminder.snoozedUntil ?? (reminder.status === 'snoozed' ? dueDate : null),
      };
    }),
  photos: z.object({
    ...baseShape,
    itemId: idSchema,
    eventId: optionalIdSchema,
    kind: z.enum(PHOTO_KINDS),
    width: z.int().min(1),
    height: z.int().min(1),
    order: z.int(),
    isCover: z.boolean(),
    takenAt: timestampSchema.nullable().default(null),
    base64: base64Schema.optional(),
    /** True if the exporting phone no longer had the photo's file. */
    isFileMissing: z.boolean().default(false),
  }),
};

type ParsedObject<Output> = { data: Output } | { fieldName: string; reason: string };

/** Parses `value`, treating its null fields as absent. `reason` is worded for the user. */
export function parseBackupObject<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): ParsedObject<Output> {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  const input = isObject
    ? Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null))
    : value;
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  return { fieldName: issue.path.join('.'), reason: describeIssue(issue) };
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.input === undefined) return 'It is missing';
  if (issue.code === 'invalid_value') return `Expected one of ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_type') return `Expected ${TYPE_LABELS[issue.expected] ?? 'a record'}`;
  // The forms' message offers spellings that only a date input accepts.
  if (issue.message === DATE_ERROR_MESSAGES.malformed) {
    return 'Expected a date such as 2019-03-04, 2019-03 or 2019';
  }
  return issue.message;
}

/** `atob` runs natively, whereas Hermes interprets a regular expression. */
function isPaddedBase64(text: string): boolean {
  const paddingLength = Number(text.endsWith('=')) + Number(text.endsWith('=='));
  try {
    // `atob` tolerates white space and absent padding, both of which change the length.
    return text !== '' && atob(text).length === (text.length / 4) * 3 - paddingLength;
  } catch {
    return false;
  }
}
