import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Export" />
    </Screen>
  );
}
