// The running header and the footer that every page carries.

import { joinDetails } from '../../../utils/text';
import {
  createRule,
  createText,
  overlayBlocks,
  padBlock,
  type Shape,
  splitColumn,
  stackBlocks,
  truncateText,
} from './blocks';
import { type ContentArea, MARGIN_PT } from './paper';

export const REPORT_DISCLAIMER =
  'Values are declared by the owner. They are not certified appraisals or valuations.';

export interface PageFrame {
  /** The kind of report, such as "Inventory". */
  label: string;
  title: string;
  generationDateText: string;
  partNumber: number;
  partCount: number;
  pageNumber: number;
  pageCount: number;
}

const HEADER_LABEL_WIDTH_PT = 250;
const BRAND_WIDTH_PT = 56;
const DISCLAIMER_WIDTH_PT = 325;

export function createPageHeader(frame: PageFrame, { column }: ContentArea): Shape[] {
  const { label, title, partNumber, partCount, pageNumber } = frame;
  const [textColumn, brandColumn] = splitColumn(column, column.widthPt - BRAND_WIDTH_PT);
  const [labelColumn, titleColumn] = splitColumn(textColumn, HEADER_LABEL_WIDTH_PT);
  const partLabel = joinDetails([label, partCount > 1 && `Part ${partNumber} of ${partCount}`]);
  const runningTitle = pageNumber > 1 ? truncateText(title, 'small', titleColumn.widthPt) : null;
  const header = overlayBlocks([
    createText(partLabel.toUpperCase(), 'overline', labelColumn),
    createText(runningTitle, 'small', titleColumn, 'right'),
    createText('Vitrine', 'strong', brandColumn, 'right'),
  ]);
  return padBlock(header, MARGIN_PT).shapes;
}

export function createPageFooter(frame: PageFrame, { column, bottomPt }: ContentArea): Shape[] {
  const { generationDateText, pageNumber, pageCount } = frame;
  const [disclaimerColumn, pageColumn] = splitColumn(column, DISCLAIMER_WIDTH_PT);
  const pageText = `Generated ${generationDateText} · Page ${pageNumber} of ${pageCount}`;
  const footerText = overlayBlocks([
    createText(REPORT_DISCLAIMER, 'small', disclaimerColumn),
    createText(pageText, 'small', pageColumn, 'right'),
  ]);
  return padBlock(stackBlocks([createRule(column), padBlock(footerText, 7)]), bottomPt + 8).shapes;
}
