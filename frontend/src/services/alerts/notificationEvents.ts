import type { Event, EventDetail, Notification } from '@notifee/react-native';

import { destinationChanged } from '../../redux/slices/alertsSlice';
import type { AppServices } from '../appServices';
import { parseNotifiedAlert } from './alertNotification';
import { findTargetTask, listActiveTasks } from './alertReference';
import { ACTION_PRESS_EVENT, DELIVERED_EVENT, PRESS_EVENT } from './notifeeEnums';
import { TASK_ACTIONS } from './notificationChannels';
import { isSharedNotification } from './sharedNotification';

/** Scheduling a trigger raises an event too. Replanning on that one would never end. */
export function isRelevantEvent({ type, detail: { notification = {} } }: Event): boolean {
  if (type === DELIVERED_EVENT) {
    return parseNotifiedAlert(notification) !== undefined;
  }
  return type === PRESS_EVENT || type === ACTION_PRESS_EVENT;
}

/** A tapped alarm needs no destination, because the Alarm screen shows while it rings. */
export function openNotification({ store }: AppServices, notification: Notification): void {
  const alert = parseNotifiedAlert(notification);
  if (isSharedNotification(notification)) {
    store.dispatch(destinationChanged({ type: 'sharedTab' }));
  } else if (alert && alert.kind !== 'alarm' && alert.kind !== 'limitNotice') {
    store.dispatch(
      destinationChanged({ type: 'task', taskId: alert.taskId, seriesId: alert.seriesId }),
    );
  }
}

async function applyNotificationAction(
  services: AppServices,
  { notification = {}, pressAction }: EventDetail,
): Promise<void> {
  const alert = parseNotifiedAlert(notification);
  const action = TASK_ACTIONS.find(({ id }) => id === pressAction?.id);
  if (!alert || !action) {
    return;
  }
  // The event has no time of its own, so a repeated Snooze would extend the first.
  const snoozeUntil = findTargetTask(listActiveTasks(services), alert)?.snoozeUntil;
  const wasSnoozed = Boolean(snoozeUntil && Date.parse(snoozeUntil) > alert.fireAtMs);
  if (action.id === 'done' || !wasSnoozed) {
    await services.alerts.answerAlert(alert, action.id);
  }
}

/** Requires a loaded store. */
export async function handleNotificationEvent(
  services: AppServices,
  { type, detail }: Event,
): Promise<void> {
  if (type === PRESS_EVENT) {
    openNotification(services, detail.notification ?? {});
  } else if (type === ACTION_PRESS_EVENT) {
    await applyNotificationAction(services, detail);
  }
  await services.alerts.replan();
}
