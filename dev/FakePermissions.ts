import type {
  PermissionName,
  PermissionStatus,
} from '../frontend/src/redux/slices/permissionsSlice';

export type FakePermissionStatuses = Record<PermissionName, PermissionStatus>;

/** The statuses after a new installation on iOS 26 or Android 14. */
export const NEW_INSTALLATION_STATUSES: Partial<FakePermissionStatuses> = {
  notifications: 'notDetermined',
  criticalAlerts: 'notDetermined',
  alarmKit: 'notDetermined',
  exactAlarms: 'denied',
  fullScreen: 'denied',
  battery: 'denied',
};

/** The phone's system settings, and the user who answers its prompts. */
export class FakePermissions {
  readonly statuses: FakePermissionStatuses;
  promptAnswer: 'granted' | 'denied' = 'granted';
  isSilentMode = false;
  readonly openedPages: (PermissionName | 'app')[] = [];

  /** Every permission that `overrides` does not name is granted. */
  constructor(overrides: Partial<FakePermissionStatuses> = {}) {
    this.statuses = {
      notifications: 'granted',
      channels: 'granted',
      sounds: 'granted',
      exactAlarms: 'granted',
      alarmKit: 'granted',
      fullScreen: 'granted',
      timeSensitive: 'granted',
      criticalAlerts: 'granted',
      battery: 'granted',
      ...overrides,
    };
  }

  isGranted(name: PermissionName): boolean {
    return this.statuses[name] === 'granted';
  }

  /** The OS asks only once. */
  showPrompt(name: PermissionName): void {
    if (this.statuses[name] === 'notDetermined') {
      this.statuses[name] = this.promptAnswer;
    }
  }

  async openPage(page: PermissionName | 'app'): Promise<void> {
    this.openedPages.push(page);
  }
}
