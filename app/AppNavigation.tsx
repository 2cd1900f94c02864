// The navigation container. With the lock on, it reopens the last screen after a cold launch.

import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SheetHost } from '../components/SheetHost';
import { getRestorableRoutes, LAST_ROUTES_PREFERENCE } from '../core/lock/lastScreen';
import { useAppCore } from '../hooks/useAppCore';
import { useLock } from '../hooks/useLock';
import { RootNavigator } from './RootNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function AppNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const { preferences } = useAppCore();
  const lock = useLock();
  const [initialState] = useState(() => {
    const routes = preferences.getValue(LAST_ROUTES_PREFERENCE);
    return lock.wasEnabledAtLaunch && routes.length > 0 ? { routes } : undefined;
  });

  // Also runs while the lock is off, since the user may turn it on and then not navigate.
  function persistRoutes(state: NavigationState | undefined): void {
    preferences.setValue(LAST_ROUTES_PREFERENCE, getRestorableRoutes(state?.routes ?? []));
  }

  return (
    <NavigationContainer theme={theme} initialState={initialState} onStateChange={persistRoutes}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}
