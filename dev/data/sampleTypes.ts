// The form in which the sample items are written, without ids and derived fields.

import type { ValueSource } from '../../constants/enums';
import type { ItemPhotoKind } from '../../core/records/items';
import type { EventFields, ItemFields } from '../../core/records/schemas';
import type { CalendarDate } from '../../utils/calendarDates';
import type { Picture } from './samplePictures';

export interface SampleEvent extends EventFields {
  documents?: Picture[];
  /** Adds the declared value that follows this `appraised` event. */
  appraisedCents?: number;
}

export interface SampleValue {
  date: CalendarDate;
  amountCents: number;
  source: ValueSource;
  note?: string;
}

export interface SampleItem extends Omit<ItemFields, 'acquisitionCurrency'> {
  /** The currency of the price and of every value. */
  currency: string;
  /** The first `item` picture is the cover. */
  pictures?: Partial<Record<ItemPhotoKind, Picture[]>>;
  /** The `acquired` event is derived from `acquiredOn`. */
  events?: SampleEvent[];
  /** The purchase price is declared without an entry here. */
  values?: SampleValue[];
}

export interface SampleCollection {
  name: string;
  policyNumber: string | null;
  items: SampleItem[];
}
