// The root component. An entry point hands it the services.

import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SheetHost } from '../components/SheetHost';
import { ToastProvider } from '../components/ToastProvider';
import type { Services } from '../services';
import { BaseProviders } from './BaseProviders';
import { RootNavigator } from './RootNavigator';
import { StoreProvider } from './StoreProvider';
import { useNavigationTheme } from './useNavigationTheme';

export function App({ services }: { services: Services }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <BaseProviders services={services}>
      <ToastProvider>
        <StoreProvider>
          <NavigationContainer theme={theme}>
            <SheetHost>
              <RootNavigator />
            </SheetHost>
          </NavigationContainer>
        </StoreProvider>
      </ToastProvider>
    </BaseProviders>
  );
}
