// A row of chips that scrolls sideways from one edge of the screen to the other.

import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_MARGIN } from '../constants/layout';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
