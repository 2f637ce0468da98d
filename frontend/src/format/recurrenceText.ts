/** User text for recurrence rules. */
import { LAST_POSITION, type Frequency, type Recurrence, type TaskSchedule } from '@duebell/core';

import {
  findWeekdayDate,
  ORDERED_WEEKDAYS,
  WORKING_WEEKDAYS,
} from '../services/schedules/localDates';
import { readRecurrence, type DaySelection } from '../services/schedules/recurrenceDays';
import { formatLocalDate } from './dateTimeText';

export const FREQUENCY_TEXTS: Record<Frequency, { adverb: string; unit: string }> = {
  daily: { adverb: 'Daily', unit: 'day' },
  weekly: { adverb: 'Weekly', unit: 'week' },
  monthly: { adverb: 'Monthly', unit: 'month' },
  yearly: { adverb: 'Yearly', unit: 'year' },
};

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const DAY_SUFFIXES: Partial<Record<number, string>> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};
const WEEKDAY_GROUPS = [
  { weekdays: ORDERED_WEEKDAYS, noun: 'day', weeklyText: 'Daily' },
  { weekdays: WORKING_WEEKDAYS, noun: 'weekday', weeklyText: 'Weekdays' },
  { weekdays: [6, 0], noun: 'weekend day', weeklyText: 'Weekends' },
];

/** "Tuesday", or "Tue" with the dayjs `pattern` "ddd". */
export function formatWeekday(weekday: number, pattern = 'dddd'): string {
  return formatLocalDate(findWeekdayDate('2000-01-01', weekday), pattern);
}

function formatMonth(month: number): string {
  return formatLocalDate(`2000-${month}-01`, 'MMMM');
}

/** "a, b and c". */
function joinWords(words: string[]): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join();
}

function sortWeekdays(weekdays: number[]): number[] {
  return ORDERED_WEEKDAYS.filter(weekday => weekdays.includes(weekday));
}

function findWeekdayGroup(weekdays: number[]): (typeof WEEKDAY_GROUPS)[number] | undefined {
  return WEEKDAY_GROUPS.find(group => group.weekdays.join() === sortWeekdays(weekdays).join());
}

function formatWeekdays(weekdays: number[]): string {
  const pattern = weekdays.length === 1 ? 'dddd' : 'ddd';
  return joinWords(sortWeekdays(weekdays).map(weekday => formatWeekday(weekday, pattern)));
}

function formatMonthDay(monthDay: number): string {
  return monthDay === LAST_POSITION ? 'last day' : `${monthDay}${DAY_SUFFIXES[monthDay] ?? 'th'}`;
}

/** "the 1st and 15th", "the last Friday" or "Mon and Thu". */
export function formatDaySelection({ weekdays, weekdayOrdinals, monthDays }: DaySelection): string {
  if (monthDays.length > 0) {
    return `the ${joinWords(monthDays.map(formatMonthDay))}`;
  }
  if (weekdayOrdinals.length === 0) {
    return formatWeekdays(weekdays);
  }
  const ordinals = weekdayOrdinals.map(ordinal => ORDINAL_WORDS[ordinal - 1] ?? 'last');
  return `the ${joinWords(ordinals)} ${findWeekdayGroup(weekdays)?.noun ?? formatWeekdays(weekdays)}`;
}

function formatPeriod({ frequency, interval }: Recurrence): string {
  const { adverb, unit } = FREQUENCY_TEXTS[frequency];
  return interval === 1 ? adverb : `Every ${interval} ${unit}s`;
}

function findWeeklyGroupText({ frequency, interval, weekdays }: Recurrence): string | undefined {
  return frequency === 'weekly' && interval === 1
    ? findWeekdayGroup(weekdays)?.weeklyText
    : undefined;
}

function formatPattern(recurrence: Recurrence): string {
  const { frequency, month } = recurrence;
  const period = formatPeriod(recurrence);
  if (frequency === 'daily') {
    return period;
  }
  const days = formatDaySelection(recurrence);
  return month === null ? `${period} on ${days}` : `${period} on ${days} of ${formatMonth(month)}`;
}

function formatEnd({ count, until }: Recurrence): string | null {
  if (count !== null) {
    return count === 1 ? 'last time' : `${count} times left`;
  }
  return until === null ? null : `until ${formatLocalDate(until, 'D MMM YYYY')}`;
}

/** "Daily", "Weekly on Tuesday" or "Monthly on the 1st, 3 times left". "Never" for a one-off. */
export function formatRecurrenceText(schedule: TaskSchedule): string {
  const recurrence = readRecurrence(schedule);
  if (recurrence === null) {
    return 'Never';
  }
  const pattern = findWeeklyGroupText(recurrence) ?? formatPattern(recurrence);
  const end = formatEnd(recurrence);
  return end === null ? pattern : `${pattern}, ${end}`;
}

/** "Weekdays", "Weekly" or "Every 2 months", for a list row. Null for a one-off. */
export function formatShortRecurrenceText(schedule: TaskSchedule): string | null {
  const recurrence = readRecurrence(schedule);
  return recurrence && (findWeeklyGroupText(recurrence) ?? formatPeriod(recurrence));
}
