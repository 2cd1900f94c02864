import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReminderEditorScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="ReminderEditor" />
    </Screen>
  );
}
