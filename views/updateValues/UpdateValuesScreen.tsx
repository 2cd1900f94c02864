import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function UpdateValuesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="UpdateValues" />
    </Screen>
  );
}
