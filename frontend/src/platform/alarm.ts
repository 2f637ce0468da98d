import { AppRegistry, type TurboModule } from 'react-native';

import NativeAlarm, { type Spec } from './specs/NativeAlarm';

export type { Alarm, AlarmPermissions, AlarmPress } from './specs/NativeAlarm';

/** "system" is a boot, an app update, or a change of the clock, timezone or exact-alarm permission. */
export type ReplanReason = 'alarm' | 'press' | 'system';

export interface AlarmModule extends Omit<Spec, keyof TurboModule | 'onAlarmsChanged'> {
  /** Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
  /** Registers the Headless JS task that the Android module starts. */
  registerReplanTask(task: (data: { reason: ReplanReason }) => Promise<void>): void;
}

export const alarmAdapter: AlarmModule = {
  replaceScheduledAlarms: alarms => NativeAlarm.replaceScheduledAlarms(alarms),
  listScheduledAlarms: () => NativeAlarm.listScheduledAlarms(),
  listRingingAlarms: () => NativeAlarm.listRingingAlarms(),
  stopAlarm: alarmId => NativeAlarm.stopAlarm(alarmId),
  listPresses: () => NativeAlarm.listPresses(),
  acknowledgePresses: pressIds => NativeAlarm.acknowledgePresses(pressIds),
  getPermissions: () => NativeAlarm.getPermissions(),
  requestPermission: () => NativeAlarm.requestPermission(),
  openApp: () => NativeAlarm.openApp(),
  addChangeListener: listener => {
    const subscription = NativeAlarm.onAlarmsChanged(listener);
    return () => subscription.remove();
  },
  registerReplanTask: task => AppRegistry.registerHeadlessTask('DuebellReplan', () => task),
};
