// The providers that need no records: services, fonts, theme, gestures, keyboard and queries.

import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TamaguiProvider } from 'tamagui';

import { useColors, useIsDarkTheme } from '../hooks/useColors';
import { type OpenSheets, OpenSheetsContext } from '../hooks/useOpenSheets';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services';
import { tamaguiConfig } from '../tamagui.config';
import { createObservable } from '../utils/observable';

const FONTS = {
  'Inter-Regular': require('../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../assets/fonts/Inter-Bold.ttf'),
  ...Ionicons.font,
};

interface BaseProvidersProps {
  services: Services;
  children: ReactNode;
}

export function BaseProviders({ services, children }: BaseProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [queryClient] = useState(createQueryClient);
  const [openSheets] = useState<OpenSheets>(() => createObservable<readonly (() => void)[]>([]));
  const isDark = useIsDarkTheme();
  const { background } = useColors();

  // The splash screen stays until the first view is drawn.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <ServicesContext value={services}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={isDark ? 'dark' : 'light'}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="auto" />
                <OpenSheetsContext value={openSheets}>{children}</OpenSheetsContext>
              </QueryClientProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </TamaguiProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

/** All work is local, so it runs offline, and only the user decides on a retry. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
