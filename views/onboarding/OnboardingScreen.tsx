import type { ReactElement } from 'react';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Onboarding" />
    </Screen>
  );
}
