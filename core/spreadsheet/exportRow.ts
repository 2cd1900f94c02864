// Formats one item as the cells of an exported row.

import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  STATUS_LABELS,
  VALUE_SOURCE_LABELS,
} from '../../constants/labels';
import { convertToMajorUnits, type DecimalSeparator } from '../../utils/amounts';
import { type CalendarDate, hasDayPrecision } from '../../utils/calendarDates';
import { getOpenLossEvent } from '../records/status';
import { getItemValue } from '../records/totals';
import type { Item } from '../records/types';
import { compareChronologically } from '../records/values';
import type { Records } from '../storage/records';
import { encodeTextCell } from './cellText';
import { type Field, FIELDS } from './fields';

type ExportedField = Exclude<Field, 'currency' | 'quantity'>;

export const EXPORTED_FIELDS = FIELDS.filter(
  (field): field is ExportedField => field !== 'currency' && field !== 'quantity',
);

/** Returns the cells in the order of `EXPORTED_FIELDS`. */
export function formatItemCells(
  records: Records,
  item: Item,
  decimalSeparator: DecimalSeparator,
): string[] {
  const events = records.events.getByParent(item.id);
  const sale = events
    .filter(({ type }) => type === 'sold')
    .sort(compareChronologically)
    .at(-1);
  const value = getItemValue(records, item.id);

  const cells: Record<ExportedField, string> = {
    collection: formatText(records.collections.getById(item.collectionId)?.name),
    title: formatText(item.title),
    category: CATEGORY_LABELS[item.category],
    maker: formatText(item.maker),
    model: formatText(item.model),
    serialNumber: formatText(item.serialNumber),
    description: formatText(item.description),
    condition: item.conditionGrade ? CONDITION_LABELS[item.conditionGrade] : '',
    conditionNotes: formatText(item.conditionNotes),
    acquiredOn: formatDate(item.acquiredOn),
    acquiredFrom: formatText(item.acquiredFrom),
    price: formatAmount(item.acquisitionPriceCents, decimalSeparator),
    priceCurrency: item.acquisitionCurrency ?? '',
    value: formatAmount(value?.amountCents, decimalSeparator),
    valueCurrency: value?.currency ?? '',
    valueDate: formatDate(value?.date),
    valueSource: value ? VALUE_SOURCE_LABELS[value.source] : '',
    valueNote: formatText(value?.note),
    status: STATUS_LABELS[item.status],
    saleDate: formatDate(sale?.date),
    salePrice: formatAmount(sale?.amountCents, decimalSeparator),
    saleCurrency: typeof sale?.amountCents === 'number' ? (sale.currency ?? '') : '',
    buyer: formatText(sale?.counterparty),
    lossDate: formatDate(item.status === 'lost' ? getOpenLossEvent(events)?.date : null),
  };
  return EXPORTED_FIELDS.map((field) => cells[field]);
}

function formatText(text: string | null | undefined): string {
  return text ? encodeTextCell(text.trim()) : '';
}

/** A partial date is written as text, since Excel would add a day to "2019-03". */
function formatDate(date: CalendarDate | null | undefined): string {
  return date && hasDayPrecision(date) ? date : formatText(date);
}

/** Two decimals and no grouping leave the separator unambiguous. */
function formatAmount(amountCents: number | null | undefined, separator: DecimalSeparator): string {
  if (typeof amountCents !== 'number') return '';
  return convertToMajorUnits(amountCents).toFixed(2).replace('.', separator);
}
