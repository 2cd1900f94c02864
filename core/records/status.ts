// Derives an item's status from its events.

import type { ItemStatus } from '../../constants/enums';
import { isWhollyBefore } from '../../utils/calendarDates';
import type { ProvenanceEvent } from './types';

/** An item is sold while a `sold` event exists, else lost while a loss has no later recovery. */
export function deriveStatus(events: readonly ProvenanceEvent[]): ItemStatus {
  if (events.some((event) => event.type === 'sold')) return 'sold';
  return getOpenLossEvent(events) ? 'lost' : 'owned';
}

/** Returns a `lost` event that no `recovered` event follows. */
export function getOpenLossEvent(events: readonly ProvenanceEvent[]): ProvenanceEvent | undefined {
  return events.find(
    (lossEvent) =>
      lossEvent.type === 'lost' &&
      !events.some((event) => event.type === 'recovered' && isRecoveryOf(event, lossEvent)),
  );
}

function isRecoveryOf(recoveryEvent: ProvenanceEvent, lossEvent: ProvenanceEvent): boolean {
  if (isWhollyBefore(recoveryEvent.date, lossEvent.date)) return false;
  if (isWhollyBefore(lossEvent.date, recoveryEvent.date)) return true;
  // The dates overlap, as "2026" and "2026-05-04" do, so the order of entry decides.
  return recoveryEvent.createdAt >= lossEvent.createdAt;
}
