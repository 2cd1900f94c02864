// The content of the provenance PDF: one item's identity, timeline, values, photos and documents.

import { CATEGORY_LABELS, STATUS_LABELS, VALUE_SOURCE_LABELS } from '../../constants/labels';
import { joinDetails } from '../../utils/text';
import type { Item, ValueEntry } from '../records/types';
import { getCurrentValue } from '../records/values';
import {
  formatPurchasePrice,
  getConditionLabel,
  getReportedCustomFields,
  numberPhotos,
} from './itemFacts';
import { getItemHistory, type ItemHistory, redactForBuyer } from './itemHistory';
import {
  type Block,
  type Column,
  createGap,
  createText,
  overlayBlocks,
  splitColumn,
  stackBlocks,
} from './layout/blocks';
import { createTimeline, DATE_GAP_PT, DATE_WIDTH_PT } from './provenanceTimeline';
import type { ReportContent, ReportContext } from './reportContent';
import {
  createCover,
  createFigurePanel,
  createGalleryRows,
  createSection,
  createTableRow,
  createTextSection,
  createTitleBlock,
  type Field,
} from './sections';

const COVER_SIDE_PT = 220;
const IDENTITY_LABEL_WIDTH_PT = 76;
const DETAIL_LABEL_WIDTH_PT = 130;
const AMOUNT_WIDTH_PT = 110;

export function createProvenanceContent(context: ReportContext, itemId: string): ReportContent {
  const history = getItemHistory(context.records, itemId);
  if (!context.options.isBuyersCopy) return createHistoryContent(context, history);

  const options = { ...context.options, ownerName: '' };
  const anonymousContext = { ...context, options, policyNumber: null };
  return {
    ...createHistoryContent(anonymousContext, redactForBuyer(history)),
    label: 'Provenance · Buyer’s copy',
    fileNameParts: ['provenance', history.item.title, 'buyers-copy'],
  };
}

function createHistoryContent(context: ReportContext, history: ItemHistory): ReportContent {
  const { column } = context;
  const { item, values, photos, conditionPhotos, receipts, otherDocuments } = history;
  const timeline = createTimeline(context, history.timeline);
  const galleryPhotos = [
    ...numberPhotos(photos.slice(1), 'Photo', 2),
    ...numberPhotos(conditionPhotos, 'Condition photo'),
  ];
  const documents = [
    ...timeline.documents,
    ...numberPhotos(otherDocuments, 'Document', timeline.documents.length + 1),
    ...numberPhotos(receipts, 'Receipt'),
  ];
  const detailRows = getReportedCustomFields(item).map((field) => createDetailRow(field, column));
  const valueRows = values.map((entry) => createValueRow(context, entry));
  const identity = joinDetails([item.maker, CATEGORY_LABELS[item.category]]);

  return {
    label: 'Provenance record',
    title: item.title,
    fileNameParts: ['provenance', item.title],
    summaryBlocks: [
      createTitleBlock(context, item.title, identity),
      createOverview(context, history),
    ],
    bodyBlocks: [
      ...createTextSection('Description', item.description, column),
      ...createTextSection('Condition notes', item.conditionNotes, column),
      ...createSection('Details', column, detailRows),
      ...createSection('Timeline', column, timeline.blocks),
      ...createSection('Declared values', column, valueRows),
      ...createSection('Photos', column, createGalleryRows(galleryPhotos, 'photos', column)),
      ...createSection('Documents', column, createGalleryRows(documents, 'documents', column)),
    ],
  };
}

function createOverview(context: ReportContext, { item, photos, values }: ItemHistory): Block {
  const [coverColumn, fieldColumn] = splitColumn(context.column, COVER_SIDE_PT, 20);
  const [labelColumn, valueColumn] = splitColumn(fieldColumn, IDENTITY_LABEL_WIDTH_PT);
  const fieldRows = getIdentityFields(context, item)
    .filter(({ value }) => value)
    .map(({ label, value }) =>
      createTableRow(
        [createText(label, 'label', labelColumn), createText(value, 'body', valueColumn, 'right')],
        fieldColumn,
      ),
    );
  const currentValue = getCurrentValue(values);
  const valuePanel = currentValue
    ? createValuePanel(context, item, currentValue, fieldColumn)
    : createGap(0);
  return overlayBlocks([
    createCover(photos[0], 'full', coverColumn, COVER_SIDE_PT),
    stackBlocks([...fieldRows, createGap(4), valuePanel]),
  ]);
}

function getIdentityFields({ formatter }: ReportContext, item: Item): Field[] {
  return [
    { label: 'Serial number', value: item.serialNumber },
    { label: 'Model', value: item.model },
    { label: 'Condition', value: getConditionLabel(item) },
    { label: 'Acquired', value: item.acquiredOn && formatter.formatDate(item.acquiredOn) },
    { label: 'From', value: item.acquiredFrom },
    { label: 'Purchase price', value: formatPurchasePrice(formatter, item) },
    { label: 'Status', value: item.status === 'owned' ? null : STATUS_LABELS[item.status] },
  ];
}

function createValuePanel(
  { formatter }: ReportContext,
  item: Item,
  entry: ValueEntry,
  column: Column,
): Block {
  const label = joinDetails([
    item.status === 'owned' ? 'Current declared value' : 'Last declared value',
    `${VALUE_SOURCE_LABELS[entry.source]}, ${formatter.formatDate(entry.date)}`,
  ]);
  return createFigurePanel([{ label, value: formatter.formatExactMoney(entry) }], column);
}

function createDetailRow({ label, value }: Field, column: Column): Block {
  const [labelColumn, valueColumn] = splitColumn(column, DETAIL_LABEL_WIDTH_PT, 8);
  const cells = [createText(label, 'label', labelColumn), createText(value, 'body', valueColumn)];
  return { ...createTableRow(cells, column), continuationLabel: label };
}

function createValueRow({ formatter, column }: ReportContext, entry: ValueEntry): Block {
  const [dateColumn, textColumn] = splitColumn(column, DATE_WIDTH_PT, DATE_GAP_PT);
  const [sourceColumn, amountColumn] = splitColumn(
    textColumn,
    textColumn.widthPt - AMOUNT_WIDTH_PT,
  );
  const dateText = formatter.formatDate(entry.date);
  const cells = [
    createText(dateText, 'label', dateColumn),
    createText(formatter.formatExactMoney(entry), 'strong', amountColumn, 'right'),
    stackBlocks([
      createText(VALUE_SOURCE_LABELS[entry.source], 'body', sourceColumn),
      createText(entry.note, 'label', sourceColumn),
    ]),
  ];
  return { ...createTableRow(cells, column), continuationLabel: `Declared value · ${dateText}` };
}
