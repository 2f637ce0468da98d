import type { PlatformServices } from '../../platform/platformServices';
import type { PermissionName } from '../../redux/slices/permissionsSlice';
import type { AppServices } from '../appServices';

function openSettingsPage(
  { os, notifications, alarm }: PlatformServices,
  name: PermissionName,
): Promise<void> {
  if (os === 'ios') {
    return notifications.openAppSettings();
  }
  switch (name) {
    case 'exactAlarms':
      return notifications.openAlarmPermissionSettings();
    case 'fullScreen':
      return alarm.requestPermission();
    case 'battery':
      return notifications.openBatteryOptimizationSettings();
    default:
      return notifications.openNotificationSettings();
  }
}

/** Resolves once the user has answered. The OS shows no prompt if they have already refused. */
export async function showPermissionPrompt(
  { platform, alerts }: AppServices,
  name: PermissionName,
): Promise<void> {
  if (name === 'alarmKit') {
    await platform.alarm.requestPermission();
  } else {
    await platform.notifications.requestPermission({
      alert: true,
      sound: true,
      criticalAlert: true,
    });
  }
  await alerts.replan();
}

/** Shows the system prompt if the user was never asked, and the system settings page otherwise. */
export function requestPermission(services: AppServices, name: PermissionName): Promise<void> {
  return services.store.getState().permissions.statuses[name] === 'notDetermined'
    ? showPermissionPrompt(services, name)
    : openSettingsPage(services.platform, name);
}
