// The choices of the options sheet. The policy number is not among them: its collection stores it.

import { z } from 'zod';

import type { ReportRequest } from '../../constants/routes';
import type { Collection } from '../records/types';
import type { Preference } from '../storage/Preferences';
import type { Records } from '../storage/records';
import { PAPER_SIZES } from './layout/paper';

const reportOptionsSchema = z.object({
  ownerName: z.string(),
  /** Null selects the paper of the device's region. */
  paperSize: z.enum(PAPER_SIZES).nullable(),
  /** Applies to the inventory. */
  includesReceipts: z.boolean(),
  /** Applies to the provenance report. */
  isBuyersCopy: z.boolean(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;

export const REPORT_OPTIONS_PREFERENCE: Preference<ReportOptions> = {
  key: 'reportOptions',
  schema: reportOptionsSchema,
  defaultValue: { ownerName: '', paperSize: null, includesReceipts: false, isBuyersCopy: false },
};

/** Returns the collection whose policy covers the whole report. A loss may span several. */
export function getReportCollection(
  records: Records,
  request: ReportRequest,
): Collection | undefined {
  if (request.kind === 'inventory') return records.collections.getById(request.collectionId);
  const itemIds = request.kind === 'loss' ? request.itemIds : [request.itemId];
  const collectionIds = new Set(itemIds.map((id) => records.items.getById(id)?.collectionId));
  return collectionIds.size === 1 ? records.collections.getById([...collectionIds][0]) : undefined;
}
