// Sums declared values by currency. Currencies are never added together or converted.

import type { ItemStatus } from '../../constants/enums';
import type { Money } from '../../utils/formatter';
import { compareOrdinally } from '../../utils/text';
import type { Records } from '../storage/records';
import type { Item, ValueEntry } from './types';
import { getCurrentValue } from './values';

export interface Totals {
  /** One sum per currency: the default currency first, then by code. */
  amounts: Money[];
  ownedCount: number;
  soldCount: number;
  lostCount: number;
  /** The owned items that have no declared value. */
  noValueCount: number;
}

/** Running counts and sums, from which an item can be subtracted again. */
export interface Tally {
  countByStatus: Record<ItemStatus, number>;
  /** `itemCount` distinguishes a sum of zero from a currency that no item uses any more. */
  sumByCurrency: Map<string, Money & { itemCount: number }>;
}

/** Returns the item's current declared value. */
export function getItemValue(records: Records, itemId: string): ValueEntry | undefined {
  return getCurrentValue(records.values.getByParent(itemId));
}

/** Totals the current declared values of the owned items among `items`. */
export function getTotals(records: Records, items: readonly Item[]): Totals {
  const tally = createTally();
  for (const item of items) addToTally(tally, item.status, getItemValue(records, item.id), 1);
  return convertToTotals([tally], records.settings.defaultCurrency);
}

export function createTally(): Tally {
  return { countByStatus: { owned: 0, sold: 0, lost: 0 }, sumByCurrency: new Map() };
}

/** Counts one item, or subtracts it if `sign` is -1. Only an owned item's value is summed. */
export function addToTally(
  tally: Tally,
  status: ItemStatus,
  value: Money | undefined,
  sign: 1 | -1,
): void {
  tally.countByStatus[status] += sign;
  if (status !== 'owned' || !value) return;
  let sum = tally.sumByCurrency.get(value.currency);
  if (!sum) {
    sum = { currency: value.currency, amountCents: 0, itemCount: 0 };
    tally.sumByCurrency.set(value.currency, sum);
  }
  sum.amountCents += sign * value.amountCents;
  sum.itemCount += sign;
  if (sum.itemCount === 0) tally.sumByCurrency.delete(value.currency);
}

export function convertToTotals(tallies: readonly Tally[], defaultCurrency: string): Totals {
  const countItems = (status: ItemStatus): number =>
    tallies.reduce((count, tally) => count + tally.countByStatus[status], 0);
  const sums = tallies.flatMap((tally) => [...tally.sumByCurrency.values()]);
  const valuedCount = sums.reduce((count, sum) => count + sum.itemCount, 0);
  return {
    amounts: sumByCurrency(sums, defaultCurrency),
    ownedCount: countItems('owned'),
    soldCount: countItems('sold'),
    lostCount: countItems('lost'),
    noValueCount: countItems('owned') - valuedCount,
  };
}

export function sumByCurrency(amounts: readonly Money[], defaultCurrency: string): Money[] {
  const centsByCurrency = new Map<string, number>();
  for (const { amountCents, currency } of amounts) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + amountCents);
  }
  return Array.from(centsByCurrency, ([currency, amountCents]) => ({ amountCents, currency })).sort(
    (a, b) => compareCurrencies(a.currency, b.currency, defaultCurrency),
  );
}

/** Orders currency codes with `defaultCurrency` first, then alphabetically. */
export function compareCurrencies(
  currency: string,
  otherCurrency: string,
  defaultCurrency: string,
): number {
  return (
    Number(otherCurrency === defaultCurrency) - Number(currency === defaultCurrency) ||
    compareOrdinally(currency, otherCurrency)
  );
}

/** Returns the currency to offer for a new amount: the item's current one, else the default. */
export function getPreferredCurrency(records: Records, itemId: string): string {
  return (
    getItemValue(records, itemId)?.currency ??
    records.items.getById(itemId)?.acquisitionCurrency ??
    records.settings.defaultCurrency
  );
}
