// Reads a row's dates and amounts with the user's answers.

import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import type { AmountErrorCode } from '../../utils/amounts';
import type { CalendarDate } from '../../utils/calendarDates';
import type { DateErrorCode } from '../../utils/dateParsing';
import type { Money } from '../../utils/formatter';
import type { Answers } from './answers';
import { getCurrencyMark, isAmountLike, parseAmountCell, parseCurrency } from './cellAmounts';
import { hasShortYear, isApproximateDate, isDateLike, parseDateCell } from './cellDates';
import { type AmountField, CURRENCY_FIELD_BY_AMOUNT_FIELD, type DateField } from './fields';
import type { RowReader } from './RowReader';

const DATE_ERROR_CAUSES: Record<DateErrorCode, string> = {
  malformed: 'isn’t a date such as 2019-03-04',
  nonexistent: 'isn’t on the calendar',
  shortYear: 'needs a four-digit year',
  ambiguous: 'could have the day or the month first',
};

const AMOUNT_ERROR_CAUSES: Record<AmountErrorCode, string> = {
  malformed: 'isn’t an amount such as 1400',
  negative: 'is negative',
  tooPrecise: 'has more than two decimals',
  tooLarge: 'is more than 999,999,999.99',
  ambiguous: 'could mean thousands or decimals',
};

export function readDate(
  reader: RowReader,
  field: DateField,
  answers: Answers,
): CalendarDate | null {
  const text = reader.getText(field);
  if (!isDateLike(text)) return keepAsText(reader, text);

  const { today } = reader.layout;
  const parsed = parseDateCell(text, answers.dayMonthOrders[field] ?? null, today);
  if (!parsed.isValid) throw reader.createCellError(field, DATE_ERROR_CAUSES[parsed.errorCode]);
  if (parsed.date > today) throw reader.createCellError(field, 'is in the future');
  if (hasShortYear(text)) reader.notices.add('shortYear');
  if (!isApproximateDate(text)) reader.consumeText(field);
  return parsed.date;
}

/** Returns the amount for the whole row, in the currency of its cell, row, header or answer. */
export function readMoney(reader: RowReader, field: AmountField, answers: Answers): Money | null {
  const text = reader.getText(field);
  if (!isAmountLike(text)) return keepAsText(reader, text);

  const parsed = parseAmountCell(text, answers.decimalSeparators[field] ?? null);
  if (!parsed.isValid) throw reader.createCellError(field, AMOUNT_ERROR_CAUSES[parsed.errorCode]);
  const rowCurrency = parseCurrency(getCurrencyText(reader, field));
  if (parsed.currency && rowCurrency && parsed.currency !== rowCurrency) {
    throw reader.createCellError(field, `isn’t in this row’s currency, ${rowCurrency}`);
  }
  const currency =
    parsed.currency ??
    getStatedCurrency(reader, field) ??
    answers.currencyByMark.get(getAmbiguousMark(reader, field));
  if (!currency) throw reader.createCellError(field, 'has no currency');

  const amountCents = parsed.amountCents * (answers.isPerPiece ? readQuantity(reader) : 1);
  if (amountCents > MAX_AMOUNT_CENTS) {
    throw reader.createCellError(field, `times the quantity ${AMOUNT_ERROR_CAUSES.tooLarge}`);
  }
  reader.consumeText(field);
  reader.consumeText(CURRENCY_FIELD_BY_AMOUNT_FIELD[field]);
  reader.consumeText('currency');
  return { amountCents, currency };
}

/** Returns the currency that the row's currency cell or, without one, the header names. */
export function getStatedCurrency(reader: RowReader, field: AmountField): string | null {
  const currencyText = getCurrencyText(reader, field);
  return currencyText ? parseCurrency(currencyText) : (reader.getColumn(field)?.currency ?? null);
}

/** Returns the key of `Answers.currencyByMark` for an amount that has no known currency. */
export function getAmbiguousMark(reader: RowReader, field: AmountField): string {
  return getCurrencyText(reader, field) || getCurrencyMark(reader.getText(field));
}

function getCurrencyText(reader: RowReader, field: AmountField): string {
  return reader.getText(CURRENCY_FIELD_BY_AMOUNT_FIELD[field]) || reader.getText('currency');
}

/** Items have no quantity, so the cell is never consumed and stays as a custom field. */
function readQuantity(reader: RowReader): number {
  const digits = /^x? ?(\d+)(?:[.,]00?)? ?(?:x|pcs?\.?)?$/i.exec(reader.getText('quantity') || '1');
  if (!digits) throw reader.createCellError('quantity', 'isn’t a whole number');
  return Number(digits[1]);
}

function keepAsText(reader: RowReader, text: string): null {
  if (text !== '') reader.notices.add('keptAsText');
  return null;
}
