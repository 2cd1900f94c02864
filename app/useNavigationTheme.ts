// Gives React Navigation the app's colors.

import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useIsDarkTheme } from '../hooks/useColors';

export function useNavigationTheme(): Theme {
  const isDark = useIsDarkTheme();
  const { accent, background, surface, text, border, red } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { primary: accent, background, card: surface, text, border, notification: red },
    }),
    [isDark, accent, background, surface, text, border, red],
  );
}
