// Replaces a screen whose record has been deleted.

import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen, ScreenScrollView } from './Screen';

/** `noun` names the kind of record: "item" or "collection". */
export function MissingRecordScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen>
      <Header />
      <ScreenScrollView>
        <EmptyState icon="trash-outline" tint="gray" title={`This ${noun} was deleted`} />
      </ScreenScrollView>
    </Screen>
  );
}
