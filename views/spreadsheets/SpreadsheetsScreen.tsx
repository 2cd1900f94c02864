import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SpreadsheetsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Spreadsheets" />
    </Screen>
  );
}
