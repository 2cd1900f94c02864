// Sums declared values by currency. Currencies are never added together or converted.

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

// An item's array of entries is replaced whenever one changes, so it is a sound cache key.
const currentValueByEntries = new WeakMap<readonly ValueEntry[], ValueEntry | undefined>();

/** Returns the item's current declared value. */
export function getItemValue(records: Records, itemId: string): ValueEntry | undefined {
  const entries = records.values.getByParent(itemId);
  const cachedValue = currentValueByEntries.get(entries);
  if (cachedValue) return cachedValue;
  const currentValue = getCurrentValue(entries);
  currentValueByEntries.set(entries, currentValue);
  return currentValue;
}

/** Totals the current declared values of the owned items among `items`. */
export function getTotals(records: Records, items: readonly Item[]): Totals {
  const currentValues: ValueEntry[] = [];
  let ownedCount = 0;
  let soldCount = 0;
  for (const item of items) {
    if (item.status === 'sold') soldCount += 1;
    if (item.status !== 'owned') continue;
    ownedCount += 1;
    const currentValue = getItemValue(records, item.id);
    if (currentValue) currentValues.push(currentValue);
  }
  return {
    amounts: sumByCurrency(currentValues, records.settings.defaultCurrency),
    ownedCount,
    soldCount,
    lostCount: items.length - ownedCount - soldCount,
    noValueCount: ownedCount - currentValues.length,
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
