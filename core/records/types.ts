// The stored records. An absent optional field is null, and timestamps are ISO 8601 in UTC.

import type {
  Category,
  ConditionGrade,
  EventType,
  ItemStatus,
  PhotoKind,
  ReminderRepeat,
  ReminderStatus,
  ReminderType,
  ValueSource,
} from '../../constants/enums';
import type { FilePath } from '../../services/files';
import type { CalendarDate } from '../../utils/calendarDates';

export interface BaseRecord {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface Collection extends BaseRecord {
  name: string;
  coverPhotoId: string | null;
  sortOrder: number;
  policyNumber: string | null;
}

export interface CustomField {
  label: string;
  value: string;
  showInReports: boolean;
}

export interface Item extends BaseRecord {
  collectionId: string;
  title: string;
  category: Category;
  maker: string | null;
  model: string | null;
  serialNumber: string | null;
  description: string | null;
  conditionGrade: ConditionGrade | null;
  conditionNotes: string | null;
  acquiredOn: CalendarDate | null;
  acquiredFrom: string | null;
  acquisitionPriceCents: number | null;
  acquisitionCurrency: string | null;
  customFields: CustomField[];
  /** Derived from the item's events by `deriveStatus`. */
  status: ItemStatus;
  /** The event that mirrors `acquiredOn` and `acquiredFrom`. */
  acquiredEventId: string | null;
}

export interface Photo extends BaseRecord {
  itemId: string;
  /** Set for a document attached to an event. */
  eventId: string | null;
  kind: PhotoKind;
  filePath: FilePath;
  width: number;
  height: number;
  order: number;
  isCover: boolean;
  takenAt: string | null;
}

export interface ProvenanceEvent extends BaseRecord {
  itemId: string;
  type: EventType;
  date: CalendarDate;
  /** Replaces the type's label on an `other` event. */
  title: string | null;
  counterparty: string | null;
  location: string | null;
  notes: string | null;
  /** A sale price, which is never a declared value. */
  amountCents: number | null;
  currency: string | null;
  /** The police reference of a `lost` event. */
  reference: string | null;
}

export interface ValueEntry extends BaseRecord {
  itemId: string;
  amountCents: number;
  currency: string;
  date: CalendarDate;
  source: ValueSource;
  note: string | null;
  /** The `appraised` event that this entry follows. */
  eventId: string | null;
}

export interface Reminder extends BaseRecord {
  type: ReminderType;
  title: string;
  /** Local time without an offset, such as "2027-02-01T09:00:00". */
  dueAt: string;
  repeat: ReminderRepeat;
  repeatMonths: number | null;
  collectionId: string | null;
  itemId: string | null;
  status: ReminderStatus;
  /** The date that repeats are counted from, so a short month does not shift later ones. */
  recurrenceStartDate: CalendarDate;
  /** Set while `status` is `snoozed`. */
  snoozedUntil: CalendarDate | null;
}

export interface Settings {
  defaultCurrency: string;
  onboarded: boolean;
}
