// The suggested labels of custom fields, and which of them reports show by default.

import type { Category } from '../../constants/enums';
import { normalizeForSearch } from '../../utils/text';
import type { CustomField } from './types';

// The first six labels are categories of the Object ID standard for describing cultural goods.
const MATERIALS = 'Materials';
const MEASUREMENTS = 'Measurements';
const MARKINGS = 'Inscriptions and markings';
const FEATURES = 'Distinguishing features';
const SUBJECT = 'Subject';
const PERIOD = 'Date or period';
const CERTIFICATE = 'Certificate number';
const LOCATION = 'Storage location';

const REPORTED_LABELS = [MATERIALS, MEASUREMENTS, MARKINGS, FEATURES, SUBJECT, PERIOD, CERTIFICATE];
const NORMALIZED_REPORTED_LABELS = new Set(REPORTED_LABELS.map(normalizeForSearch));

const SUGGESTED_LABELS: Record<Category, readonly string[]> = {
  watch: [MATERIALS, MEASUREMENTS, MARKINGS, FEATURES, PERIOD, CERTIFICATE, LOCATION],
  jewelry: [MATERIALS, MEASUREMENTS, CERTIFICATE, MARKINGS, FEATURES, PERIOD, LOCATION],
  art: [MATERIALS, MEASUREMENTS, SUBJECT, PERIOD, MARKINGS, FEATURES, CERTIFICATE, LOCATION],
  coin: [PERIOD, MATERIALS, CERTIFICATE, MARKINGS, MEASUREMENTS, FEATURES, LOCATION],
  card: [CERTIFICATE, SUBJECT, PERIOD, FEATURES, LOCATION],
  sneaker: [MEASUREMENTS, MATERIALS, PERIOD, FEATURES, CERTIFICATE, LOCATION],
  instrument: [MATERIALS, PERIOD, MARKINGS, FEATURES, MEASUREMENTS, CERTIFICATE, LOCATION],
  memorabilia: [SUBJECT, PERIOD, MARKINGS, CERTIFICATE, FEATURES, MEASUREMENTS, LOCATION],
  other: [...REPORTED_LABELS, LOCATION],
};

/** Any other label may hold something private, such as where the item is kept. */
export function isShownInReportsByDefault(label: string): boolean {
  return NORMALIZED_REPORTED_LABELS.has(normalizeForSearch(label));
}

/** True for a label such as "Certificate number" or "Cert #", whose value identifies one object. */
export function isIdentifierLabel(label: string): boolean {
  return /\b(serial|cert|certificate|certification)\b/.test(normalizeForSearch(label));
}

/** Returns the labels suggested for `category` that are not among `usedLabels`. */
export function getUnusedLabels(category: Category, usedLabels: readonly string[]): string[] {
  const normalizedLabels = new Set(usedLabels.map(normalizeForSearch));
  return SUGGESTED_LABELS[category].filter(
    (label) => !normalizedLabels.has(normalizeForSearch(label)),
  );
}

export function createCustomField(label: string, value: string): CustomField {
  return { label, value, showInReports: isShownInReportsByDefault(label) };
}
