import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LegalScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Legal" />
    </Screen>
  );
}
