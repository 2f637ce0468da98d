import { foregroundChanged } from '../redux/slices/lifecycleSlice';
import { startAlerts } from './alerts/startAlerts';
import type { AppServices } from './appServices';
import { refreshClock, startClockTicker } from './clock/clockTicker';
import { watchCrashReportUser } from './session/watchCrashReportUser';
import { startSpaces } from './spaces/startSpaces';
import { startSync } from './sync/startSync';

/** Connects the services to the device and loads the local data. Returns the function that stops them. */
export function startAppServices(services: AppServices): () => void {
  const { appLifecycle } = services.platform;

  function handleLifecycleChange(isForeground: boolean): void {
    services.store.dispatch(foregroundChanged(isForeground));
    refreshClock(services);
  }

  handleLifecycleChange(appLifecycle.isForeground());
  const stopFunctions = [
    startClockTicker(services),
    appLifecycle.addListener(handleLifecycleChange),
    watchCrashReportUser(services),
    ...startAlerts(services),
    ...startSync(services),
    ...startSpaces(services),
  ];
  services.session.loadLocalData();
  return () => stopFunctions.forEach(stopFunction => stopFunction());
}
