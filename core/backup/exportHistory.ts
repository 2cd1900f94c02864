// Remembers the last confirmed export, and decides when to suggest another.

import dayjs from 'dayjs';
import { z } from 'zod';

import type { Preference, Preferences } from '../storage/Preferences';
import { type Records, TABLE_NAMES } from '../storage/records';

const LARGE_IMPORT_ITEM_COUNT = 25;
export const EXPORT_INTERVAL_DAYS = 30;

const exportHistorySchema = z.object({
  /** The creation time of the last export that the user confirmed as saved. */
  exportedAt: z.string().optional(),
  dismissedAt: z.string().optional(),
  lastImport: z.object({ importedAt: z.string(), itemCount: z.number() }).optional(),
});

export type ExportHistory = z.infer<typeof exportHistorySchema>;

export const EXPORT_HISTORY: Preference<ExportHistory> = {
  key: 'exportHistory',
  schema: exportHistorySchema,
  defaultValue: {},
};

export type ExportNoticeReason = 'largeImport' | 'overdueChanges';

/** A JSON import keeps the records' own timestamps, so the records do not reveal it. */
export function recordImport(preferences: Preferences, now: Date, itemCount: number): void {
  preferences.setValue(EXPORT_HISTORY, {
    ...preferences.getValue(EXPORT_HISTORY),
    lastImport: { importedAt: now.toISOString(), itemCount },
  });
}

export function getExportNoticeReason(
  records: Records,
  history: ExportHistory,
  now: Date,
): ExportNoticeReason | null {
  if (records.items.rowCount === 0) return null;
  if (countAddedItems(records, history) >= LARGE_IMPORT_ITEM_COUNT) return 'largeImport';
  return hasOverdueChanges(records, history, now) ? 'overdueChanges' : null;
}

/** Counts the items added or imported since the last export or dismissal. */
function countAddedItems(records: Records, history: ExportHistory): number {
  const { exportedAt = '', dismissedAt = '', lastImport } = history;
  const startTime = exportedAt > dismissedAt ? exportedAt : dismissedAt;
  const createdCount = records.items.getAll().filter((item) => item.createdAt > startTime).length;
  const importedCount = lastImport && lastImport.importedAt > startTime ? lastImport.itemCount : 0;
  return Math.max(createdCount, importedCount);
}

function hasOverdueChanges(records: Records, history: ExportHistory, now: Date): boolean {
  const { exportedAt = '', dismissedAt = '', lastImport } = history;
  const cutoffTime = dayjs(now).subtract(EXPORT_INTERVAL_DAYS, 'day').toISOString();
  const recentTimes = [exportedAt, dismissedAt, lastImport?.importedAt ?? ''];
  if (recentTimes.some((time) => time > cutoffTime)) return false;

  const isOverdue = (time: string): boolean => time > exportedAt && time <= cutoffTime;
  return TABLE_NAMES.some((tableName) =>
    records[tableName].getAll().some((row) => isOverdue(row.createdAt) || isOverdue(row.updatedAt)),
  );
}
