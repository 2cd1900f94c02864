// Breaks text into lines. The print engine never wraps, so a text's height is the same in all fonts.

import type { TextStyle } from './textStyles';
import { getCharacterWidthEm, getPointsPerEm } from './textWidth';

export interface TextLine {
  /** Empty for the gap between two paragraphs. */
  text: string;
  /** The direction of the line's paragraph. */
  isRightToLeft: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Consecutive blank lines become one, so that they cannot produce a blank page. */
export function wrapText(text: string, style: TextStyle, widthPt: number): TextLine[] {
  const maxWidthEm = widthPt / getPointsPerEm(style);
  const lines: TextLine[] = [];
  for (const rawParagraph of text.split(LINE_BREAK)) {
    const paragraph = rawParagraph.replace(CONTROL_CHARACTER, ' ').trim();
    if (paragraph === '' && !lines.at(-1)?.text) continue;
    const isRightToLeft = RIGHT_TO_LEFT_START.test(paragraph);
    for (const lineText of wrapParagraph(paragraph, maxWidthEm)) {
      lines.push({ text: lineText, isRightToLeft });
    }
  }
  return lines;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let remainingText = paragraph;
  do {
    const breakIndex = findBreakIndex(remainingText, maxWidthEm);
    lines.push(remainingText.slice(0, breakIndex).trimEnd());
    remainingText = remainingText.slice(breakIndex).trimStart();
  } while (remainingText !== '');
  return lines;
}

/** Returns the end of the first line: its last space or, without one, its last fitting character. */
function findBreakIndex(text: string, maxWidthEm: number): number {
  let index = 0;
  let lastSpaceIndex = 0;
  let widthEm = 0;
  for (const character of text) {
    if (character === ' ') lastSpaceIndex = index;
    widthEm += getCharacterWidthEm(character);
    if (widthEm > maxWidthEm && index > 0) return lastSpaceIndex || index;
    index += character.length;
  }
  return index;
}
