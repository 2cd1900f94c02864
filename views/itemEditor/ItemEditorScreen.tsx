import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ItemEditorScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="ItemEditor" />
    </Screen>
  );
}
