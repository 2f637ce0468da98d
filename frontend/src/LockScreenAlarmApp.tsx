import type { ReactElement } from 'react';

import { RootProviders } from './context/RootProviders';
import { useStoreSelector } from './hooks/useStoreSelector';
import { AlarmScreen } from './screens/Alarm/AlarmScreen';
import { LoadFailureScreen } from './screens/LoadFailure/LoadFailureScreen';
import type { AppServices } from './services/appServices';

function LockScreenAlarm(): ReactElement | null {
  const alarm = useStoreSelector(state => state.alerts.ringingAlarms[0]);
  const hasLoadFailed = useStoreSelector(state => state.account.sessionStatus === 'loadFailed');
  if (hasLoadFailed) {
    return <LoadFailureScreen />;
  }
  return alarm ? <AlarmScreen alarm={alarm} /> : null;
}

/** The root of Android's lock-screen activity. It must expose nothing but the ringing alarm. */
export function LockScreenAlarmApp({ services }: { services: AppServices }): ReactElement {
  return (
    <RootProviders services={services}>
      <LockScreenAlarm />
    </RootProviders>
  );
}
