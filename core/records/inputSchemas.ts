// Converts the text of amount and date inputs into record values.

import { z } from 'zod';

import {
  AMOUNT_ERROR_MESSAGES,
  type DecimalSeparator,
  formatAmountInput,
  parseAmount,
} from '../../utils/amounts';
import type { CalendarDate, DayMonthOrder } from '../../utils/calendarDates';
import { DATE_ERROR_MESSAGES, parseDate } from '../../utils/dateParsing';
import type { Money } from '../../utils/formatter';
import { FUTURE_DATE_MESSAGE, isFutureDateChange } from './validation';

/** The value of an amount input and its currency picker. */
export interface MoneyInput {
  amountText: string;
  currency: string;
}

interface DateInputRules {
  dayMonthOrder: DayMonthOrder;
  /** Dates after this one are refused. Omit it to allow future dates. */
  today?: CalendarDate;
  /** The stored date, which stays valid even if a time zone change put it in the future. */
  storedDate?: CalendarDate | null;
}

export function createMoneyInput(
  amountCents: number | null,
  currency: string,
  decimalSeparator: DecimalSeparator,
): MoneyInput {
  const amountText = amountCents === null ? '' : formatAmountInput(amountCents, decimalSeparator);
  return { amountText, currency };
}

/** A blank amount becomes null. Zero is a value. */
export function createOptionalMoneySchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<Money | null, MoneyInput> {
  return z
    .object({ amountText: z.string(), currency: z.string() })
    .transform(({ amountText, currency }, context) => {
      if (amountText.trim() === '') return null;
      const parsed = parseAmount(amountText, decimalSeparator);
      if (!parsed.isValid) return rejectInput(context, AMOUNT_ERROR_MESSAGES[parsed.errorCode]);
      if (parsed.currency !== null && parsed.currency !== currency) {
        return rejectInput(
          context,
          `This amount is in ${parsed.currency}, but the currency is ${currency}`,
        );
      }
      return { amountCents: parsed.amountCents, currency };
    });
}

export function createMoneySchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<Money, MoneyInput> {
  return createOptionalMoneySchema(decimalSeparator).transform(
    (money, context) => money ?? rejectInput(context, 'Enter an amount'),
  );
}

/** Blank text becomes null. */
export function createOptionalDateSchema({
  dayMonthOrder,
  today,
  storedDate = null,
}: DateInputRules): z.ZodType<CalendarDate | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parsed = parseDate(text, dayMonthOrder);
    if (!parsed.isValid) return rejectInput(context, DATE_ERROR_MESSAGES[parsed.errorCode]);
    if (today !== undefined && isFutureDateChange(parsed.date, storedDate, today)) {
      return rejectInput(context, FUTURE_DATE_MESSAGE);
    }
    return parsed.date;
  });
}

export function createDateSchema(rules: DateInputRules): z.ZodType<CalendarDate, string> {
  return createOptionalDateSchema(rules).transform(
    (date, context) => date ?? rejectInput(context, 'Enter a date'),
  );
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}
