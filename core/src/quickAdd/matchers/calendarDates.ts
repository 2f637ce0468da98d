/** Dates that name a day of a month. */
import { createRecurrence, type Recurrence } from '../../recurrence';
import { findFirstDate } from '../../recurrence/ruleDates';
import {
  createDate,
  formatIsoDate,
  getMonthStart,
  listAnnualDates,
  listMonthDayDates,
  shiftDate,
} from '../calendar';
import { isValidRecurrence } from '../resolveRecurrence';
import type { DateMs, Interpretation, MatchContext, Matcher, MatchGroups } from '../types';
import { createClockTime } from '../vocabulary/clock';
import { NUMBER_LABELS } from '../vocabulary/contextWords';
import {
  DAY_SELECTION,
  MONTH,
  MONTH_DAY,
  parseDaySelection,
  parseMonth,
} from '../vocabulary/months';
import { ORDINAL, parseNumber } from '../vocabulary/numbers';
import { WEEKDAY } from '../vocabulary/weekdays';
import { createDateMatcher } from './dateMatcher';

/** A weekday before a date adds nothing to it. */
const PREFIX = `(?<on>on )?(?<weekday>(?:this |next )?${WEEKDAY} )?`;
const YEAR_SUFFIX = '(?:[ -](?<year>(?:19|20|21)\\d\\d))?';
/** A range of days, as in "Jan 15-17", is due on its first day. */
const DAY_OR_RANGE = `(?<day>${MONTH_DAY})(?:-${MONTH_DAY})?`;

function listDates(today: DateMs, year: string | undefined, month: number, day: number): DateMs[] {
  if (year === undefined) {
    return listAnnualDates(today, month, day);
  }
  const date = createDate(Number(year.padStart(4, '20')), month, day);
  return date === null ? [] : [date];
}

function interpretNamedMonth(
  { on, weekday, year, month = '', day = '' }: MatchGroups,
  { today }: MatchContext,
): Interpretation {
  return {
    parts: { dates: listDates(today, year, parseMonth(month), parseNumber(day)) },
    confidence: on || weekday || year ? 'high' : 'medium',
  };
}

/** Accepts day and month in either order, provided that only one order gives a date. */
function interpretNumericDate(
  { on, weekday, numbers = '' }: MatchGroups,
  { today, previousWord }: MatchContext,
): Interpretation | null {
  const [first, second, year] = numbers.split(/[-./]/);
  const month = Math.min(Number(first), Number(second));
  const day = Math.max(Number(first), Number(second));
  const isMarkedAsDate = Boolean(on || weekday || year);
  const isOtherNumber = numbers === '24/7' || NUMBER_LABELS.has(previousWord);
  if (month < 1 || month > 12 || day > 31 || (isOtherNumber && !isMarkedAsDate)) {
    return null;
  }
  const isAmbiguous = day <= 12 && day !== month;
  return {
    parts: isAmbiguous ? null : { dates: listDates(today, year, month, day) },
    confidence: isMarkedAsDate ? 'high' : 'low',
  };
}

function interpretMonthDay(
  { preposition, nextMonth, on, weekday, the, day = '' }: MatchGroups,
  { today, previousWord }: MatchContext,
): Interpretation | null {
  const hasPrefix = Boolean(on || weekday || nextMonth || (preposition && preposition !== 'for'));
  const isBare = !hasPrefix && !the && previousWord !== 'due';
  // Excludes "Friday first thing".
  if (!/^\d/.test(day) && !(hasPrefix && the)) {
    return null;
  }
  // Excludes "Ava's 5th", "her 21st" and "at 5th and Main".
  if (isBare && /'s$|^(?:his|her|at|in)$/.test(previousWord)) {
    return null;
  }
  const dates = listMonthDayDates(nextMonth ? getMonthStart(today, 1) : today, parseNumber(day));
  return { parts: { dates }, confidence: isBare ? 'low' : 'medium' };
}

/** Returns the first two matches of `rule` from `startDate` on. */
function listRuleDates(rule: Recurrence, startDate: DateMs): DateMs[] {
  if (!isValidRecurrence(rule)) {
    return [];
  }
  const firstDate = Date.parse(findFirstDate(rule, formatIsoDate(startDate)));
  return [firstDate, Date.parse(findFirstDate(rule, formatIsoDate(shiftDate(firstDate, 1))))];
}

export const calendarDateMatchers: Matcher[] = [
  createDateMatcher({
    name: 'ISO 8601 date: "2027-02-01"',
    keyword: '\\d{4}',
    pattern: `${PREFIX}(?<year>\\d{4})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)(?:t(?<hour>[01]\\d|2[0-3]):(?<minute>[0-5]\\d)(?::00)?)?`,
    interpretMatch: ({ year, month, day, hour, minute }, { today }) => {
      const dates = listDates(today, year, Number(month), Number(day));
      return {
        parts: hour
          ? { dates, clockTime: createClockTime(Number(hour), Number(minute)) }
          : { dates },
      };
    },
  }),
  createDateMatcher({
    name: 'numeric date: "25/12", "25.12.2027"',
    keyword: '\\d[-./]\\d',
    pattern: `${PREFIX}(?<numbers>\\d\\d?/\\d\\d?(?:/(?:\\d\\d){1,2})?|\\d\\d?[-.]\\d\\d?[-.]\\d{4})`,
    interpretMatch: interpretNumericDate,
  }),
  createDateMatcher({
    name: 'month, then day: "February 12th"',
    keyword: MONTH,
    pattern: `${PREFIX}(?<month>${MONTH})(?: the |[ .-])?${DAY_OR_RANGE}(?! (?:of )?${MONTH} )${YEAR_SUFFIX}`,
    interpretMatch: interpretNamedMonth,
  }),
  createDateMatcher({
    name: 'day, then month: "the 2nd of March"',
    keyword: MONTH,
    pattern: `${PREFIX}(?:the )?${DAY_OR_RANGE}(?: of |[ -])?(?<month>${MONTH})${YEAR_SUFFIX}`,
    interpretMatch: interpretNamedMonth,
  }),
  createDateMatcher({
    name: 'position in a month: "end of the month", "first Monday of March"',
    keyword: `month|eom|${MONTH}`,
    pattern: `(?<on>on |at )?(?:the )?(?:(?<days>${DAY_SELECTION}) (?:of |in |(?=next|this))(?:(?:the |this |(?<next>next ))?month|(?<month>${MONTH})${YEAR_SUFFIX})|month[ -]end|eom)`,
    interpretMatch: ({ on, days = 'end', next, month, year }, { today }) => {
      const rule = createRecurrence(month ? 'yearly' : 'monthly', {
        ...parseDaySelection(days),
        month: month ? parseMonth(month) : null,
      });
      const periodStart = year ? Date.UTC(Number(year), 0) : today;
      const dates = listRuleDates(rule, next ? getMonthStart(today, 1) : periodStart);
      return {
        // On the last day, "end of the month" is still today after 09:00.
        parts: { dates: days === 'end' || year ? dates.slice(0, 1) : dates },
        confidence: on ? 'high' : 'medium',
      };
    },
  }),
  createDateMatcher({
    name: 'day of the month: "on the 1st", "Friday 15th", "20th"',
    keyword: ORDINAL,
    pattern: `(?<nextMonth>next month )?${PREFIX}(?<the>the )?(?<day>${ORDINAL})`,
    interpretMatch: interpretMonthDay,
  }),
];
