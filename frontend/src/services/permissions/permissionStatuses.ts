import type { NotificationSettings } from '@notifee/react-native';

import type { PlatformServices } from '../../platform/platformServices';
import {
  permissionsChanged,
  type PermissionStatus,
  type PermissionStatuses,
} from '../../redux/slices/permissionsSlice';
import {
  AUTHORIZATION_DENIED,
  AUTHORIZATION_NOT_DETERMINED,
  SETTING_DISABLED,
  SETTING_NOT_SUPPORTED,
} from '../alerts/notifeeEnums';
import { ALERT_CHANNELS } from '../alerts/notificationChannels';
import type { ServiceContext } from '../serviceContext';

/** A user may turn off heads-ups without being warned. */
const REQUIRED_CHANNELS = [ALERT_CHANNELS.due, ALERT_CHANNELS.nudge, ALERT_CHANNELS.urgentNudge];

function toStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'denied';
}

function getNotificationStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  return authorizationStatus === AUTHORIZATION_NOT_DETERMINED
    ? 'notDetermined'
    : toStatus(authorizationStatus !== AUTHORIZATION_DENIED);
}

async function readIosStatuses({
  notifications,
  alarm,
}: PlatformServices): Promise<PermissionStatuses> {
  const [settings, { alarmKit, canUseTimeSensitive }] = await Promise.all([
    notifications.getNotificationSettings(),
    alarm.getPermissions(),
  ]);
  const statuses: PermissionStatuses = { notifications: getNotificationStatus(settings) };
  if (alarmKit !== 'unavailable') {
    statuses.alarmKit = alarmKit;
  }
  // iOS reports these settings only while notifications are allowed.
  if (statuses.notifications === 'granted') {
    const { sound, criticalAlert } = settings.ios;
    statuses.sounds = toStatus(sound !== SETTING_DISABLED);
    statuses.timeSensitive = toStatus(canUseTimeSensitive);
    statuses.criticalAlerts =
      criticalAlert === SETTING_NOT_SUPPORTED
        ? 'unavailable'
        : toStatus(criticalAlert !== SETTING_DISABLED);
  }
  return statuses;
}

async function readAndroidStatuses({
  notifications,
  alarm,
}: PlatformServices): Promise<PermissionStatuses> {
  const [settings, channels, isBatteryOptimized, alarmPermissions] = await Promise.all([
    notifications.getNotificationSettings(),
    notifications.getChannels(),
    notifications.isBatteryOptimizationEnabled(),
    alarm.getPermissions(),
  ]);
  const hasBlockedChannel = channels.some(
    channel => channel.blocked && REQUIRED_CHANNELS.some(({ id }) => id === channel.id),
  );
  return {
    notifications: getNotificationStatus(settings),
    ...(hasBlockedChannel && { channels: 'denied' }),
    exactAlarms: toStatus(alarmPermissions.canScheduleExactAlarms),
    fullScreen: toStatus(alarmPermissions.canUseFullScreenIntent),
    battery: toStatus(!isBatteryOptimized),
  };
}

/** Reads the statuses from the OS and copies them into the store. */
export async function refreshPermissions({
  platform,
  store,
}: ServiceContext): Promise<PermissionStatuses> {
  const readStatuses = platform.os === 'ios' ? readIosStatuses : readAndroidStatuses;
  const statuses = await readStatuses(platform);
  if (JSON.stringify(statuses) !== JSON.stringify(store.getState().permissions.statuses)) {
    store.dispatch(permissionsChanged(statuses));
  }
  return statuses;
}
