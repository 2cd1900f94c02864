import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="About" />
    </Screen>
  );
}
