import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SpreadsheetImportScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="SpreadsheetImport" />
    </Screen>
  );
}
