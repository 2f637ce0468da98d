import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashBoundary } from '../components/CrashFallback/CrashBoundary';
import type { AppServices } from '../services/appServices';
import { PaletteProvider } from './PaletteContext';
import { ServicesContext } from './ServicesContext';

export function RootProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <PaletteProvider>
              <CrashBoundary>{children}</CrashBoundary>
            </PaletteProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
