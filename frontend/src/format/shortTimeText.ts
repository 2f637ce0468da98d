import { getLocalDate } from '@duebell/core';

import type { ClockReading } from '../redux/slices/clockSlice';
import {
  formatDay,
  formatDayAndTime,
  formatLocalDate,
  formatTimeOfDay,
  getDayOffset,
} from './dateTimeText';

/** Beyond this offset a weekday name alone is ambiguous. */
const MAX_WEEKDAY_OFFSET = 6;

/** "18:00", "tomorrow 09:00", "Tue 09:00" or "Tue 19 Jan, 09:00", for use inside a sentence. */
export function formatShortTime(timestamp: string, clock: ClockReading): string {
  const dayOffset = getDayOffset(timestamp, clock);
  // A no-break space keeps "PM" on the line of its time.
  const time = formatTimeOfDay(timestamp, clock).replace(' ', '\u00a0');
  if (dayOffset === 0) {
    return time;
  }
  if (Math.abs(dayOffset) === 1) {
    return `${formatDay(timestamp, clock).toLowerCase()} ${time}`;
  }
  if (dayOffset > 0 && dayOffset <= MAX_WEEKDAY_OFFSET) {
    return `${formatLocalDate(getLocalDate(Date.parse(timestamp), clock.timezone), 'ddd')} ${time}`;
  }
  return formatDayAndTime(timestamp, clock);
}

/** "at 08:02" or "yesterday 08:02", for use after a word such as "Done". */
export function formatTimePhrase(timestamp: string, clock: ClockReading): string {
  const text = formatShortTime(timestamp, clock);
  return getDayOffset(timestamp, clock) === 0 ? `at ${text}` : text;
}

/** "today 17:00" or "Fri 09:00", for a context that does not imply today. */
export function formatShortDayAndTime(timestamp: string, clock: ClockReading): string {
  const text = formatShortTime(timestamp, clock);
  return getDayOffset(timestamp, clock) === 0 ? `today ${text}` : text;
}
