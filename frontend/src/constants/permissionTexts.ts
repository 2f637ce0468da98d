import type { PermissionName, PermissionStatus } from '../redux/slices/permissionsSlice';

interface PermissionText {
  label: string;
  /** What the user loses without the permission. */
  warning: string;
}

export const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  notifications: {
    label: 'Notifications',
    warning: "Notifications are off. You'll miss reminders.",
  },
  channels: {
    label: 'Alert categories',
    warning: 'Some kinds of alert are turned off, so you can miss a reminder.',
  },
  sounds: {
    label: 'Sounds',
    warning: 'Notification sounds are off, so your reminders are silent.',
  },
  exactAlarms: {
    label: 'On-time alerts',
    warning: 'Alerts can arrive late until you allow alarms and reminders.',
  },
  alarmKit: {
    label: 'Alarms',
    warning: "Alarms aren't allowed, so a Breakthrough reminder can't keep ringing.",
  },
  fullScreen: {
    label: 'Full-screen alarms',
    warning: "Alarms ring, but they can't fill your lock screen.",
  },
  timeSensitive: {
    label: 'Time-sensitive alerts',
    warning: 'Time-sensitive alerts are off, so a Focus can hold your reminders back.',
  },
  criticalAlerts: {
    label: 'Critical alerts',
    warning: "Critical alerts are off, so alarms can't sound in silent mode.",
  },
  battery: {
    label: 'Background use',
    warning: "Battery saving can stop Duebell from updating alerts while it's closed.",
  },
};

export function getPermissionActionLabel(status: PermissionStatus | undefined): string {
  return status === 'notDetermined' ? 'Allow' : 'Open settings';
}
