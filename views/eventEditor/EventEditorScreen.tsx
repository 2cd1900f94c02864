import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventEditorScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="EventEditor" />
    </Screen>
  );
}
