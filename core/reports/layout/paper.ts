// Paper sizes, and the area of a page that holds content.

import type { Column } from './blocks';

export const PAPER_SIZES = ['letter', 'a4'] as const;
type PaperSize = (typeof PAPER_SIZES)[number];

export interface Paper {
  widthPt: number;
  heightPt: number;
}

export interface ContentArea {
  column: Column;
  topPt: number;
  bottomPt: number;
}

export const PAPERS: Record<PaperSize, Paper> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

export const MARGIN_PT = 42;
const CONTENT_TOP_PT = 66;
const FOOTER_HEIGHT_PT = 56;

// The regions for which Unicode CLDR lists US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionalPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getContentArea({ widthPt, heightPt }: Paper): ContentArea {
  return {
    column: { leftPt: MARGIN_PT, widthPt: widthPt - 2 * MARGIN_PT },
    topPt: CONTENT_TOP_PT,
    bottomPt: heightPt - FOOTER_HEIGHT_PT,
  };
}
