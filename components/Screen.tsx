// The frame of a screen: its safe area, scrolling content and bottom bar.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';

import type { ColorName } from '../constants/colors';
import { SCREEN_MARGIN } from '../constants/layout';

interface ScreenProps {
  background?: ColorName;
  children: ReactNode;
}

/** Fills the window and keeps its children below the status bar. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  return (
    <View flex={1} paddingTop={useSafeAreaInsets().top} backgroundColor={`$${background}`}>
      {children}
    </View>
  );
}

/** Returns the padding of scrolling content, which ends clear of the home indicator. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: useSafeAreaInsets().bottom + 24,
    gap: 20,
  };
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    // The tab index lets a hardware keyboard scroll content that has no control.
    <ScrollView
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main buttons above the home indicator. */
export function BottomBar({ background, children }: ScreenProps): ReactElement {
  return (
    <View
      paddingHorizontal="$screen"
      paddingTop={12}
      paddingBottom={Math.max(useSafeAreaInsets().bottom, 16)}
      gap={8}
      backgroundColor={background && `$${background}`}
    >
      {children}
    </View>
  );
}
