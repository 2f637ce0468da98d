import { toInstantMs, toWallClockMs } from '@duebell/core';
import type {
  DisplayedNotification,
  Event,
  EventType,
  InitialNotification,
  Notification,
  TimestampTrigger,
  TriggerNotification,
} from '@notifee/react-native';

import type { Notifications } from '../frontend/src/platform/notifications';
import type { PlatformServices } from '../frontend/src/platform/platformServices';
import {
  ACTION_PRESS_EVENT,
  DELIVERED_EVENT,
  PRESS_EVENT,
  SET_AND_ALLOW_WHILE_IDLE,
} from '../frontend/src/services/alerts/notifeeEnums';
import { FakeHeadlessTask } from './FakeHeadlessTask';
import { FakeNotifeeSettings, type PresentedNotification } from './FakeNotifeeSettings';
import type { FakePermissions } from './FakePermissions';
import { FakeScheduler } from './FakeScheduler';

const TRIGGER_CREATED_EVENT: EventType.TRIGGER_NOTIFICATION_CREATED = 7;
const MAX_IOS_PENDING_COUNT = 64;

type Device = Pick<PlatformServices, 'os' | 'clock' | 'appLifecycle'>;

interface PendingTrigger {
  notification: Notification;
  trigger: TimestampTrigger;
  /** The device's timezone when the trigger was created. */
  timezone: string;
  isForceStopped: boolean;
}

/** Notifee and the OS behind it, with their limits and failure modes. */
export class FakeNotifee extends FakeNotifeeSettings implements Notifications {
  readonly headlessTask = new FakeHeadlessTask<Event>();
  /** Every notification that was shown, oldest first. */
  readonly deliveries: PresentedNotification[] = [];
  tray: PresentedNotification[] = [];
  writeCount = 0;
  /** How late Android delivers an inexact trigger. */
  inexactDelayMs = 0;
  private initialNotification: InitialNotification | null = null;
  private readonly foregroundListeners = new Set<(event: Event) => void>();
  private readonly device: Device;
  private readonly scheduler: FakeScheduler<PendingTrigger>;

  constructor(device: Device, permissions: FakePermissions) {
    super(device.os, permissions);
    this.device = device;
    this.scheduler = new FakeScheduler(
      device.clock,
      pending => this.getFireMs(pending),
      ({ notification }) => this.deliverNotification(notification),
    );
  }

  async createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ): Promise<string> {
    const { id = '' } = notification;
    if (trigger.timestamp <= this.device.clock.getNow().getTime()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    this.writeCount += 1;
    this.scheduler.deleteEntries([id]);
    const isDropped =
      this.os === 'ios'
        ? this.scheduler.listEntries().length >= MAX_IOS_PENDING_COUNT
        : !this.isInexact(trigger) && !this.permissions.isGranted('exactAlarms');
    if (!isDropped) {
      const timezone = this.device.clock.getTimezone();
      this.scheduler.setEntry(id, { notification, trigger, timezone, isForceStopped: false });
    }
    this.emitEvent({ type: TRIGGER_CREATED_EVENT, detail: { notification } });
    return id;
  }

  async getTriggerNotifications(): Promise<TriggerNotification[]> {
    return this.scheduler.listEntries();
  }

  async cancelTriggerNotifications(ids?: string[]): Promise<void> {
    this.writeCount += 1;
    this.scheduler.deleteEntries(ids);
  }

  async displayNotification(notification: Notification): Promise<string> {
    this.writeCount += 1;
    this.deliverNotification(notification);
    return notification.id ?? '';
  }

  async getDisplayedNotifications(): Promise<DisplayedNotification[]> {
    return this.tray.map(({ notification }) => ({ notification }) as DisplayedNotification);
  }

  async cancelDisplayedNotifications(ids?: string[]): Promise<void> {
    this.writeCount += 1;
    this.tray = this.tray.filter(({ notification: { id = '' } }) => ids && !ids.includes(id));
  }

  async getInitialNotification(): Promise<InitialNotification | null> {
    const { initialNotification } = this;
    this.initialNotification = null;
    return initialNotification;
  }

  onForegroundEvent(listener: (event: Event) => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  onBackgroundEvent(handler: (event: Event) => Promise<void>): void {
    this.headlessTask.registerHandler(handler);
  }

  /** Returns the notifications that will fire, soonest first. */
  listPending(): PresentedNotification[] {
    return this.scheduler
      .listEntries()
      .filter(({ isForceStopped }) => !isForceStopped)
      .map(pending => this.presentNotification(pending.notification, this.getFireMs(pending)))
      .sort((a, b) => a.instantMs - b.instantMs);
  }

  /** The user taps the notification, or its button `actionId`. */
  pressNotification({ notification }: PresentedNotification, actionId = 'default'): void {
    const detail = { notification, pressAction: { id: actionId } };
    this.removeFromTray(notification);
    if (actionId === 'default' && this.foregroundListeners.size === 0) {
      this.initialNotification = detail;
    }
    this.emitEvent({ type: actionId === 'default' ? PRESS_EVENT : ACTION_PRESS_EVENT, detail });
  }

  /** Android: the triggers stay listed but no longer fire. An app update has the same effect. */
  forceStop(): void {
    for (const pending of this.scheduler.listEntries()) {
      pending.isForceStopped = true;
    }
  }

  private isInexact({ alarmManager }: TimestampTrigger): boolean {
    return typeof alarmManager === 'object' && alarmManager.type === SET_AND_ALLOW_WHILE_IDLE;
  }

  private getFireMs({ trigger, timezone, isForceStopped }: PendingTrigger): number {
    if (isForceStopped) {
      return Infinity;
    }
    if (this.os === 'android') {
      return trigger.timestamp + (this.isInexact(trigger) ? this.inexactDelayMs : 0);
    }
    // An iOS trigger keeps its wall-clock time.
    const currentTimezone = this.device.clock.getTimezone();
    return timezone === currentTimezone
      ? trigger.timestamp
      : toInstantMs(toWallClockMs(trigger.timestamp, timezone), currentTimezone);
  }

  private deliverNotification(notification: Notification): void {
    const hasChannel =
      this.os === 'ios' || this.channelById.has(notification.android?.channelId ?? '');
    if (!hasChannel || !this.permissions.isGranted('notifications')) {
      return;
    }
    const presented = this.presentNotification(notification, this.device.clock.getNow().getTime());
    this.removeFromTray(notification);
    this.tray.push(presented);
    this.deliveries.push(presented);
    // On iOS no code runs for a delivery in the background.
    if (this.os === 'android' || this.isAppInForeground()) {
      this.emitEvent({ type: DELIVERED_EVENT, detail: { notification } });
    }
  }

  private removeFromTray({ id }: Notification): void {
    this.tray = this.tray.filter(({ notification }) => notification.id !== id);
  }

  private isAppInForeground(): boolean {
    return this.foregroundListeners.size > 0 && this.device.appLifecycle.isForeground();
  }

  private emitEvent(event: Event): void {
    if (this.isAppInForeground()) {
      this.foregroundListeners.forEach(listener => listener(event));
    } else {
      this.headlessTask.startRun(event);
    }
  }
}
