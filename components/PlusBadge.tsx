// Marks a menu action that needs Plus. Screen readers skip it, so the action keeps its name.

import type { ReactElement } from 'react';
import { View } from 'tamagui';

import { Badge } from './Badge';

export function PlusBadge(): ReactElement {
  return (
    <View aria-hidden>
      <Badge label="Plus" tint="accent" />
    </View>
  );
}
