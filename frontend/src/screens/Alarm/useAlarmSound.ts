import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Loops the alarm sound while `isEnabled` and the app is visible, so that the user can stop it. */
export function useAlarmSound(isEnabled: boolean): void {
  const { platform, reportError } = useServices();
  const [isForeground, setIsForeground] = useState(() => platform.appLifecycle.isForeground());

  useEffect(() => platform.appLifecycle.addListener(setIsForeground), [platform]);
  useEffect(
    () => (isEnabled && isForeground ? platform.alarmSound.startLoop(reportError) : undefined),
    [isEnabled, isForeground, platform, reportError],
  );
}
