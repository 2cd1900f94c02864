// The decisions that an import needs in addition to the mapping.

import type { Category } from '../../constants/enums';
import type { DecimalSeparator } from '../../utils/amounts';
import type { DayMonthOrder } from '../../utils/calendarDates';
import type { AmountField, DateField } from './fields';

export interface Answers {
  dayMonthOrders: Partial<Record<DateField, DayMonthOrder>>;
  decimalSeparators: Partial<Record<AmountField, DecimalSeparator>>;
  /** The currency for each ambiguous mark, such as "$". The empty mark is a bare number. */
  currencyByMark: ReadonlyMap<string, string>;
  /** The category of rows that name none. */
  defaultCategory: Category;
  declaresPrices: boolean;
  isPerPiece: boolean;
  /** Whether a row with only one of a sale's date, price and buyer is sold. */
  isPartialSaleSold: boolean;
}
