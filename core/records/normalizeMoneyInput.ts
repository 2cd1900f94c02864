// Rewrites a typed amount in the form in which it was read.

import { type DecimalSeparator, parseAmount } from '../../utils/amounts';
import { createMoneyInput, type MoneyInput } from './inputSchemas';

/** Adopts a currency that the text names. Invalid text stays as it was typed. */
export function normalizeMoneyInput(
  input: MoneyInput,
  decimalSeparator: DecimalSeparator,
): MoneyInput {
  const parsed = parseAmount(input.amountText, decimalSeparator);
  if (!parsed.isValid) return input;
  return createMoneyInput(parsed.amountCents, parsed.currency ?? input.currency, decimalSeparator);
}
