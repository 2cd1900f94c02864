// Selects and words the facts about an item that reports print.

import { CONDITION_LABELS } from '../../constants/labels';
import type { Formatter } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';
import { getEventTitle } from '../records/events';
import { getItemPhotos } from '../records/photos';
import type { Item, Photo, ProvenanceEvent } from '../records/types';
import type { Records } from '../storage/records';
import type { CaptionedPhoto, Field } from './sections';

/** Returns the item's photos with the cover first. */
export function getPhotosFromCover(records: Records, itemId: string): Photo[] {
  return getItemPhotos(records, itemId, 'item').sort(
    (a, b) => Number(b.isCover) - Number(a.isCover),
  );
}

export function getReportedCustomFields(item: Item): Field[] {
  return item.customFields.filter(({ showInReports, value }) => showInReports && value !== '');
}

export function getConditionLabel({ conditionGrade }: Item): string | null {
  return conditionGrade && CONDITION_LABELS[conditionGrade];
}

export function formatOptionalMoney(
  formatter: Formatter,
  amountCents: number | null,
  currency: string | null,
): string | null {
  if (amountCents === null) return null;
  if (currency === null) return formatter.formatExactAmount(amountCents);
  return formatter.formatExactMoney({ amountCents, currency });
}

export function formatPurchasePrice(formatter: Formatter, item: Item): string | null {
  return formatOptionalMoney(formatter, item.acquisitionPriceCents, item.acquisitionCurrency);
}

/** Describes a document by its event: "Appraised · Sep 12, 2026". */
export function formatEventCaption(formatter: Formatter, event: ProvenanceEvent): string {
  return joinDetails([getEventTitle(event), formatter.formatDate(event.date)]);
}

/** Captions `photos` as "Receipt 1", "Receipt 2" and so on. */
export function numberPhotos(
  photos: readonly Photo[],
  noun: string,
  firstNumber = 1,
): CaptionedPhoto[] {
  return photos.map((photo, index) => ({ photo, caption: `${noun} ${firstNumber + index}` }));
}
