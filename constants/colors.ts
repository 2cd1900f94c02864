// The color tokens of the light and dark themes.

export const LIGHT_COLORS = {
  background: '#F6F4F0',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  fill: '#ECE8E1',
  border: '#E5E0D8',
  text: '#1C1917',
  textSecondary: '#675F57',
  textInverse: '#FFFFFF',
  accent: '#9C4410',
  accentSoft: '#FFDBB2',
  accentSubtle: '#FFEDD2',
  green: '#1B6640',
  greenSoft: '#DDF3E4',
  blue: '#175CA3',
  blueSoft: '#E1EFFE',
  violet: '#6340A8',
  violetSoft: '#ECE5FA',
  red: '#B42318',
  redSoft: '#FDE6E3',
  gem: '#C4571A',
  switchOn: '#2E9E63',
  switchOff: '#C9C2B8',
  scrim: 'rgba(19, 17, 16, 0.72)',
  textOnScrim: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#131110',
  surface: '#201D1A',
  surfaceRaised: '#47413A',
  fill: '#2B2723',
  border: '#332E29',
  text: '#F6F2EC',
  textSecondary: '#ABA298',
  textInverse: '#1C1917',
  accent: '#F6AE6E',
  accentSoft: '#4A2C12',
  accentSubtle: '#2E2013',
  green: '#83D3A4',
  greenSoft: '#142C1F',
  blue: '#8DC2FA',
  blueSoft: '#15283D',
  violet: '#C2ABF5',
  violetSoft: '#271E3D',
  red: '#FB9A8F',
  redSoft: '#3B1815',
  switchOff: '#5A534B',
};

/** Foreground and background pairs for icon tiles, badges and banners. */
export const TINTS = {
  accent: { foreground: 'accent', background: 'accentSoft' },
  green: { foreground: 'green', background: 'greenSoft' },
  blue: { foreground: 'blue', background: 'blueSoft' },
  violet: { foreground: 'violet', background: 'violetSoft' },
  red: { foreground: 'red', background: 'redSoft' },
  gray: { foreground: 'textSecondary', background: 'fill' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tint = keyof typeof TINTS;
