import type { AgentScope } from '@duebell/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';

export const SCOPE_LABELS: Record<
  AgentScope,
  { name: string; description: string; icon: LucideIcon }
> = {
  read: { name: 'Read', description: 'Read your reminders', icon: Eye },
  write: { name: 'Write', description: 'Write new reminders', icon: PenLine },
  complete: { name: 'Complete', description: 'Complete reminders', icon: CircleCheck },
};
