import { NUDGES_PER_HALVING, type PlannedAlert } from '@duebell/core';
import type { AndroidChannel } from '@notifee/react-native';

import type { Notifications } from '../../platform/notifications';
import { DEFAULT_IMPORTANCE, HIGH_IMPORTANCE } from './notifeeEnums';

export const SNOOZE_ACTION_MIN = 10;
export const TASK_CATEGORY_ID = 'task';
export const TASK_ACTIONS = [
  { id: 'done', title: 'Done' },
  { id: 'snooze', title: `Snooze ${SNOOZE_ACTION_MIN} min` },
] as const;

/** `sound` names a bundled .wav file, which iOS plays too. */
type AlertChannel = AndroidChannel & { sound: string };

/** Android fixes a channel's sound and vibration when it is created. A change needs a new `id`. */
export const ALERT_CHANNELS = {
  headsUp: {
    id: 'heads_up',
    name: 'Heads-up',
    importance: DEFAULT_IMPORTANCE,
    sound: 'heads_up',
    vibrationPattern: [10, 120],
  },
  due: {
    id: 'due',
    name: 'Due now',
    importance: HIGH_IMPORTANCE,
    sound: 'due',
    vibrationPattern: [10, 250, 150, 250],
  },
  nudge: {
    id: 'nudge',
    name: 'Nudges',
    importance: HIGH_IMPORTANCE,
    sound: 'nudge',
    vibrationPattern: [10, 350, 150, 350, 150, 350],
  },
  urgentNudge: {
    id: 'nudge_urgent',
    name: 'Insistent nudges',
    importance: HIGH_IMPORTANCE,
    sound: 'nudge_urgent',
    vibrationPattern: [10, 600, 150, 600, 150, 600, 150, 900],
  },
  alarm: {
    id: 'alarm_fallback',
    name: 'Backup alarms',
    importance: HIGH_IMPORTANCE,
    sound: 'alarm',
    vibrationPattern: [10, 1000, 300, 1000, 300, 1000, 300, 1000],
  },
} satisfies Record<string, AlertChannel>;

/** A nudge is urgent from the first halving of the interval on. */
export function isUrgentNudge({ kind, nudgeNumber }: PlannedAlert): boolean {
  return kind === 'nudge' && nudgeNumber > NUDGES_PER_HALVING;
}

export function getAlertChannel(alert: PlannedAlert): AlertChannel {
  if (isUrgentNudge(alert)) {
    return ALERT_CHANNELS.urgentNudge;
  }
  return ALERT_CHANNELS[alert.kind === 'limitNotice' ? 'due' : alert.kind];
}

/** Creates Android's channels and iOS's category. Notifee ignores the other platform's call. */
export async function registerChannels(notifications: Notifications): Promise<void> {
  await notifications.createChannels(Object.values(ALERT_CHANNELS));
  await notifications.setNotificationCategories([
    { id: TASK_CATEGORY_ID, actions: [...TASK_ACTIONS] },
  ]);
}
