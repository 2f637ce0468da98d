import type {
  AndroidChannel,
  IOSNotificationCategory,
  IOSNotificationPermissions,
  NativeAndroidChannel,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';

import type { PlatformServices } from '../frontend/src/platform/platformServices';
import type { FakePermissions } from './FakePermissions';

/** The values of both `AuthorizationStatus` and `IOSNotificationSetting`. */
const SETTING_BY_STATUS = { unavailable: -1, notDetermined: -1, denied: 0, granted: 1 };

/** A notification as the user sees and hears it. */
export interface PresentedNotification {
  notification: Notification;
  instantMs: number;
  title: string;
  body: string;
  /** Null if it is silent. */
  sound: string | null;
  actions: { id: string; title: string }[];
}

function renderHtml(html: string): string {
  return html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
}

/** The part of `FakeNotifee` that holds channels, categories and permissions, and applies them. */
export class FakeNotifeeSettings {
  protected readonly os: PlatformServices['os'];
  protected readonly permissions: FakePermissions;
  protected readonly channelById = new Map<string, AndroidChannel>();
  protected categories: IOSNotificationCategory[] = [];

  constructor(os: PlatformServices['os'], permissions: FakePermissions) {
    this.os = os;
    this.permissions = permissions;
  }

  async createChannels(channels: AndroidChannel[]): Promise<void> {
    channels.forEach(channel => this.channelById.set(channel.id, channel));
  }

  async getChannels(): Promise<NativeAndroidChannel[]> {
    const blocked = !this.permissions.isGranted('channels');
    return [...this.channelById.values()].map(channel => ({ ...channel, blocked }));
  }

  async setNotificationCategories(categories: IOSNotificationCategory[]): Promise<void> {
    this.categories = categories;
  }

  async getNotificationSettings(): Promise<NotificationSettings> {
    const { notifications, sounds, criticalAlerts } = this.permissions.statuses;
    // Android does not tell "never asked" from "denied".
    const status = this.os === 'android' && notifications !== 'granted' ? 'denied' : notifications;
    return {
      authorizationStatus: SETTING_BY_STATUS[status],
      ios: { sound: SETTING_BY_STATUS[sounds], criticalAlert: SETTING_BY_STATUS[criticalAlerts] },
    } as NotificationSettings;
  }

  async requestPermission(options: IOSNotificationPermissions = {}): Promise<NotificationSettings> {
    this.permissions.showPrompt('notifications');
    if (options.criticalAlert) {
      this.permissions.showPrompt('criticalAlerts');
    }
    return this.getNotificationSettings();
  }

  async isBatteryOptimizationEnabled(): Promise<boolean> {
    return !this.permissions.isGranted('battery');
  }

  async openNotificationSettings(): Promise<void> {
    if (this.os === 'android') {
      await this.permissions.openPage('notifications');
    }
  }

  openAlarmPermissionSettings(): Promise<void> {
    return this.permissions.openPage('exactAlarms');
  }

  openBatteryOptimizationSettings(): Promise<void> {
    return this.permissions.openPage('battery');
  }

  openAppSettings(): Promise<void> {
    return this.permissions.openPage('app');
  }

  protected presentNotification(
    notification: Notification,
    instantMs: number,
  ): PresentedNotification {
    const { title = '', body = '', android, ios } = notification;
    const { isSilentMode } = this.permissions;
    if (this.os === 'android') {
      const sound = isSilentMode
        ? null
        : (this.channelById.get(android?.channelId ?? '')?.sound ?? null);
      const actions =
        android?.actions?.map(action => ({ id: action.pressAction.id, title: action.title })) ?? [];
      return {
        notification,
        instantMs,
        title: renderHtml(title),
        body: renderHtml(body),
        sound,
        actions,
      };
    }
    const isCritical =
      ios?.critical &&
      ios.interruptionLevel === 'critical' &&
      this.permissions.isGranted('criticalAlerts');
    const sound = isSilentMode && !isCritical ? null : (ios?.sound?.replace('.wav', '') ?? null);
    const actions = this.categories.find(({ id }) => id === ios?.categoryId)?.actions ?? [];
    return { notification, instantMs, title, body, sound, actions };
  }
}
