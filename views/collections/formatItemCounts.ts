// Words the item counts that accompany totals.

import type { Totals } from '../../core/records/totals';
import type { Formatter } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';

/** Returns text such as "5 items · 1 sold · 1 with no value". */
export function formatItemCounts(
  { formatCount, formatInteger }: Formatter,
  { ownedCount, soldCount, lostCount, noValueCount }: Totals,
): string {
  const itemCount = ownedCount + soldCount + lostCount;
  if (itemCount === 0) return 'No items yet';
  return joinDetails([
    formatCount(itemCount, 'item'),
    soldCount > 0 && `${formatInteger(soldCount)} sold`,
    lostCount > 0 && `${formatInteger(lostCount)} lost`,
    noValueCount > 0 && `${formatInteger(noValueCount)} with no value`,
  ]);
}
