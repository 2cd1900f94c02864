// The text alternative of the value chart.

import type { ValueEntry } from '../../../core/records/types';
import type { Formatter } from '../../../utils/formatter';

/** `entries` has at least one element and is ordered oldest first. */
export function describeChart(entries: readonly ValueEntry[], formatter: Formatter): string {
  const [firstEntry] = entries;
  const latestEntry = entries.at(-1);
  if (!firstEntry || !latestEntry) throw new Error('entries must not be empty');

  const title = `Chart of ${formatter.formatCount(entries.length, 'declared value')}.`;
  const describeEntry = (entry: ValueEntry): string =>
    `${formatter.formatMoney(entry)}, ${formatter.formatDate(entry.date)}.`;
  if (entries.length === 1) return `${title} ${describeEntry(firstEntry)}`;

  const sentences = [
    title,
    `First: ${describeEntry(firstEntry)}`,
    `Latest: ${describeEntry(latestEntry)}`,
  ];
  if (entries.length > 2) {
    const lowestEntry = entries.reduce((a, b) => (b.amountCents < a.amountCents ? b : a));
    const highestEntry = entries.reduce((a, b) => (b.amountCents > a.amountCents ? b : a));
    sentences.push(`Lowest: ${describeEntry(lowestEntry)}`);
    sentences.push(`Highest: ${describeEntry(highestEntry)}`);
  }
  return sentences.join(' ');
}
