import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Alarm = {
  /** The id of the planned alert. */
  id: string;
  taskId: string;
  seriesId: string;
  title: string;
  dueAtMs: number;
  fireAtMs: number;
};

/** A press of an alarm's button outside React. The press has already stopped the sound. */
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
};

export interface Spec extends TurboModule {
  /** Replaces every alarm that has not fired. Ringing alarms are unaffected. */
  replaceScheduledAlarms(alarms: Alarm[]): Promise<void>;
  listScheduledAlarms(): Promise<Alarm[]>;
  /** Returns the alarms that fired and were not stopped, oldest first, at most one per task. */
  listRingingAlarms(): Promise<Alarm[]>;
  stopAlarm(alarmId: string): Promise<void>;
  /** Returns the recorded presses, oldest first, until they are acknowledged. */
  listPresses(): Promise<AlarmPress[]>;
  acknowledgePresses(pressIds: string[]): Promise<void>;
  getPermissions(): Promise<AlarmPermissions>;
  /** iOS: requests AlarmKit authorization. Android: opens the full-screen intent settings page. */
  requestPermission(): Promise<void>;
  /** Android: asks to unlock, then opens the main activity. iOS: does nothing. */
  openApp(): Promise<void>;
  /** Emitted when an alarm starts or stops ringing, and when a press is recorded. */
  readonly onAlarmsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DuebellAlarm');
