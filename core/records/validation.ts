// The checks that operations share, and the error that they throw.

import type { z } from 'zod';

import { type CalendarDate, getLocalDate } from '../../utils/calendarDates';
import { UserFacingError } from '../errors';
import type { TableReader } from '../storage/Table';
import type { BaseRecord } from './types';

export const FUTURE_DATE_MESSAGE = 'The date can’t be in the future';

export class ValidationError extends UserFacingError {
  readonly fieldName: string;

  constructor(fieldName: string, userMessage: string) {
    super(`Field ${fieldName} is invalid: ${userMessage}`, userMessage);
    this.fieldName = fieldName;
  }
}

/** Returns the parsed `fields`, or throws a `ValidationError` for the first invalid one. */
export function parseFields<Output>(schema: z.ZodType<Output>, fields: unknown): Output {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ValidationError(issue?.path.join('.') ?? '', issue?.message ?? 'Invalid value');
}

/** An unchanged date is never judged, since travel can put today's date in the future. */
export function isFutureDateChange(
  date: CalendarDate | null,
  storedDate: CalendarDate | null | undefined,
  today: CalendarDate,
): boolean {
  return date !== null && date !== storedDate && date > today;
}

export function assertNotFuture(
  fieldName: string,
  date: CalendarDate | null,
  storedDate: CalendarDate | null | undefined,
  now: Date,
): void {
  if (isFutureDateChange(date, storedDate, getLocalDate(now))) {
    throw new ValidationError(fieldName, FUTURE_DATE_MESSAGE);
  }
}

export function getRequiredRecord<Row extends BaseRecord>(
  table: TableReader<Row>,
  id: string,
): Row {
  const record = table.getById(id);
  if (record) return record;
  throw new UserFacingError(`No record has id ${id}`, 'This record no longer exists.');
}
