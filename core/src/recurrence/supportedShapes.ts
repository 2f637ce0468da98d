import { encodeMonthDays } from './formatRecurrence';
import { getMaxDayCount, SHORTEST_MONTH_DAY_COUNT, type Recurrence } from './recurrence';

/** True if the day selection has a match in every month. */
function matchesEveryMonth({ weekdays, weekdayOrdinals, monthDays }: Recurrence): boolean {
  if (weekdays.length > 0) {
    return monthDays.length === 0 && weekdayOrdinals.some(ordinal => ordinal < 5);
  }
  return (
    monthDays.length === 0 ||
    encodeMonthDays(monthDays).days.some(day => day <= SHORTEST_MONTH_DAY_COUNT)
  );
}

/**
 * The allowlist of rule shapes. Each one matches within a few periods of any start date. rrule
 * searches until year 9999 for a rule that never matches, which blocks the process for seconds.
 */
export function isSupportedShape(recurrence: Recurrence): boolean {
  const { frequency, interval, weekdays, weekdayOrdinals, monthDays, month } = recurrence;
  const hasMonthParts = month !== null || monthDays.length > 0 || weekdayOrdinals.length > 0;
  switch (frequency) {
    case 'daily':
      return !hasMonthParts && (weekdays.length === 0 || interval === 1);
    case 'weekly':
      return !hasMonthParts;
    case 'monthly': {
      const isOrdinalOfEachMonth =
        interval === 1 && weekdayOrdinals.length > 0 && monthDays.length === 0;
      return month === null && (isOrdinalOfEachMonth || matchesEveryMonth(recurrence));
    }
    case 'yearly':
      if (month === null) {
        return !hasMonthParts && weekdays.length === 0;
      }
      return matchesEveryMonth(recurrence) && monthDays.every(day => day <= getMaxDayCount(month));
  }
}
