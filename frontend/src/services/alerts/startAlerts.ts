import type { Event } from '@notifee/react-native';

import { selectSettings } from '../../redux/selectors/accountSelectors';
import { selectStoredTasks } from '../../redux/selectors/taskSelectors';
import { watchStore } from '../../redux/store';
import type { AppServices } from '../appServices';
import { handleNotificationEvent, isRelevantEvent, openNotification } from './notificationEvents';

/** Subscribes to everything that starts a replan in a running app. Returns the unsubscribe functions. */
export function startAlerts(services: AppServices): (() => void)[] {
  const { platform, store, session, alerts, reportError } = services;

  async function handleForegroundEvent(event: Event): Promise<void> {
    // On iOS the tap that launched the app arrives here, possibly before the store is loaded.
    if (isRelevantEvent(event) && (await session.loadLocalData())) {
      await handleNotificationEvent(services, event);
    }
  }

  return [
    watchStore(store, state => state.account.sessionStatus, alerts.replan),
    watchStore(store, selectStoredTasks, alerts.replan),
    watchStore(store, selectSettings, alerts.replan),
    watchStore(store, state => state.clock.timezone, alerts.replan),
    watchStore(store, state => state.clock.uses24HourClock, alerts.replan),
    platform.appLifecycle.addListener(alerts.replan),
    platform.alarm.addChangeListener(alerts.replan),
    platform.notifications.onForegroundEvent(event =>
      handleForegroundEvent(event).catch(reportError),
    ),
  ];
}

/** Runs when the main screen mounts, which a headless start never does. */
export async function handleUiStart(services: AppServices): Promise<void> {
  const { platform, alerts } = services;
  if (platform.os !== 'android') {
    return;
  }
  const initialNotification = await platform.notifications.getInitialNotification();
  if (initialNotification?.pressAction.id === 'default') {
    openNotification(services, initialNotification.notification);
  }
  // A force stop cancels the OS alarms, but notifee still lists their triggers.
  await alerts.rescheduleAll();
}
