/**
 * Notifee's enum values. Importing the enums would load its native module, which only the adapter
 * may do. The compiler checks each number against the member in its type.
 */
import type {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from '@notifee/react-native';

export const PRESS_EVENT: EventType.PRESS = 1;
export const ACTION_PRESS_EVENT: EventType.ACTION_PRESS = 2;
export const DELIVERED_EVENT: EventType.DELIVERED = 3;

export const TIMESTAMP_TRIGGER: TriggerType.TIMESTAMP = 0;
export const SET_AND_ALLOW_WHILE_IDLE: AlarmType.SET_AND_ALLOW_WHILE_IDLE = 1;
export const SET_ALARM_CLOCK: AlarmType.SET_ALARM_CLOCK = 4;

export const LOW_IMPORTANCE: AndroidImportance.LOW = 2;
export const DEFAULT_IMPORTANCE: AndroidImportance.DEFAULT = 3;
export const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;

export const AUTHORIZATION_NOT_DETERMINED: AuthorizationStatus.NOT_DETERMINED = -1;
export const AUTHORIZATION_DENIED: AuthorizationStatus.DENIED = 0;

export const SETTING_NOT_SUPPORTED: IOSNotificationSetting.NOT_SUPPORTED = -1;
export const SETTING_DISABLED: IOSNotificationSetting.DISABLED = 0;
