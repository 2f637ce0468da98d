import type { ReactElement } from 'react';

import { CrashBoundary } from './components/CrashFallback/CrashBoundary';
import { ToastHost } from './components/ToastHost/ToastHost';
import { RootProviders } from './context/RootProviders';
import { useAlertStartUp } from './hooks/useAlertStartUp';
import { SessionNavigation } from './navigation/SessionNavigation';
import { AlarmOverlay } from './screens/Alarm/AlarmOverlay';
import type { AppServices } from './services/appServices';

export function DuebellApp({ services }: { services: AppServices }): ReactElement {
  useAlertStartUp(services);
  return (
    <RootProviders services={services}>
      {/* The screens have their own boundary, so that an alarm still rings after one fails. */}
      <CrashBoundary>
        <SessionNavigation />
      </CrashBoundary>
      <ToastHost />
      <AlarmOverlay />
    </RootProviders>
  );
}
