import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PhotoViewerScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="PhotoViewer" />
    </Screen>
  );
}
