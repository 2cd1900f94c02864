// Opens or recovers the store, and starts the work that runs beside the screens.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { AppCore } from '../core/appCore';
import { launchCore } from '../core/launch';
import { startCheckpointScheduler } from '../core/storage/checkpointScheduler';
import { AppCoreContext } from '../hooks/useAppCore';
import { useServices } from '../hooks/useServices';
import { ErrorBoundary } from '../views/recovery/ErrorBoundary';
import { LaunchFailureScreen } from '../views/recovery/LaunchFailureScreen';
import { RecoveryReportGate } from '../views/recovery/RecoveryReportGate';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [launch, setLaunch] = useState(() => launchCore(services));

  function retryLaunch(): boolean {
    const nextLaunch = launchCore(services);
    setLaunch(nextLaunch);
    return 'core' in nextLaunch;
  }

  if ('core' in launch) return <CoreProvider core={launch.core}>{children}</CoreProvider>;
  return <LaunchFailureScreen failure={launch.failure} onRetry={retryLaunch} />;
}

function CoreProvider({ core, children }: { core: AppCore; children: ReactNode }): ReactElement {
  useEffect(() => startCheckpointScheduler(core.repository, core.services.system), [core]);
  useEffect(() => core.subscription.startRefreshing(), [core]);

  return (
    <AppCoreContext value={core}>
      <ErrorBoundary>
        <RecoveryReportGate>{children}</RecoveryReportGate>
      </ErrorBoundary>
    </AppCoreContext>
  );
}
