// Hosts the sheets above its children.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useObservable } from '../hooks/useObservable';
import { useOpenSheets } from '../hooks/useOpenSheets';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useObservable(useOpenSheets()).length > 0;
  return (
    <BottomSheetModalProvider>
      <View style={{ flex: 1 }} aria-hidden={hasOpenSheet} collapsable={false}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
