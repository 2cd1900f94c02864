// The content of the loss PDF: the account of a loss, and the evidence for each item.

import { joinDetails } from '../../utils/text';
import { sortItems } from '../records/itemOrder';
import { getLossTotals, getValueOnDate, type Loss } from '../records/loss';
import type { Item } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { createItemEntry, formatItemReference, type ItemEntry } from './itemEntry';
import { formatEventCaption, getPhotosFromCover, numberPhotos } from './itemFacts';
import { getItemHistory } from './itemHistory';
import { type Block, createGap } from './layout/blocks';
import type { ReportContent, ReportContext } from './reportContent';
import {
  type CaptionedPhoto,
  createFieldList,
  createGalleryRows,
  createSection,
  createTextSection,
  createTitleBlock,
  createTotalsPanel,
} from './sections';

export function createLossContent(context: ReportContext, loss: Loss): ReportContent {
  const { records, formatter, column } = context;
  const items = loss.itemIds.map((id) => getRequiredRecord(records.items, id));
  const dateText = formatter.formatDate(loss.date);
  const title = `Loss of ${dateText}`;
  const totals = {
    countLabel: 'Items lost or stolen',
    itemCount: items.length,
    ...getLossTotals(records, loss),
  };
  const facts = [
    { label: 'Date of loss', value: dateText },
    { label: 'Police reference', value: loss.reference },
    { label: 'Values', value: 'The latest that the owner declared on or before the date of loss' },
  ];
  return {
    label: 'Loss report',
    title,
    fileNameParts: ['loss-report'],
    summaryBlocks: [
      createTitleBlock(context, title),
      createTotalsPanel(context, totals),
      createFieldList(facts, column),
    ],
    bodyBlocks: generateBodyBlocks(context, loss, sortItems(records, items, 'title')),
  };
}

function* generateBodyBlocks(
  context: ReportContext,
  loss: Loss,
  items: readonly Item[],
): Generator<Block> {
  const { column } = context;
  yield* createTextSection('What happened', loss.account, column);
  yield createGap(16);
  const entries = items.map((item, index) => getLossEntry(context, loss, item, index + 1));
  for (const entry of entries) yield createItemEntry(context, entry);

  const photos = entries.flatMap((entry) => getEntryPhotos(context, entry));
  yield* createSection('Photos', column, createGalleryRows(photos, 'photos', column));
  const documents = entries.flatMap((entry) => getEntryDocuments(context, entry));
  yield* createSection('Documents', column, createGalleryRows(documents, 'documents', column));
}

function getLossEntry(
  { records, policyNumber }: ReportContext,
  loss: Loss,
  item: Item,
  itemNumber: number,
): ItemEntry {
  const itemPolicyNumber = records.collections.getById(item.collectionId)?.policyNumber;
  return {
    itemNumber,
    item,
    cover: getPhotosFromCover(records, item.id)[0],
    value: getValueOnDate(records, item.id, loss.date),
    additionalFields: [
      // A policy that covers all items is in the title block.
      { label: 'Policy', value: policyNumber === null ? itemPolicyNumber : null },
      { label: 'Condition notes', value: item.conditionNotes },
      { label: 'Description', value: item.description },
    ],
  };
}

function getEntryPhotos({ records }: ReportContext, entry: ItemEntry): CaptionedPhoto[] {
  const { photos, conditionPhotos } = getItemHistory(records, entry.item.id);
  const reference = formatItemReference(entry);
  return [
    ...numberPhotos(photos, `${reference} · Photo`),
    ...numberPhotos(conditionPhotos, `${reference} · Condition photo`),
  ];
}

/** Returns the item's receipts, and the documents of its acquisition and appraisals. */
function getEntryDocuments(
  { records, formatter }: ReportContext,
  entry: ItemEntry,
): CaptionedPhoto[] {
  const { receipts, timeline } = getItemHistory(records, entry.item.id);
  const reference = formatItemReference(entry);
  const eventDocuments = timeline
    .filter(({ event }) => event.type === 'acquired' || event.type === 'appraised')
    .flatMap(({ event, documents }) =>
      numberPhotos(
        documents,
        joinDetails([reference, formatEventCaption(formatter, event), 'Document']),
      ),
    );
  return [...numberPhotos(receipts, `${reference} · Receipt`), ...eventDocuments];
}
