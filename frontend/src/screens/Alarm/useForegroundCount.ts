import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Returns how often the app has entered the foreground since the component mounted. */
export function useForegroundCount(): number {
  const { appLifecycle } = useServices().platform;
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(
    () =>
      appLifecycle.addListener(isForeground => {
        if (isForeground) {
          setForegroundCount(count => count + 1);
        }
      }),
    [appLifecycle],
  );
  return foregroundCount;
}
