import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Search" />
    </Screen>
  );
}
