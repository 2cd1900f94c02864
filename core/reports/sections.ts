// The sections that the three kinds of report share.

import type { Money } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';
import type { Photo } from '../records/types';
import {
  type Block,
  type Column,
  createBox,
  createGap,
  createGridRows,
  createImage,
  createPlaceholder,
  createRule,
  createText,
  type ImageSource,
  insetColumn,
  overlayBlocks,
  padBlock,
  splitColumn,
  stackBlocks,
} from './layout/blocks';
import { TEXT_STYLES } from './layout/textStyles';
import { estimateWidthPt } from './layout/textWidth';
import type { ReportContext } from './reportContent';

/** A field without a value is omitted. */
export interface Field {
  label: string;
  value: string | null | undefined;
}

export interface CaptionedPhoto {
  photo: Photo;
  caption: string;
}

const PANEL_PADDING_PT = 15;
const FIGURE_GAP_PT = 12;
const MAX_FIGURE_COLUMN_COUNT = 4;
const LABEL_WIDTH_PT = 76;
const MAX_UNBROKEN_SECTION_HEIGHT_PT = 150;

const GALLERY_GRIDS = {
  photos: { columnCount: 3, gapPt: 12, heightPt: 150 },
  documents: { columnCount: 2, gapPt: 14, heightPt: 280 },
};

/** Prints `title` above `details`, the owner, the policy and the generation date. */
export function createTitleBlock(
  { formatter, options, policyNumber, today, column }: ReportContext,
  title: string,
  details: string | null = null,
): Block {
  const isOneLine = estimateWidthPt(title, TEXT_STYLES.title) <= column.widthPt;
  const subtitle = joinDetails([
    details,
    options.ownerName,
    policyNumber && `Policy ${policyNumber}`,
    `Generated ${formatter.formatDate(today)}`,
  ]);
  return stackBlocks([
    createText(title, isOneLine ? 'title' : 'longTitle', column),
    padBlock(createText(subtitle, 'label', column), 3, 16),
  ]);
}

/** Prints `figures` on a tinted panel, in as many columns as keep each figure on one line. */
export function createFigurePanel(figures: readonly Field[], column: Column): Block {
  const innerColumn = insetColumn(column, PANEL_PADDING_PT, PANEL_PADDING_PT);
  const figureWidthPt = figures.reduce(
    (widthPt, { value }) => Math.max(widthPt, estimateWidthPt(value ?? '', TEXT_STYLES.figure)),
    0,
  );
  const fittingCount = Math.floor(innerColumn.widthPt / (figureWidthPt + FIGURE_GAP_PT));
  const columnCount = Math.max(1, Math.min(fittingCount, figures.length, MAX_FIGURE_COLUMN_COUNT));
  const grid = { columnCount, gapPt: FIGURE_GAP_PT };
  const rows = createGridRows(figures, innerColumn, grid, ({ label, value }, cellColumn) =>
    stackBlocks([
      createText(label, 'small', cellColumn),
      padBlock(createText(value, 'figure', cellColumn), 1, 8),
    ]),
  );
  const content = padBlock(stackBlocks(rows), 12, 3);
  return overlayBlocks([createBox('panel', column, content.heightPt), content]);
}

interface ReportTotals {
  countLabel: string;
  itemCount: number;
  amounts: readonly Money[];
  noValueCount: number;
}

export function createTotalsPanel(
  { formatter, column }: ReportContext,
  { countLabel, itemCount, amounts, noValueCount }: ReportTotals,
): Block {
  const figures = [
    { label: countLabel, value: formatter.formatInteger(itemCount) },
    ...amounts.map(({ currency, amountCents }) => ({
      label: `Declared total, ${currency}`,
      value: formatter.formatExactAmount(amountCents),
    })),
    { label: 'With no value', value: formatter.formatInteger(noValueCount) },
  ];
  return padBlock(createFigurePanel(figures, column), 0, 14);
}

/** Keeps `heading` on the page of the first block, and a short section on one page. */
export function createSection(heading: string, column: Column, blocks: readonly Block[]): Block[] {
  if (blocks.length === 0) return [];
  const heightPt = blocks.reduce((sum, block) => sum + block.heightPt, 0);
  const joinedCount = heightPt <= MAX_UNBROKEN_SECTION_HEIGHT_PT ? blocks.length : 1;
  const headingBlock = padBlock(createText(heading, 'heading', column), 0, 7);
  const firstBlock = {
    ...stackBlocks([headingBlock, ...blocks.slice(0, joinedCount)]),
    continuationLabel: blocks[0]?.continuationLabel,
  };
  return [createGap(16), firstBlock, ...blocks.slice(joinedCount)];
}

/** Prints `text` under `heading`, unless `text` is absent. */
export function createTextSection(heading: string, text: string | null, column: Column): Block[] {
  if (!text) return [];
  const block = { ...createText(text, 'body', column), continuationLabel: heading };
  return createSection(heading, column, [block]);
}

/** Prints labels and values in two compact columns. */
export function createFieldList(fields: readonly Field[], column: Column): Block {
  const [labelColumn, valueColumn] = splitColumn(column, LABEL_WIDTH_PT, 6);
  const rows = fields
    .filter(({ value }) => value)
    .map(({ label, value }) =>
      overlayBlocks([
        createText(label, 'label', labelColumn),
        createText(value, 'body', valueColumn),
      ]),
    );
  return stackBlocks(rows);
}

/** Puts `cells` side by side under a rule. */
export function createTableRow(cells: readonly Block[], column: Column): Block {
  return stackBlocks([createRule(column), padBlock(overlayBlocks(cells), 7, 7)]);
}

export function createCover(
  photo: Photo | undefined,
  size: ImageSource['size'],
  column: Column,
  heightPt: number,
): Block {
  if (!photo) return createPlaceholder('No photo', column, heightPt);
  return createImage({ photoPath: photo.filePath, size }, column, heightPt);
}

export function createGalleryRows(
  photos: readonly CaptionedPhoto[],
  kind: keyof typeof GALLERY_GRIDS,
  column: Column,
): Block[] {
  const grid = GALLERY_GRIDS[kind];
  return createGridRows(photos, column, grid, ({ photo, caption }, cellColumn) =>
    stackBlocks([
      createImage({ photoPath: photo.filePath, size: 'full' }, cellColumn, grid.heightPt),
      padBlock(createText(caption, 'small', cellColumn), 4, 10),
    ]),
  );
}
