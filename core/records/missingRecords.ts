// Finds what the records of owned items lack.

import { type CalendarDate, isWhollyBefore } from '../../utils/calendarDates';
import type { Records } from '../storage/records';
import { getItemValue } from './totals';
import type { Item } from './types';

export const MISSING_RECORD_KINDS = [
  'photo',
  'serialNumber',
  'receipt',
  'value',
  'recentValue',
] as const;
export type MissingRecordKind = (typeof MISSING_RECORD_KINDS)[number];

export const MAX_VALUE_AGE_YEARS = 3;

export interface IncompleteItem {
  item: Item;
  missingKinds: MissingRecordKind[];
}

/** Returns the owned items among `items` that lack at least one record, in the given order. */
export function findIncompleteItems(
  records: Records,
  items: readonly Item[],
  today: CalendarDate,
): IncompleteItem[] {
  // Dates compare as text, so 29 February of a common year is a valid bound.
  const cutoffDate = `${Number(today.slice(0, 4)) - MAX_VALUE_AGE_YEARS}${today.slice(4)}`;
  return items
    .filter(({ status }) => status === 'owned')
    .map((item) => ({ item, missingKinds: getMissingKinds(records, item, cutoffDate) }))
    .filter(({ missingKinds }) => missingKinds.length > 0);
}

function getMissingKinds(
  records: Records,
  item: Item,
  cutoffDate: CalendarDate,
): MissingRecordKind[] {
  const photos = records.photos.getByParent(item.id);
  const value = getItemValue(records, item.id);
  const isMissingByKind: Record<MissingRecordKind, boolean> = {
    photo: !photos.some(({ kind }) => kind === 'item'),
    serialNumber: item.serialNumber === null,
    receipt: !photos.some(({ kind }) => kind === 'receipt'),
    value: value === undefined,
    recentValue: value !== undefined && isWhollyBefore(value.date, cutoffDate),
  };
  return MISSING_RECORD_KINDS.filter((kind) => isMissingByKind[kind]);
}
