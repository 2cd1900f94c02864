// Stands in for search results while the search keys of a large collection are being prepared.

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../../hooks/useColors';

export function SearchProgress(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Searching"
      color={useColors().textSecondary}
      style={{ padding: 40 }}
    />
  );
}
