import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LossReportScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="LossReport" />
    </Screen>
  );
}
