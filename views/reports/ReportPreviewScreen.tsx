import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReportPreviewScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="ReportPreview" />
    </Screen>
  );
}
