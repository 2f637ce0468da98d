import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashFallback } from '../components/CrashFallback/CrashFallback';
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
              <ErrorBoundary FallbackComponent={CrashFallback} onError={services.reportError}>
                {children}
              </ErrorBoundary>
            </PaletteProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
