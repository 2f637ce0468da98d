/** Relates the days of a rule to the date of its current occurrence. */
import {
  addDays,
  getLocalDate,
  getLocalDue,
  hasDueTime,
  LAST_POSITION,
  parseRecurrence,
  type Recurrence,
  type TaskSchedule,
} from '@duebell/core';

import { getMonth, getMonthDay, getWeekday, WEEK_DAY_COUNT } from './localDates';

/** Every month has four of each weekday. A fifth is treated as the last. */
const MAX_WEEKDAY_ORDINAL = 4;

export type DaySelection = Pick<Recurrence, 'weekdays' | 'weekdayOrdinals' | 'monthDays'>;

function isInLastDays(localDate: string, dayCount: number): boolean {
  return getMonth(addDays(localDate, dayCount)) !== getMonth(localDate);
}

function selectMonthDay(monthDay: number): DaySelection {
  return { weekdays: [], weekdayOrdinals: [], monthDays: [monthDay] };
}

function selectOrdinalWeekday(localDate: string, ordinal: number): DaySelection {
  return { weekdays: [getWeekday(localDate)], weekdayOrdinals: [ordinal], monthDays: [] };
}

/** Returns each way in which a monthly rule can match `localDate`: the 29th, the last Friday. */
export function listDaySelections(localDate: string): DaySelection[] {
  const monthDay = getMonthDay(localDate);
  const ordinal = Math.ceil(monthDay / WEEK_DAY_COUNT);
  const selections = [selectMonthDay(monthDay)];
  if (isInLastDays(localDate, 1)) {
    selections.push(selectMonthDay(LAST_POSITION));
  }
  if (ordinal <= MAX_WEEKDAY_ORDINAL) {
    selections.push(selectOrdinalWeekday(localDate, ordinal));
  }
  if (isInLastDays(localDate, WEEK_DAY_COUNT)) {
    selections.push(selectOrdinalWeekday(localDate, LAST_POSITION));
  }
  return selections;
}

/** Returns an equivalent rule that names the days which `recurrence` takes from `localDate`. */
function fillImplicitDays(recurrence: Recurrence, localDate: string): Recurrence {
  const hasDays = recurrence.weekdays.length > 0 || recurrence.monthDays.length > 0;
  const monthDays = hasDays ? recurrence.monthDays : [getMonthDay(localDate)];
  switch (recurrence.frequency) {
    case 'daily':
      return hasDays ? { ...recurrence, frequency: 'weekly' } : recurrence;
    case 'weekly':
      return hasDays ? recurrence : { ...recurrence, weekdays: [getWeekday(localDate)] };
    case 'monthly':
      return { ...recurrence, monthDays };
    case 'yearly':
      return { ...recurrence, monthDays, month: recurrence.month ?? getMonth(localDate) };
  }
}

/** Returns the rule of `schedule` as the user sees it: with named days, and `until` as a local date. */
export function readRecurrence(schedule: TaskSchedule): Recurrence | null {
  if (schedule.rrule === null || !hasDueTime(schedule)) {
    return null;
  }
  const recurrence = fillImplicitDays(parseRecurrence(schedule.rrule), getLocalDue(schedule).date);
  return recurrence.until?.includes('T')
    ? { ...recurrence, until: getLocalDate(Date.parse(recurrence.until), schedule.tz) }
    : recurrence;
}

function countsFromMonthEnd({ weekdayOrdinals, monthDays }: DaySelection): boolean {
  return [...weekdayOrdinals, ...monthDays].includes(LAST_POSITION);
}

/**
 * Returns a rule that names one day, changed to match `localDate`: weekly on Tuesday becomes weekly
 * on Wednesday. A rule that names several days, or none, is returned as is.
 */
export function moveRecurrenceDay(recurrence: Recurrence, localDate: string): Recurrence {
  const { frequency, weekdays, weekdayOrdinals, monthDays, month } = recurrence;
  if (weekdays.length + monthDays.length !== 1 || weekdayOrdinals.length > 1) {
    return recurrence;
  }
  if (frequency === 'daily' || frequency === 'weekly') {
    return { ...recurrence, weekdays: [getWeekday(localDate)] };
  }
  const candidates = listDaySelections(localDate).filter(
    selection => selection.monthDays.length === monthDays.length,
  );
  const selection =
    candidates.find(
      candidate => countsFromMonthEnd(candidate) === countsFromMonthEnd(recurrence),
    ) ?? candidates[0];
  return { ...recurrence, ...selection, month: month === null ? null : getMonth(localDate) };
}
