// Text in the app's type scale.

import type { ReactElement } from 'react';
import { type GetProps, styled, Text as TamaguiText } from 'tamagui';

const TABULAR_FIGURES: ['tabular-nums'] = ['tabular-nums'];

const StyledText = styled(TamaguiText, {
  // Without an explicit family, a phone falls back to the system font.
  fontFamily: '$body',
  fontSize: 15,
  lineHeight: 21,
  color: '$text',
  textAlign: 'left',

  variants: {
    variant: {
      largeTitle: { fontFamily: '$bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
      title: { fontFamily: '$bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
      heading: { fontFamily: '$semibold', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
      label: { fontFamily: '$medium', fontSize: 16, lineHeight: 22 },
      caption: { fontSize: 13, lineHeight: 18 },
    },
    weight: {
      regular: { fontFamily: '$body' },
      medium: { fontFamily: '$medium' },
      semibold: { fontFamily: '$semibold' },
      bold: { fontFamily: '$bold' },
    },
    isSecondary: { true: { color: '$textSecondary' } },
    isTabular: { true: { fontVariant: TABULAR_FIGURES } },
  } as const,
});

export type TextProps = GetProps<typeof StyledText>;

export function Text(props: TextProps): ReactElement {
  // The `heading` role requires a level.
  return <StyledText {...props} {...(props.role === 'heading' && { 'aria-level': 2 })} />;
}
