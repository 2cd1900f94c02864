// Opens the store and starts the work that runs beside the screens.

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { createAppCore } from '../core/appCore';
import { startCheckpointScheduler } from '../core/storage/checkpointScheduler';
import { AppCoreContext } from '../hooks/useAppCore';
import { useServices } from '../hooks/useServices';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [core] = useState(() => createAppCore(services));

  useEffect(() => startCheckpointScheduler(core.repository, services.system), [core, services]);
  useEffect(() => core.subscription.startRefreshing(), [core]);

  return <AppCoreContext value={core}>{children}</AppCoreContext>;
}
