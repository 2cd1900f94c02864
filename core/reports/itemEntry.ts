// The numbered entry with which the inventory and the loss report list an item.

import { CATEGORY_LABELS, VALUE_SOURCE_LABELS } from '../../constants/labels';
import { joinDetails } from '../../utils/text';
import type { Item, Photo, ValueEntry } from '../records/types';
import { formatPurchasePrice, getConditionLabel, getReportedCustomFields } from './itemFacts';
import {
  type Block,
  type Column,
  createRule,
  createText,
  overlayBlocks,
  padBlock,
  splitColumn,
  stackBlocks,
} from './layout/blocks';
import type { ReportContext } from './reportContent';
import { createCover, createFieldList, type Field } from './sections';

export interface ItemEntry {
  itemNumber: number;
  item: Item;
  cover: Photo | undefined;
  value: ValueEntry | undefined;
  /** Printed after the fields that every entry has. */
  additionalFields: Field[];
}

const NUMBER_WIDTH_PT = 25;
const COVER_SIDE_PT = 86;
const VALUE_WIDTH_PT = 140;

export function createItemEntry(context: ReportContext, entry: ItemEntry): Block {
  const { itemNumber, cover } = entry;
  const [numberColumn, itemColumn] = splitColumn(context.column, NUMBER_WIDTH_PT);
  const [coverColumn, textColumn] = splitColumn(itemColumn, COVER_SIDE_PT, 14);

  const content = overlayBlocks([
    padBlock(createText(String(itemNumber), 'small', numberColumn), 2),
    createCover(cover, 'thumbnail', coverColumn, COVER_SIDE_PT),
    stackBlocks([
      padBlock(createEntryHeading(context, entry, textColumn), 0, 3),
      createFieldList(getEntryFields(context, entry), textColumn),
    ]),
  ]);
  return {
    ...stackBlocks([createRule(context.column), padBlock(content, 8, 8)]),
    continuationLabel: formatItemReference(entry),
  };
}

/** Refers to an entry from elsewhere in the report: "Item 2 · Datejust". */
export function formatItemReference({ itemNumber, item }: ItemEntry): string {
  return `Item ${itemNumber} · ${item.title}`;
}

/** Prints the title, maker and model beside the declared value with its source and date. */
function createEntryHeading(
  { formatter }: ReportContext,
  { item, value }: ItemEntry,
  column: Column,
): Block {
  const [titleColumn, valueColumn] = splitColumn(column, column.widthPt - VALUE_WIDTH_PT);
  const identity = joinDetails([item.maker, item.model, CATEGORY_LABELS[item.category]]);
  const amountText = value ? formatter.formatExactMoney(value) : 'No value';
  const origin =
    value && joinDetails([VALUE_SOURCE_LABELS[value.source], formatter.formatDate(value.date)]);
  return overlayBlocks([
    stackBlocks([
      createText(item.title, 'name', titleColumn),
      createText(identity, 'label', titleColumn),
    ]),
    stackBlocks([
      createText(amountText, 'name', valueColumn, 'right'),
      createText(origin, 'small', valueColumn, 'right'),
    ]),
  ]);
}

function getEntryFields({ formatter }: ReportContext, entry: ItemEntry): Field[] {
  const { item, additionalFields } = entry;
  const acquisitionDate = item.acquiredOn && formatter.formatDate(item.acquiredOn);
  return [
    { label: 'Serial number', value: item.serialNumber },
    { label: 'Acquired', value: joinDetails([acquisitionDate, item.acquiredFrom]) },
    { label: 'Purchase price', value: formatPurchasePrice(formatter, item) },
    { label: 'Condition', value: getConditionLabel(item) },
    ...getReportedCustomFields(item),
    ...additionalFields,
  ];
}
