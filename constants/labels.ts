// The words that users see for enumerated values, in screens, reports and spreadsheets.

import type {
  Category,
  ConditionGrade,
  EventType,
  ItemStatus,
  ReminderType,
  ValueSource,
} from './enums';

export const CATEGORY_LABELS: Record<Category, string> = {
  watch: 'Watch',
  jewelry: 'Jewelry',
  art: 'Art',
  coin: 'Coin',
  card: 'Card',
  sneaker: 'Sneaker',
  instrument: 'Instrument',
  memorabilia: 'Memorabilia',
  other: 'Other',
};

export const CONDITION_LABELS: Record<ConditionGrade, string> = {
  mint: 'Mint',
  excellent: 'Excellent',
  very_good: 'Very good',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const STATUS_LABELS: Record<ItemStatus, string> = {
  owned: 'Owned',
  sold: 'Sold',
  lost: 'Lost or stolen',
};

export const EVENT_LABELS: Record<EventType, string> = {
  acquired: 'Acquired',
  appraised: 'Appraised',
  serviced: 'Serviced',
  exhibited: 'Exhibited',
  sold: 'Sold',
  other: 'Other',
  lost: 'Lost or stolen',
  recovered: 'Recovered',
};

/** The `title` of an `other` event that records ownership before the acquisition. */
export const EARLIER_OWNER_TITLE = 'Earlier owner';

export const VALUE_SOURCE_LABELS: Record<ValueSource, string> = {
  owner_estimate: 'Owner estimate',
  appraisal: 'Appraisal',
  insurance_schedule: 'Insurance schedule',
  purchase_price: 'Purchase price',
  market_reference: 'Market reference',
  other: 'Other',
};

export const REMINDER_TYPE_LABELS: Record<ReminderType, string> = {
  insurance_renewal: 'Insurance renewal',
  appraisal_refresh: 'Appraisal refresh',
  custom: 'Custom',
};

export const DECLARED_VALUE_NOTICE =
  'Values are declared by you. They are not certified appraisals or valuations.';
