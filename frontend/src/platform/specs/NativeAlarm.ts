import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** An alarm is scheduled until `fireAtMs`, and then rings until it is stopped. */
export type Alarm = {
  /** The id of the planned alert, or `snooze:<press id>` for an alarm that a press added. */
  id: string;
  taskId: string;
  seriesId: string;
  title: string;
  dueAtMs: number;
  fireAtMs: number;
};

/**
 * A press of an alarm's button outside React. Native code has already stopped the sound and, in
 * case JavaScript never runs, changed the task's alarms: "done" removes all of them, and "snooze"
 * replaces those of the next 10 minutes with one 10 minutes after the press.
 */
export type AlarmPress = {
  id: string;
  taskId: string;
  seriesId: string;
  button: 'done' | 'snooze' | 'open';
  pressedAtMs: number;
};

export type AlarmPermissions = {
  /** "unavailable" on Android and before iOS 26. */
  alarmKit: 'unavailable' | 'notDetermined' | 'denied' | 'granted';
  /** Always true on iOS. */
  canScheduleExactAlarms: boolean;
  /** Always true on iOS. */
  canUseFullScreenIntent: boolean;
  /** False if the user disabled time-sensitive notifications. Always true on Android. */
  canUseTimeSensitive: boolean;
};

export interface Spec extends TurboModule {
  /**
   * Replaces every alarm that has not fired. Ringing alarms are unaffected. On iOS, it rejects at
   * the first alarm that AlarmKit refuses, and the earlier ones stay scheduled.
   */
  replaceScheduledAlarms(alarms: Alarm[]): Promise<void>;
  /** Returns the alarms that have not fired, soonest first. */
  listScheduledAlarms(): Promise<Alarm[]>;
  /** Returns the alarms that fired and were not stopped, oldest first, at most one per task. */
  listRingingAlarms(): Promise<Alarm[]>;
  /** Stops every ringing alarm of the task that `alarmId` belongs to. Ignores an unknown id. */
  stopAlarm(alarmId: string): Promise<void>;
  /** Returns the recorded presses, oldest first, until they are acknowledged. */
  listPresses(): Promise<AlarmPress[]>;
  acknowledgePresses(pressIds: string[]): Promise<void>;
  getPermissions(): Promise<AlarmPermissions>;
  /** iOS: requests AlarmKit authorization. Android: opens the full-screen intent settings page. */
  requestPermission(): Promise<void>;
  /** In Android's alarm activity, asks to unlock and opens the app. Elsewhere, does nothing. */
  openApp(): Promise<void>;
  /** Emitted when an alarm starts or stops ringing, and when a press is recorded. */
  readonly onAlarmsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DuebellAlarm');
