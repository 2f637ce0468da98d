import type { TaskSchedule } from '@duebell/core';

/** "New York" for "America/New_York". */
export function formatTimezoneName(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "Floating" or "Fixed to Berlin". */
export function formatTzMode({ tzMode, tz }: TaskSchedule): string {
  return tzMode === 'floating' ? 'Floating' : `Fixed to ${formatTimezoneName(tz)}`;
}
