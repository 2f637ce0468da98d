import type { ReactElement } from 'react';

import { ToastHost } from './components/ToastHost/ToastHost';
import { RootProviders } from './context/RootProviders';
import { SessionNavigation } from './navigation/SessionNavigation';
import type { AppServices } from './services/appServices';

export function DuebellApp({ services }: { services: AppServices }): ReactElement {
  return (
    <RootProviders services={services}>
      <SessionNavigation />
      <ToastHost />
    </RootProviders>
  );
}
