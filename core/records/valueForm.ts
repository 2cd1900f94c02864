// The Value Editor's form: its initial values and its validation.

import { z } from 'zod';

import type { CalendarDate } from '../../utils/calendarDates';
import type { Formatter, Money } from '../../utils/formatter';
import type { Records } from '../storage/records';
import {
  createDateSchema,
  createMoneyInput,
  createMoneySchema,
  type MoneyInput,
} from './inputSchemas';
import { type ValueFields, valueFieldsSchema } from './schemas';
import { getPreferredCurrency } from './totals';
import type { ValueEntry } from './types';

type FormFields = Pick<ValueFields, 'date' | 'source' | 'note'>;

export type ValueFormValues = FormFields & { money: MoneyInput };
export type ValueFormOutput = FormFields & { money: Money };

export function getInitialValueInputs(
  records: Records,
  { decimalSeparator, formatDate }: Formatter,
  defaults: { itemId: string; date: CalendarDate },
  entry: ValueEntry | undefined,
): ValueFormValues {
  const currency = entry?.currency ?? getPreferredCurrency(records, defaults.itemId);
  return {
    money: createMoneyInput(entry?.amountCents ?? null, currency, decimalSeparator),
    date: formatDate(entry?.date ?? defaults.date),
    source: entry?.source ?? 'owner_estimate',
    note: entry?.note ?? '',
  };
}

export function createValueFormSchema(
  { decimalSeparator, dayMonthOrder }: Formatter,
  today: CalendarDate,
  storedEntry: ValueEntry | undefined,
): z.ZodType<ValueFormOutput, ValueFormValues> {
  return z.object({
    money: createMoneySchema(decimalSeparator),
    date: createDateSchema({ dayMonthOrder, today, storedDate: storedEntry?.date }),
    source: valueFieldsSchema.shape.source,
    note: valueFieldsSchema.shape.note,
  });
}
