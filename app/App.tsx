// The root component. An entry point hands it the services.

import { type ReactElement, useEffect } from 'react';

import { ToastProvider } from '../components/ToastProvider';
import type { Services } from '../services';
import { AppNavigation } from './AppNavigation';
import { BaseProviders } from './BaseProviders';
import { LockProvider } from './LockProvider';
import { NotificationScheduler } from './NotificationScheduler';
import { StoreProvider } from './StoreProvider';

export function App({ services }: { services: Services }): ReactElement {
  // iOS can reset the exclusion during file operations, so it is set at every launch.
  useEffect(() => services.privacy.excludeFromBackup(), [services]);

  return (
    <BaseProviders services={services}>
      <LockProvider>
        <ToastProvider>
          <StoreProvider>
            <NotificationScheduler />
            <AppNavigation />
          </StoreProvider>
        </ToastProvider>
      </LockProvider>
    </BaseProviders>
  );
}
