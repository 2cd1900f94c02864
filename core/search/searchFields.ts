// Lists the searchable texts of an item, each with the label that users know it by.

import { CATEGORY_LABELS, EVENT_LABELS } from '../../constants/labels';
import type { Item, ProvenanceEvent } from '../records/types';
import type { Records } from '../storage/records';

export const SERIAL_NUMBER_LABEL = 'Serial number';

export interface SearchField {
  label: string;
  text: string;
}

type OptionalField = [label: string, text: string | null];

/** Returns the non-empty texts of the item, its events and its values. The title is first. */
export function getSearchFields(records: Records, item: Item): SearchField[] {
  const fields: OptionalField[] = [
    ['Title', item.title],
    [SERIAL_NUMBER_LABEL, item.serialNumber],
    ['Maker', item.maker],
    ['Model', item.model],
    ['Description', item.description],
    ['Condition notes', item.conditionNotes],
    ['Acquired from', item.acquiredFrom],
    ...item.customFields.map(({ label, value }): OptionalField => [label, value]),
    ...records.events.getByParent(item.id).flatMap(getEventFields),
    ...records.values.getByParent(item.id).map(({ note }): OptionalField => ['Value note', note]),
    ...item.customFields.map(({ label }): OptionalField => ['Custom field', label]),
    ['Category', CATEGORY_LABELS[item.category]],
  ];
  return fields.flatMap(([label, text]) => (text ? [{ label, text }] : []));
}

function getEventFields(event: ProvenanceEvent): OptionalField[] {
  const label = event.title ?? EVENT_LABELS[event.type];
  return [
    ['Event', event.title],
    [label, event.counterparty],
    [label, event.location],
    [label, event.notes],
    ['Police reference', event.reference],
  ];
}
