import type { PlatformServices } from '../frontend/src/platform/platformServices';
import { FakeAlarmModule } from './FakeAlarmModule';
import { FakeAlarmSound } from './FakeAlarmSound';
import { FakeBackgroundFetch } from './FakeBackgroundFetch';
import { FakeNotifee } from './FakeNotifee';
import { FakePermissions, type FakePermissionStatuses } from './FakePermissions';

export interface FakeAlertPlatform {
  permissions: FakePermissions;
  notifications: FakeNotifee;
  alarm: FakeAlarmModule;
  alarmSound: FakeAlarmSound;
  backgroundFetch: FakeBackgroundFetch;
}

/** Returns the stand-ins for everything that schedules or sounds an alert. */
export function createFakeAlertPlatform(
  device: Pick<PlatformServices, 'os' | 'clock' | 'appLifecycle'>,
  permissionStatuses?: Partial<FakePermissionStatuses>,
): FakeAlertPlatform {
  const permissions = new FakePermissions(permissionStatuses);
  return {
    permissions,
    notifications: new FakeNotifee(device, permissions),
    alarm: new FakeAlarmModule(device, permissions),
    alarmSound: new FakeAlarmSound(),
    backgroundFetch: new FakeBackgroundFetch(),
  };
}
