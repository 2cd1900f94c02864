// The type scale of reports. Line wrapping and the style sheet both read it.

import { LIGHT_COLORS } from '../../../constants/colors';

export interface TextStyle {
  sizePt: number;
  lineHeightPt: number;
  isBold: boolean;
  color: string;
}

const { text, textSecondary, accent } = LIGHT_COLORS;

export const TEXT_STYLES = {
  title: { sizePt: 26, lineHeightPt: 32, isBold: true, color: text },
  longTitle: { sizePt: 18, lineHeightPt: 24, isBold: true, color: text },
  figure: { sizePt: 16, lineHeightPt: 21, isBold: true, color: text },
  heading: { sizePt: 13, lineHeightPt: 18, isBold: true, color: text },
  name: { sizePt: 11, lineHeightPt: 15, isBold: true, color: text },
  strong: { sizePt: 9, lineHeightPt: 12, isBold: true, color: text },
  body: { sizePt: 9, lineHeightPt: 12, isBold: false, color: text },
  label: { sizePt: 9, lineHeightPt: 12, isBold: false, color: textSecondary },
  small: { sizePt: 8, lineHeightPt: 11.5, isBold: false, color: textSecondary },
  overline: { sizePt: 8, lineHeightPt: 11.5, isBold: true, color: accent },
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
