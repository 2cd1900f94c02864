import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Paywall" />
    </Screen>
  );
}
