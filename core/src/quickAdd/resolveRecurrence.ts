import { createRecurrence, formatRecurrence, type Recurrence } from '../recurrence';
import { rruleSchema } from '../schemas/primitives';
import type { ReminderParts } from './types';
import { ALL_WEEKDAYS } from './vocabulary/weekdays';

export function isRecurring({ recurrence, weekdays }: ReminderParts): boolean {
  return recurrence !== undefined || weekdays !== undefined;
}

export function isValidRecurrence(recurrence: Recurrence): boolean {
  // `formatRecurrence` omits a part whose value is 0.
  const hasZeroPart = recurrence.interval === 0 || recurrence.count === 0;
  return !hasZeroPart && rruleSchema.safeParse(formatRecurrence(recurrence)).success;
}

/** Returns null if `recurrence` cannot be limited to weekdays, or if no weekday remains. */
function applyWeekdays(recurrence: Recurrence, parts: ReminderParts): Recurrence | null {
  const { frequency, interval } = recurrence;
  const isEveryDay = frequency === 'daily' && interval === 1;
  const weekdays = (parts.weekdays ?? (isEveryDay ? ALL_WEEKDAYS : [])).filter(
    weekday => !parts.excludedWeekdays?.includes(weekday),
  );
  return weekdays.length > 0 && (isEveryDay || frequency === 'weekly')
    ? { ...recurrence, frequency: 'weekly', weekdays }
    : null;
}

/** Combines `parts` into a rule without an end date. Returns null if the rule is unsupported. */
export function resolveRecurrence(parts: ReminderParts): Recurrence | null {
  const baseRule = {
    ...(parts.recurrence ?? createRecurrence('weekly')),
    count: parts.occurrenceCount ?? null,
  };
  const rule = parts.weekdays || parts.excludedWeekdays ? applyWeekdays(baseRule, parts) : baseRule;
  return rule !== null && isValidRecurrence(rule) ? rule : null;
}
