import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ImportScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Import" />
    </Screen>
  );
}
