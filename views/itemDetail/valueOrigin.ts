// Formats the source and date that accompany every declared figure.

import { VALUE_SOURCE_LABELS } from '../../constants/labels';
import type { ValueEntry } from '../../core/records/types';
import type { Formatter } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';

/** "Appraisal · Sep 12, 2026". */
export function formatValueOrigin(entry: ValueEntry, formatter: Formatter): string {
  return joinDetails([VALUE_SOURCE_LABELS[entry.source], formatter.formatDate(entry.date)]);
}
