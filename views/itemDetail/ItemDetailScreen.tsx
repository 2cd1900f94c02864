import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ItemDetailScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="ItemDetail" />
    </Screen>
  );
}
