import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DeleteAllDataScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="DeleteAllData" />
    </Screen>
  );
}
