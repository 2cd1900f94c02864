import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MissingRecordsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="MissingRecords" />
    </Screen>
  );
}
