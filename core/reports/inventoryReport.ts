// The content of the inventory PDF: a collection's owned items and their totals.

import { UserFacingError } from '../errors';
import { sortItems } from '../records/itemOrder';
import { getItemPhotos } from '../records/photos';
import { getItemValue, getTotals } from '../records/totals';
import type { Item } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { createItemEntry, formatItemReference, type ItemEntry } from './itemEntry';
import { getPhotosFromCover, numberPhotos } from './itemFacts';
import type { Block } from './layout/blocks';
import type { ReportContent, ReportContext } from './reportContent';
import {
  type CaptionedPhoto,
  createGalleryRows,
  createSection,
  createTitleBlock,
  createTotalsPanel,
} from './sections';

export class EmptyInventoryError extends UserFacingError {
  constructor(collectionId: string) {
    super(
      `No owned item has collectionId ${collectionId}`,
      'An inventory lists the items you own. Sold, lost and stolen items are left out.',
    );
  }
}

export function createInventoryContent(
  context: ReportContext,
  collectionId: string,
): ReportContent {
  const { records } = context;
  const { name } = getRequiredRecord(records.collections, collectionId);
  const items = records.items.getByParent(collectionId).filter(({ status }) => status === 'owned');
  if (items.length === 0) throw new EmptyInventoryError(collectionId);

  const { ownedCount, amounts, noValueCount } = getTotals(records, items);
  const totals = { countLabel: 'Items owned', itemCount: ownedCount, amounts, noValueCount };
  return {
    label: 'Inventory',
    title: name,
    fileNameParts: ['inventory', name],
    summaryBlocks: [createTitleBlock(context, name), createTotalsPanel(context, totals)],
    bodyBlocks: generateBodyBlocks(context, sortItems(records, items, 'title')),
  };
}

function* generateBodyBlocks(context: ReportContext, items: readonly Item[]): Generator<Block> {
  const { records, formatter, options, column } = context;
  const captionedReceipts: CaptionedPhoto[] = [];

  for (const [index, item] of items.entries()) {
    const photos = getPhotosFromCover(records, item.id);
    const receipts = getItemPhotos(records, item.id, 'receipt');
    const attachmentCounts = [
      photos.length > 0 && formatter.formatCount(photos.length, 'photo'),
      receipts.length > 0 && formatter.formatCount(receipts.length, 'receipt'),
    ];
    const entry: ItemEntry = {
      itemNumber: index + 1,
      item,
      cover: photos[0],
      value: getItemValue(records, item.id),
      additionalFields: [{ label: 'On file', value: attachmentCounts.filter(Boolean).join(', ') }],
    };
    yield createItemEntry(context, entry);
    if (options.includesReceipts) {
      captionedReceipts.push(...numberPhotos(receipts, `${formatItemReference(entry)} · Receipt`));
    }
  }
  const receiptRows = createGalleryRows(captionedReceipts, 'documents', column);
  yield* createSection('Receipts', column, receiptRows);
}
