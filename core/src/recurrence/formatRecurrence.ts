import {
  DEFAULT_WEEK_START,
  LAST_POSITION,
  SHORTEST_MONTH_DAY_COUNT,
  WEEKDAY_CODES,
  type Recurrence,
} from './recurrence';

/**
 * Returns the BYMONTHDAY and BYSETPOS values for `monthDays`. RFC 5545 skips a month that lacks
 * the day, so day 30 is written as the last existing day among 28, 29 and 30.
 */
export function encodeMonthDays(monthDays: number[]): { days: number[]; positions: number[] } {
  const latestDay = Math.max(...monthDays);
  const earlyDays = monthDays.filter(day => day > 0 && day < SHORTEST_MONTH_DAY_COUNT);
  const hasOneLateDay = earlyDays.length === monthDays.length - 1;
  if (latestDay <= SHORTEST_MONTH_DAY_COUNT || !hasOneLateDay) {
    return { days: monthDays, positions: [] };
  }
  return {
    days: [...earlyDays, ...[28, 29, 30, 31].filter(day => day <= latestDay)],
    positions: [...earlyDays.map((_day, index) => index + 1), LAST_POSITION],
  };
}

function encodeWeekdays({ weekdays, weekdayOrdinals }: Recurrence): {
  codes: string;
  positions: number[];
} {
  const codes = weekdays.map(weekday => WEEKDAY_CODES[weekday]).join();
  return weekdays.length === 1 && weekdayOrdinals.length === 1
    ? { codes: `${weekdayOrdinals[0]}${codes}`, positions: [] }
    : { codes, positions: weekdayOrdinals };
}

/** Returns the RFC 5545 text of `recurrence`, without the "RRULE:" prefix. */
export function formatRecurrence(recurrence: Recurrence): string {
  const { frequency, interval, month, weekStart, count, until } = recurrence;
  const weekdays = encodeWeekdays(recurrence);
  const monthDays = encodeMonthDays(recurrence.monthDays);
  const parts = {
    FREQ: frequency.toUpperCase(),
    INTERVAL: interval === 1 ? null : interval,
    BYMONTH: month,
    BYDAY: weekdays.codes,
    BYMONTHDAY: monthDays.days.join(),
    BYSETPOS: [...weekdays.positions, ...monthDays.positions].join(),
    WKST: weekStart === DEFAULT_WEEK_START ? null : WEEKDAY_CODES[weekStart],
    COUNT: count,
    UNTIL: until?.replace(/[-:]|\.\d+/g, ''),
  };
  return Object.entries(parts)
    .filter(([, value]) => Boolean(value))
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}
