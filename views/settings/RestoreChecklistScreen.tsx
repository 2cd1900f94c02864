import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RestoreChecklistScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="RestoreChecklist" />
    </Screen>
  );
}
