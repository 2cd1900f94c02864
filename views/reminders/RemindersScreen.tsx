import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RemindersScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Reminders" />
    </Screen>
  );
}
