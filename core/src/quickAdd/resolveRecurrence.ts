import {
  createRecurrence,
  MAX_INTERVAL_BY_FREQUENCY,
  MAX_RECURRENCE_COUNT,
  type Recurrence,
} from '../recurrence';
import { isSupportedShape } from '../recurrence/supportedShapes';
import type { ReminderParts } from './types';
import { ALL_WEEKDAYS } from './vocabulary/weekdays';

const MAX_WEEKDAY_ORDINAL = 5;

export function isRecurring({ recurrence, weekdays }: ReminderParts): boolean {
  return recurrence !== undefined || weekdays !== undefined;
}

export function isValidRecurrence(recurrence: Recurrence): boolean {
  const { frequency, interval, count, weekdayOrdinals } = recurrence;
  return (
    interval >= 1 &&
    interval <= MAX_INTERVAL_BY_FREQUENCY[frequency] &&
    (count === null || (count >= 1 && count <= MAX_RECURRENCE_COUNT)) &&
    weekdayOrdinals.every(ordinal => ordinal <= MAX_WEEKDAY_ORDINAL) &&
    isSupportedShape(recurrence)
  );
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
