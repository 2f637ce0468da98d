import { getDeferredTime } from '@duebell/core';
import type { AndroidChannel, Notification } from '@notifee/react-native';

import { selectSettings } from '../../redux/selectors/accountSelectors';
import type { ServiceContext } from '../serviceContext';
import type { AlertText } from './alertText';
import { DEFAULT_IMPORTANCE, LOW_IMPORTANCE } from './notifeeEnums';
import { BASE_ANDROID_OPTIONS, encodeNotificationText } from './notificationContent';

const SHARED_TOPIC = 'shared';

const SHARED_CHANNEL: AndroidChannel = {
  id: 'shared',
  name: 'Shared tasks',
  importance: DEFAULT_IMPORTANCE,
  sound: 'default',
};
const QUIET_SHARED_CHANNEL: AndroidChannel = {
  id: 'shared_quiet',
  name: 'Shared tasks in quiet hours',
  importance: LOW_IMPORTANCE,
  vibration: false,
};

export function isSharedNotification(notification: Notification): boolean {
  return notification.data?.topic === SHARED_TOPIC;
}

/** Shows a notification, silent in quiet hours, that opens the Shared tab. The same `id` replaces it. */
export async function showSharedNotification(
  { platform, store }: ServiceContext,
  { id, ...text }: AlertText & { id: string },
): Promise<void> {
  const { os, clock, notifications } = platform;
  const context = { settings: selectSettings(store.getState()), timezone: clock.getTimezone() };
  const isQuiet = getDeferredTime(clock.getNow().toISOString(), 'gentle', context) !== null;
  const channel = isQuiet ? QUIET_SHARED_CHANNEL : SHARED_CHANNEL;
  await notifications.createChannels([channel]);
  await notifications.displayNotification({
    id,
    ...encodeNotificationText(text, os),
    data: { topic: SHARED_TOPIC },
    android: { ...BASE_ANDROID_OPTIONS, channelId: channel.id, onlyAlertOnce: true },
    ios: {
      threadId: SHARED_TOPIC,
      ...(isQuiet ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    },
  });
}
