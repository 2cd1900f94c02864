// Operations on reminders.

import type { z } from 'zod';

import { type CalendarDate, getLocalDate, hasDayPrecision } from '../../utils/calendarDates';
import { getTimestamps, type OperationContext, updateRecord } from '../records/operation';
import { calendarDateSchema, reminderFieldsSchema, repeatMonthsSchema } from '../records/schemas';
import type { Reminder } from '../records/types';
import { getRequiredRecord, parseFields } from '../records/validation';
import type { ChangeSet } from '../storage/changeSet';
import {
  addDays,
  createDueAt,
  getDueDate,
  getNextOccurrenceDate,
  getRepeatInterval,
  SNOOZE_DAY_COUNT,
} from './dueDates';

/** Keeps repeats and snoozes within the four-digit years that an export can hold. */
const MAX_DUE_YEAR = 2999;

export const dueDateSchema = calendarDateSchema
  .refine(hasDayPrecision, 'Enter the day as well as the month and year')
  .refine((date) => parseInt(date, 10) <= MAX_DUE_YEAR, `Enter a year up to ${MAX_DUE_YEAR}`);

export interface ReminderInput {
  /** The id of the stored reminder to edit, or a fresh id. */
  id: string;
  dueDate: CalendarDate;
  fields: z.input<typeof reminderFieldsSchema>;
}

/** A changed due date restarts the recurrence, ends a snooze and reopens a completed reminder. */
export function saveReminder({ records, now }: OperationContext, input: ReminderInput): ChangeSet {
  const storedReminder = records.reminders.getById(input.id);
  const fields = parseFields(reminderFieldsSchema, input.fields);
  const dueDate = parseFields(dueDateSchema, input.dueDate);
  if (fields.itemId) getRequiredRecord(records.items, fields.itemId);
  if (fields.collectionId) getRequiredRecord(records.collections, fields.collectionId);

  const hasInterval = fields.repeat === 'every_n_months';
  const unmovedReminder = storedReminder?.dueAt.startsWith(dueDate) ? storedReminder : undefined;
  const reminder: Reminder = {
    id: input.id,
    ...fields,
    repeatMonths: hasInterval ? parseFields(repeatMonthsSchema, fields.repeatMonths) : null,
    dueAt: createDueAt(dueDate),
    status: unmovedReminder?.status ?? 'pending',
    snoozedUntil: unmovedReminder?.snoozedUntil ?? null,
    recurrenceStartDate: unmovedReminder?.recurrenceStartDate ?? dueDate,
    ...getTimestamps(now, storedReminder),
  };
  // Under another interval, the old start date would give occurrences out of step with `dueDate`.
  if (unmovedReminder && getRepeatInterval(unmovedReminder) !== getRepeatInterval(reminder)) {
    reminder.recurrenceStartDate = dueDate;
  }
  return { upserts: { reminders: [reminder] } };
}

/** A repeating reminder moves to its next occurrence and leaves a completed copy behind. */
export function completeReminder(context: OperationContext, reminderId: string): ChangeSet {
  const { records, now, createId } = context;
  const reminder = getRequiredRecord(records.reminders, reminderId);
  const completedReminder = updateRecord(reminder, { status: 'done', snoozedUntil: null }, now);
  const intervalMonths = getRepeatInterval(reminder);
  if (intervalMonths === null) return { upserts: { reminders: [completedReminder] } };

  const nextDate = getNextOccurrenceDate(reminder, intervalMonths, getLocalDate(now));
  const dueAt = createDueAt(parseFields(dueDateSchema, nextDate));
  const reminders: Reminder[] = [
    { ...completedReminder, status: 'pending', dueAt },
    { ...completedReminder, id: createId(), repeat: 'none', repeatMonths: null },
  ];
  return { upserts: { reminders } };
}

export function reopenReminder({ records, now }: OperationContext, reminderId: string): ChangeSet {
  const reminder = getRequiredRecord(records.reminders, reminderId);
  return { upserts: { reminders: [updateRecord(reminder, { status: 'pending' }, now)] } };
}

/** Counts from today if the reminder is overdue, else from its due date. The recurrence stays. */
export function snoozeReminder({ records, now }: OperationContext, reminderId: string): ChangeSet {
  const reminder = getRequiredRecord(records.reminders, reminderId);
  const today = getLocalDate(now);
  const dueDate = getDueDate(reminder);
  const startDate = dueDate > today ? dueDate : today;
  const snoozedUntil = parseFields(dueDateSchema, addDays(startDate, SNOOZE_DAY_COUNT));
  const snoozedReminder = updateRecord(reminder, { status: 'snoozed', snoozedUntil }, now);
  return { upserts: { reminders: [snoozedReminder] } };
}

export function deleteReminder(reminderId: string): ChangeSet {
  return { deletes: { reminders: [reminderId] } };
}
