import { buildItem } from '../../dev/data/builders';
import type { Item } from '../records/types';
import { createTables } from '../storage/records';
import { type ExportHistory, getExportNoticeReason } from './exportHistory';

const NOW = new Date('2027-01-11T12:00:00.000Z');

function getTime(dayCountAgo: number) {
  return new Date(NOW.getTime() - dayCountAgo * 86_400_000).toISOString();
}

function buildItems(itemCount: number, createdDaysAgo: number, updatedDaysAgo = createdDaysAgo) {
  const timestamps = { createdAt: getTime(createdDaysAgo), updatedAt: getTime(updatedDaysAgo) };
  return Array.from({ length: itemCount }, () => buildItem(timestamps));
}

const lastImport = { importedAt: getTime(1), itemCount: 25 };

test.each<[string, Item[], ExportHistory, string | null]>([
  ['a change 29 days old', buildItems(1, 29), {}, null],
  ['a change 31 days old', buildItems(1, 31), {}, 'overdueChanges'],
  ['an old unexported item edited today', buildItems(1, 31, 0), {}, 'overdueChanges'],
  ['no change since an old export', buildItems(1, 90), { exportedAt: getTime(60) }, null],
  ['a recent edit after an old export', buildItems(1, 90, 2), { exportedAt: getTime(60) }, null],
  ['a recent dismissal', buildItems(1, 90), { dismissedAt: getTime(29) }, null],
  ['an old dismissal', buildItems(1, 90), { dismissedAt: getTime(31) }, 'overdueChanges'],
  ['24 new items', buildItems(24, 1), {}, null],
  ['25 new items', buildItems(25, 1), {}, 'largeImport'],
  ['25 exported items', buildItems(25, 1), { exportedAt: getTime(0) }, null],
  ['a JSON import', buildItems(25, 90), { exportedAt: getTime(5), lastImport }, 'largeImport'],
])('gives the notice reason for %s', (_, items, history, expectedReason) => {
  const settings = { defaultCurrency: 'USD', onboarded: true };

  const reason = getExportNoticeReason({ ...createTables({ items }), settings }, history, NOW);

  expect(reason).toBe(expectedReason);
});
