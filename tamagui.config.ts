// The Tamagui tokens, themes and fonts.

import { createFont, createTamagui, createTokens } from 'tamagui';

import { DARK_COLORS, LIGHT_COLORS } from './constants/colors';
import { SCREEN_MARGIN } from './constants/layout';

// Each weight is its own family, because Android cannot select among runtime-loaded weights.
function createInterFont(family: string): ReturnType<typeof createFont> {
  return createFont({ family, size: { true: 15 }, lineHeight: { true: 21 } });
}

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createInterFont('Inter-Regular'),
    medium: createInterFont('Inter-Medium'),
    semibold: createInterFont('Inter-SemiBold'),
    bold: createInterFont('Inter-Bold'),
  },
  themes: { light: LIGHT_COLORS, dark: DARK_COLORS },
  tokens: createTokens({
    space: { true: 16, screen: SCREEN_MARGIN },
    size: { true: 52 },
    radius: { true: 16, small: 8, tile: 12, card: 16, sheet: 24, full: 999 },
    zIndex: { true: 0 },
  }),
  settings: {
    defaultFont: 'body',
    allowedStyleValues: 'strict',
    disableSSR: true,
    // React Native positions views relatively, and the browser preview must match.
    defaultPosition: 'relative',
  },
});

type VitrineConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads this merge.
  interface TamaguiCustomConfig extends VitrineConfig {}
}
