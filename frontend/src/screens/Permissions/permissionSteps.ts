import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';

import type { PermissionStepName } from '../../redux/slices/permissionsSlice';

interface PermissionStep {
  icon: LucideIcon;
  title: string;
  explanation: string;
  /** What to do on the system settings page. A step without it shows a system prompt. */
  instructions?: string[];
}

export const PERMISSION_STEPS: Record<PermissionStepName, PermissionStep> = {
  notifications: {
    icon: BellRing,
    title: 'Let Duebell reach you',
    explanation:
      "You get a heads-up before a reminder is due, then nudges until it's done. Without notifications, Duebell can only alert you while it's open.",
  },
  alarmKit: {
    icon: AlarmClock,
    title: 'Ring through silent mode',
    explanation:
      'A Breakthrough reminder rings like an alarm clock, even in silent mode or a Focus. Other reminders never do.',
  },
  exactAlarms: {
    icon: Timer,
    title: 'Get alerts on time',
    explanation: 'Android holds alerts back to save power, unless Duebell may set alarms.',
    instructions: [
      'Tap Open settings.',
      'Turn on “Allow setting alarms and reminders”.',
      'Come back here.',
    ],
  },
  fullScreen: {
    icon: Smartphone,
    title: 'See alarms on the lock screen',
    explanation: 'A Breakthrough alarm fills the screen, so you can answer it without unlocking.',
    instructions: ['Tap Open settings.', 'Allow full-screen notifications.', 'Come back here.'],
  },
  battery: {
    icon: BatteryCharging,
    title: 'Keep Duebell awake',
    explanation:
      'Some phones put apps to sleep to save battery, and a sleeping app can miss its alerts.',
    instructions: [
      'Tap Open settings and show all apps.',
      'Choose Duebell, then “Don’t optimize” or “Unrestricted”.',
      'If your phone has a list of sleeping apps, keep Duebell off it.',
    ],
  },
};
