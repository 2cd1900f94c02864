// A simple model of totals and status. It shares no logic with core/, so tests can compare the two.

import type { EventType, ItemStatus, ValueSource } from '../../constants/enums';
import type { Money } from '../../utils/formatter';

export interface ModelEvent {
  type: EventType;
  /** `YYYY-MM-DD`. */
  date: string;
}

export interface ModelValue extends Money {
  date: string;
  source: ValueSource;
  eventId: string | null;
}

/** The maps are keyed by record id, and their insertion order is the order of creation. */
export interface ModelItem {
  collectionId: string;
  acquiredOn: string | null;
  events: Map<string, ModelEvent>;
  values: Map<string, ModelValue>;
}

export function getModelStatus(item: ModelItem): ItemStatus {
  const events = [...item.events.values()];
  if (events.some(({ type }) => type === 'sold')) return 'sold';
  const lossHistory = events.filter(({ type }) => type === 'lost' || type === 'recovered');
  return getLatestRecord(lossHistory)?.type === 'lost' ? 'lost' : 'owned';
}

export function getModelTotals(items: readonly ModelItem[]) {
  const countItems = (status: ItemStatus) =>
    items.filter((item) => getModelStatus(item) === status).length;
  const centsByCurrency: Record<string, number> = {};
  let noValueCount = 0;

  for (const item of items) {
    if (getModelStatus(item) !== 'owned') continue;
    const value = getLatestRecord([...item.values.values()]);
    if (!value) noValueCount += 1;
    else
      centsByCurrency[value.currency] = (centsByCurrency[value.currency] ?? 0) + value.amountCents;
  }
  return {
    centsByCurrency,
    noValueCount,
    ownedCount: countItems('owned'),
    soldCount: countItems('sold'),
    lostCount: countItems('lost'),
  };
}

/** Returns the last created of the records that have the latest date. */
function getLatestRecord<Row extends { date: string }>(rows: readonly Row[]): Row | undefined {
  const latestDate = rows
    .map(({ date }) => date)
    .sort()
    .at(-1);
  return rows.findLast(({ date }) => date === latestDate);
}
