// The words for each kind of missing record.

import { MAX_VALUE_AGE_YEARS, type MissingRecordKind } from '../../core/records/missingRecords';

/** `filter` names the absence, and `action` names what a tap adds. */
export const MISSING_RECORD_LABELS: Record<MissingRecordKind, { filter: string; action: string }> =
  {
    photo: { filter: 'No photo', action: 'Photo' },
    serialNumber: { filter: 'No serial', action: 'Serial' },
    receipt: { filter: 'No receipt', action: 'Receipt' },
    value: { filter: 'No value', action: 'Value' },
    recentValue: { filter: `Value over ${MAX_VALUE_AGE_YEARS} years old`, action: 'Newer value' },
  };
