import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CollectionDetailScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="CollectionDetail" />
    </Screen>
  );
}
