// The values of each enumerated record field, in display order.

export const CATEGORIES = [
  'watch',
  'jewelry',
  'art',
  'coin',
  'card',
  'sneaker',
  'instrument',
  'memorabilia',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITION_GRADES = ['mint', 'excellent', 'very_good', 'good', 'fair', 'poor'] as const;
export type ConditionGrade = (typeof CONDITION_GRADES)[number];

export type ItemStatus = 'owned' | 'sold' | 'lost';

export const PHOTO_KINDS = ['item', 'receipt', 'condition', 'document'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const EVENT_TYPES = [
  'acquired',
  'appraised',
  'serviced',
  'exhibited',
  'sold',
  'other',
  'lost',
  'recovered',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const VALUE_SOURCES = [
  'owner_estimate',
  'appraisal',
  'insurance_schedule',
  'purchase_price',
  'market_reference',
  'other',
] as const;
export type ValueSource = (typeof VALUE_SOURCES)[number];

export const REMINDER_TYPES = ['insurance_renewal', 'appraisal_refresh', 'custom'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const REMINDER_REPEATS = ['none', 'yearly', 'every_n_months'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];

export const REMINDER_STATUSES = ['pending', 'done', 'snoozed'] as const;
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];
