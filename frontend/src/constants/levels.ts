import type { Level } from '@duebell/core';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';

import type { Tone } from './palette';

export const LEVEL_BADGES: Record<Level, { label: string; tone: Tone; icon: LucideIcon }> = {
  gentle: { label: 'Gentle', tone: 'success', icon: Bell },
  firm: { label: 'Firm', tone: 'warning', icon: BellRing },
  breakthrough: { label: 'Breakthrough', tone: 'danger', icon: AlarmClock },
};
