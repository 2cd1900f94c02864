// Stores a previewed import in one commit.

import type { PaywallReason } from '../../constants/routes';
import type { TaskOptions } from '../../utils/async';
import type { AppCore } from '../appCore';
import type { Item, ProvenanceEvent, ValueEntry } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { assertAllowedByPlan, isAllowedByPlan, type PlanContext } from '../subscription/limits';
import { processInBatches } from './batches';
import type { ImportPreview } from './previewImport';

export interface ExceededLimit {
  reason: PaywallReason;
  /** The number of records that the import adds. */
  count: number;
}

/** Returns the limit of the free plan that the import would exceed, if any. */
export function findExceededLimit(
  context: PlanContext,
  { entries, newCollections }: ImportPreview,
): ExceededLimit | undefined {
  const additions: ExceededLimit[] = [
    { reason: 'itemLimit', count: entries.length },
    { reason: 'collectionLimit', count: newCollections.length },
  ];
  return additions.find(
    ({ reason, count }) => count > 0 && !isAllowedByPlan(context, reason, count),
  );
}

/** Stores every entry of `preview`, or none. The ids are fixed, so a repeat adds nothing. */
export async function commitImport(
  core: AppCore,
  preview: ImportPreview,
  options: TaskOptions = {},
): Promise<void> {
  const items: Item[] = [];
  const events: ProvenanceEvent[] = [];
  const values: ValueEntry[] = [];
  await processInBatches(
    preview.entries,
    (entry) => {
      items.push(entry.item);
      events.push(...entry.events);
      if (entry.value) values.push(entry.value);
    },
    options,
  );

  await core.commitOperation((context) => {
    const exceededLimit = findExceededLimit(context, preview);
    if (exceededLimit) assertAllowedByPlan(context, exceededLimit.reason, exceededLimit.count);
    for (const collection of preview.collections) {
      if (preview.newCollections.includes(collection)) continue;
      getRequiredRecord(context.records.collections, collection.id);
    }
    return { upserts: { collections: preview.newCollections, items, events, values } };
  });
}
