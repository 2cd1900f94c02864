// The timeline of the provenance PDF, and the numbered documents that it refers to.

import { joinDetails } from '../../utils/text';
import { getEventTitle } from '../records/events';
import type { ProvenanceEvent } from '../records/types';
import { formatEventCaption, formatOptionalMoney, numberPhotos } from './itemFacts';
import type { DocumentedEvent } from './itemHistory';
import {
  type Block,
  createBox,
  createGap,
  createText,
  overlayBlocks,
  padBlock,
  RULE_THICKNESS_PT,
  splitColumn,
  stackBlocks,
} from './layout/blocks';
import type { ReportContext } from './reportContent';
import type { CaptionedPhoto } from './sections';

export const DATE_WIDTH_PT = 80;
export const DATE_GAP_PT = 24;
const DOT_DIAMETER_PT = 7;
const DOT_TOP_PT = 2.5;

interface Timeline {
  blocks: Block[];
  documents: CaptionedPhoto[];
}

export function createTimeline(
  context: ReportContext,
  documentedEvents: readonly DocumentedEvent[],
): Timeline {
  const timeline: Timeline = { blocks: [], documents: [] };
  for (const [index, { event, documents }] of documentedEvents.entries()) {
    const firstNumber = timeline.documents.length + 1;
    const eventCaption = formatEventCaption(context.formatter, event);
    for (const { photo, caption } of numberPhotos(documents, 'Document', firstNumber)) {
      timeline.documents.push({ photo, caption: joinDetails([caption, eventCaption]) });
    }
    const documentReference = formatDocumentRange(firstNumber, timeline.documents.length);
    const isLast = index === documentedEvents.length - 1;
    timeline.blocks.push({
      ...createEventBlock(context, event, documentReference, isLast),
      continuationLabel: eventCaption,
    });
  }
  return timeline;
}

function formatDocumentRange(firstNumber: number, lastNumber: number): string | null {
  if (lastNumber < firstNumber) return null;
  if (lastNumber === firstNumber) return `See document ${firstNumber}`;
  return `See documents ${firstNumber} to ${lastNumber}`;
}

function createEventBlock(
  { formatter, column }: ReportContext,
  event: ProvenanceEvent,
  documentReference: string | null,
  isLast: boolean,
): Block {
  const [dateColumn, textColumn] = splitColumn(column, DATE_WIDTH_PT, DATE_GAP_PT);
  const price = formatOptionalMoney(formatter, event.amountCents, event.currency);
  const text = stackBlocks([
    padBlock(createText(getEventTitle(event), 'strong', textColumn), 0, 1.5),
    createText(joinDetails([event.counterparty, event.location]), 'body', textColumn),
    createText(price && `Price: ${price}`, 'body', textColumn),
    createText(event.reference && `Police reference: ${event.reference}`, 'body', textColumn),
    createText(event.notes, 'body', textColumn),
    createText(documentReference, 'label', textColumn),
    createGap(isLast ? 0 : 13),
  ]);

  const axisPt = column.leftPt + DATE_WIDTH_PT + DATE_GAP_PT / 4;
  const lineColumn = { leftPt: axisPt - RULE_THICKNESS_PT / 2, widthPt: RULE_THICKNESS_PT };
  const dotColumn = { leftPt: axisPt - DOT_DIAMETER_PT / 2, widthPt: DOT_DIAMETER_PT };
  return overlayBlocks([
    padBlock(createBox('rule', lineColumn, text.heightPt - DOT_TOP_PT), DOT_TOP_PT),
    padBlock(createBox('dot', dotColumn, DOT_DIAMETER_PT), DOT_TOP_PT),
    createText(formatter.formatDate(event.date), 'label', dateColumn),
    text,
  ]);
}
