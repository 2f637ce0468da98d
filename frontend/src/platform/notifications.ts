import notifee from '@notifee/react-native';
import { Linking } from 'react-native';

export type Notifications = Pick<
  typeof notifee,
  | 'createChannels'
  | 'getChannels'
  | 'setNotificationCategories'
  | 'createTriggerNotification'
  | 'getTriggerNotifications'
  | 'cancelTriggerNotifications'
  | 'displayNotification'
  | 'getDisplayedNotifications'
  | 'cancelDisplayedNotifications'
  | 'getInitialNotification'
  | 'onForegroundEvent'
  | 'onBackgroundEvent'
  | 'getNotificationSettings'
  | 'requestPermission'
  | 'isBatteryOptimizationEnabled'
  | 'openNotificationSettings'
  | 'openAlarmPermissionSettings'
  | 'openBatteryOptimizationSettings'
> & {
  /** Notifee's `openNotificationSettings` does nothing on iOS. */
  openAppSettings(): Promise<void>;
};

// Notifee's methods are arrow functions on the instance, so a spread keeps them bound.
export const notificationsAdapter: Notifications = {
  ...notifee,
  openAppSettings: () => Linking.openSettings(),
};
