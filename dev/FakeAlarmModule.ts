import { MINUTE_MS } from '@duebell/core';

import type {
  Alarm,
  AlarmModule,
  AlarmPermissions,
  AlarmPress,
  ReplanReason,
} from '../frontend/src/platform/alarm';
import type { PlatformServices } from '../frontend/src/platform/platformServices';
import { FakeHeadlessTask } from './FakeHeadlessTask';
import type { FakePermissions } from './FakePermissions';
import { FakeScheduler } from './FakeScheduler';

const SNOOZE_MS = 10 * MINUTE_MS;

type Device = Pick<PlatformServices, 'os' | 'clock'>;

/** The native alarm module: Android's alarm clock and foreground service, or AlarmKit. */
export class FakeAlarmModule implements AlarmModule {
  readonly headlessTask = new FakeHeadlessTask<{ reason: ReplanReason }>();
  readonly firedAlarms: Alarm[] = [];
  ringingAlarms: Alarm[] = [];
  writeCount = 0;
  openAppCount = 0;
  /** AlarmKit has an undocumented maximum. */
  maxAlarmCount = Infinity;
  private presses: AlarmPress[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly device: Device;
  private readonly permissions: FakePermissions;
  private readonly scheduler: FakeScheduler<Alarm>;

  constructor(device: Device, permissions: FakePermissions) {
    this.device = device;
    this.permissions = permissions;
    this.scheduler = new FakeScheduler(
      device.clock,
      ({ fireAtMs }) => fireAtMs,
      alarm => this.fireAlarm(alarm),
    );
  }

  async replaceScheduledAlarms(alarms: Alarm[]): Promise<void> {
    const isPermitted = this.device.os === 'android' || this.permissions.isGranted('alarmKit');
    const maxAlarmCount = isPermitted ? this.maxAlarmCount : 0;
    this.writeCount += 1;
    this.scheduler.deleteEntries();
    alarms.slice(0, maxAlarmCount).forEach(alarm => this.scheduler.setEntry(alarm.id, alarm));
    if (alarms.length > maxAlarmCount) {
      throw new Error(`${alarms.length} alarms exceed the maximum of ${maxAlarmCount}`);
    }
  }

  async listScheduledAlarms(): Promise<Alarm[]> {
    return this.scheduler.listEntries();
  }

  /** The native module counts an alarm as ringing from its time on, even before its trigger fires. */
  async listRingingAlarms(): Promise<Alarm[]> {
    this.scheduler.fireDueEntries();
    return this.ringingAlarms;
  }

  async stopAlarm(alarmId: string): Promise<void> {
    this.writeCount += 1;
    this.setRingingAlarms(this.ringingAlarms.filter(({ id }) => id !== alarmId));
  }

  async listPresses(): Promise<AlarmPress[]> {
    return this.presses;
  }

  async acknowledgePresses(pressIds: string[]): Promise<void> {
    this.presses = this.presses.filter(({ id }) => !pressIds.includes(id));
  }

  async getPermissions(): Promise<AlarmPermissions> {
    const isIos = this.device.os === 'ios';
    return {
      alarmKit: isIos ? this.permissions.statuses.alarmKit : 'unavailable',
      canUseTimeSensitive: !isIos || this.permissions.isGranted('timeSensitive'),
      canScheduleExactAlarms: isIos || this.permissions.isGranted('exactAlarms'),
      canUseFullScreenIntent: isIos || this.permissions.isGranted('fullScreen'),
    };
  }

  async requestPermission(): Promise<void> {
    if (this.device.os === 'ios') {
      this.permissions.showPrompt('alarmKit');
    } else {
      await this.permissions.openPage('fullScreen');
    }
  }

  async openApp(): Promise<void> {
    this.openAppCount += 1;
  }

  addChangeListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  registerReplanTask(task: (data: { reason: ReplanReason }) => Promise<void>): void {
    this.headlessTask.registerHandler(task);
  }

  /** Silent mode does not affect it. Android plays the sound only if it can show the controls. */
  isLooping(): boolean {
    const hasControls = this.device.os === 'ios' || this.permissions.isGranted('notifications');
    return this.ringingAlarms.length > 0 && hasControls;
  }

  /** The user presses a button of the system's alarm UI. */
  pressButton(alarm: Alarm, button: AlarmPress['button']): void {
    const { id, taskId, seriesId } = alarm;
    const pressedAtMs = this.device.clock.getNow().getTime();
    this.presses = [
      ...this.presses,
      { id: `${id}/${button}`, taskId, seriesId, button, pressedAtMs },
    ];
    if (button === 'done') {
      this.cancelAlarmsUntil(taskId, Infinity);
    } else if (button === 'snooze') {
      const snoozedAlarm = { ...alarm, id: `snooze:${id}`, fireAtMs: pressedAtMs + SNOOZE_MS };
      this.cancelAlarmsUntil(taskId, snoozedAlarm.fireAtMs);
      this.scheduler.setEntry(snoozedAlarm.id, snoozedAlarm);
    }
    this.setRingingAlarms(this.ringingAlarms.filter(ringingAlarm => ringingAlarm.id !== id));
    this.startReplanTask('press');
  }

  /** Only Android has Headless JS. */
  startReplanTask(reason: ReplanReason): void {
    if (this.device.os === 'android') {
      this.headlessTask.startRun({ reason });
    }
  }

  private cancelAlarmsUntil(taskId: string, endMs: number): void {
    const alarms = this.scheduler
      .listEntries()
      .filter(alarm => alarm.taskId === taskId && alarm.fireAtMs <= endMs);
    this.scheduler.deleteEntries(alarms.map(({ id }) => id));
  }

  private fireAlarm(alarm: Alarm): void {
    this.firedAlarms.push(alarm);
    if (!this.ringingAlarms.some(({ taskId }) => taskId === alarm.taskId)) {
      this.setRingingAlarms([...this.ringingAlarms, alarm]);
    }
    this.startReplanTask('alarm');
  }

  private setRingingAlarms(alarms: Alarm[]): void {
    this.ringingAlarms = alarms;
    this.listeners.forEach(listener => listener());
  }
}
