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
  yield* createTextSection('What happened', loss.account, context.column);
  yield createGap(16);
  const entries = items.map((item, index) => getLossEntry(context, loss, item, index + 1));
  for (const entry of entries) yield createItemEntry(context, entry);
  for (const entry of entries) yield* createEvidenceSection(context, entry);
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

/** Prints the item's photos, its receipts, and the documents of its acquisition and appraisals. */
function createEvidenceSection(
  { records, formatter, column }: ReportContext,
  entry: ItemEntry,
): Block[] {
  const { photos, conditionPhotos, receipts, timeline } = getItemHistory(records, entry.item.id);
  const itemLabel = `Item ${entry.itemNumber}`;
  const eventDocuments = timeline
    .filter(({ event }) => event.type === 'acquired' || event.type === 'appraised')
    .flatMap(({ event, documents }) =>
      numberPhotos(
        documents,
        joinDetails([itemLabel, formatEventCaption(formatter, event), 'Document']),
      ),
    );
  const galleryPhotos = [
    ...numberPhotos(photos, `${itemLabel} · Photo`),
    ...numberPhotos(conditionPhotos, `${itemLabel} · Condition photo`),
  ];
  const documents = [...numberPhotos(receipts, `${itemLabel} · Receipt`), ...eventDocuments];
  return createSection(formatItemReference(entry), column, [
    ...createGalleryRows(galleryPhotos, 'photos', column),
    ...createGalleryRows(documents, 'documents', column),
  ]);
}
