// The Reminder Editor's form values, and their conversion to and from a reminder.

import { z } from 'zod';

import { REMINDER_TYPE_LABELS } from '../../constants/labels';
import type { RootParamList } from '../../constants/routes';
import { createDateSchema } from '../../core/records/inputSchemas';
import {
  optionalLineSchema,
  reminderFieldsSchema,
  repeatMonthsSchema,
} from '../../core/records/schemas';
import type { Reminder } from '../../core/records/types';
import { getOccurrenceDate } from '../../core/reminders/dueDates';
import { dueDateSchema, type ReminderInput } from '../../core/reminders/reminders';
import type { Records } from '../../core/storage/records';
import type { Formatter } from '../../utils/formatter';
import { normalizeDigits } from '../../utils/text';

export interface ReminderFormValues extends Pick<Reminder, 'type' | 'repeat'> {
  title?: string | null;
  dueDate: string;
  repeatMonths: string;
  /** The id of an item or a collection. */
  linkedId: string | null;
}

export type ReminderFormOutput = Omit<ReminderInput, 'id'>;

const DEFAULT_REPEAT_MONTHS = 6;

export function createReminderFormSchema(
  records: Records,
  { dayMonthOrder }: Formatter,
): z.ZodType<ReminderFormOutput, ReminderFormValues> {
  return z
    .object({
      type: reminderFieldsSchema.shape.type,
      title: optionalLineSchema,
      dueDate: createDateSchema({ dayMonthOrder }).pipe(dueDateSchema),
      repeat: reminderFieldsSchema.shape.repeat,
      repeatMonths: z.string(),
      linkedId: z.string().nullable(),
    })
    .transform(({ type, title, dueDate, repeat, repeatMonths, linkedId }, context) => {
      const monthCount = repeat === 'every_n_months' ? Number(normalizeDigits(repeatMonths)) : null;
      for (const { message } of repeatMonthsSchema.nullable().safeParse(monthCount).error?.issues ??
        []) {
        context.addIssue({ code: 'custom', path: ['repeatMonths'], message });
      }
      const fields = {
        type,
        title: title ?? REMINDER_TYPE_LABELS[type],
        repeat,
        repeatMonths: monthCount,
        itemId: records.items.getById(linkedId)?.id ?? null,
        collectionId: records.collections.getById(linkedId)?.id ?? null,
      };
      return { dueDate, fields };
    });
}

export function getInitialFormValues(
  reminder: Reminder | undefined,
  link: RootParamList['ReminderEditor'],
  { formatDate }: Formatter,
): ReminderFormValues {
  const owner = reminder ?? link;
  return {
    type: reminder?.type ?? (link?.itemId ? 'appraisal_refresh' : 'insurance_renewal'),
    title: reminder?.title ?? '',
    dueDate: reminder ? formatDate(getOccurrenceDate(reminder)) : '',
    repeat: reminder?.repeat ?? 'yearly',
    repeatMonths: String(reminder?.repeatMonths ?? DEFAULT_REPEAT_MONTHS),
    linkedId: owner?.itemId ?? owner?.collectionId ?? null,
  };
}
