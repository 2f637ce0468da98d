import type { AppServices } from '../appServices';
import { refreshClock } from '../clock/clockTicker';
import { handleNotificationEvent, isRelevantEvent } from './notificationEvents';

/** Registers the work for which the OS starts or wakes the app without showing it. */
export function registerHeadlessHandlers(services: AppServices): void {
  const { platform, session, synchronizer, alerts, reportError } = services;

  /** `runLocalWork` precedes the sync, because the OS can suspend the app while it waits for the network. */
  async function runHeadlessTask(runLocalWork: () => Promise<void>): Promise<void> {
    if (!(await session.loadLocalData())) {
      return;
    }
    refreshClock(services);
    await runLocalWork().catch(reportError);
    await synchronizer.requestSync();
    // A sync that fails can still have changed tasks in an earlier request.
    await alerts.replan();
  }

  platform.notifications.onBackgroundEvent(async event => {
    if (isRelevantEvent(event)) {
      await runHeadlessTask(() => handleNotificationEvent(services, event));
    }
  });
  platform.alarm.registerReplanTask(({ reason }) =>
    runHeadlessTask(reason === 'system' ? alerts.rescheduleAll : alerts.replan),
  );
  // This rejects if the user has turned off Background App Refresh, which is not a defect.
  platform.backgroundFetch
    .registerTask(() => runHeadlessTask(alerts.replan))
    .catch(() => undefined);
}
