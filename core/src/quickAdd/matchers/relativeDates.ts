/** Days that are named relative to today. */
import {
  getDateInWeek,
  getMonthStart,
  getWeekday,
  listAnnualDates,
  listWeekdayDates,
  shiftDate,
} from '../calendar';
import type { Matcher } from '../types';
import { DAY_PERIOD, parseDayPeriod } from '../vocabulary/clock';
import { COMPOUND_NOUNS } from '../vocabulary/contextWords';
import { TODAY, TOMORROW, TONIGHT } from '../vocabulary/relativeDays';
import { FRIDAY, MONDAY, parseWeekday, SATURDAY, SUNDAY, WEEKDAY } from '../vocabulary/weekdays';
import { createDateMatcher } from './dateMatcher';

const NEXT = '(?:next|nxt)';

export const relativeDateMatchers: Matcher[] = [
  createDateMatcher({
    name: 'day after tomorrow',
    keyword: 'after',
    pattern: `(?:on )?(?:the )?day after ${TOMORROW}`,
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [shiftDate(today, 2)] } }),
  }),
  createDateMatcher({
    name: 'today or tomorrow with its weekday: "tomorrow, Friday"',
    keyword: `today|${TOMORROW}`,
    pattern: `(?:today|(?<tomorrow>${TOMORROW})) (?<weekday>${WEEKDAY})`,
    interpretMatch: ({ tomorrow, weekday = '' }, { today }) => {
      const date = shiftDate(today, tomorrow ? 1 : 0);
      return getWeekday(date) === parseWeekday(weekday) ? { parts: { dates: [date] } } : null;
    },
  }),
  createDateMatcher({
    name: 'tomorrow',
    keyword: TOMORROW,
    pattern: `(?:sometime )?${TOMORROW}`,
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [shiftDate(today, 1)] } }),
  }),
  createDateMatcher({
    name: 'today',
    keyword: TODAY,
    pattern: `(?:later |sometime )?${TODAY}`,
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [today] } }),
  }),
  createDateMatcher({
    name: 'period of today: "tonight", "this afternoon"',
    keyword: `${TONIGHT}|this`,
    pattern: `(?:later |sometime )?(?:${TONIGHT}|this (?<period>${DAY_PERIOD}))`,
    interpretMatch: ({ period = 'night' }, { today }) => ({
      // At 00:30, "tonight at 1" belongs to the night that began yesterday.
      parts: { dates: [shiftDate(today, -1), today], dayPeriod: parseDayPeriod(period) },
    }),
  }),
  createDateMatcher({
    name: 'weekday of next week: "next Friday", "Friday next week"',
    keyword: NEXT,
    pattern: `(?:on )?(?:${NEXT} (?:(?:week|wk) (?:on )?)?(?<trailing>${WEEKDAY})|(?<leading>${WEEKDAY}) (?:of )?${NEXT} (?:week|wk))`,
    interpretMatch: ({ leading, trailing = '' }, { today }) => ({
      parts: { dates: [getDateInWeek(today, 1, parseWeekday(leading ?? trailing))] },
    }),
  }),
  createDateMatcher({
    name: 'weekday: "Friday", "this Fri"',
    keyword: WEEKDAY,
    pattern: `(?<prefix>(?:on )?(?:this |the (?=coming))?(?:coming |upcoming )?)(?<weekday>${WEEKDAY})(?: this week)?`,
    interpretMatch: ({ preposition, prefix, weekday = '' }, { today, previousWord, nextWord }) => {
      const parts = { dates: listWeekdayDates(today, parseWeekday(weekday)) };
      if (prefix) {
        // In "work on Monday report", "on" belongs to the verb.
        const isLookAlike = prefix === 'on ' && COMPOUND_NOUNS.has(nextWord) && previousWord !== '';
        return { parts, confidence: isLookAlike ? 'low' : 'high' };
      }
      // Excludes "pack for sun" and "study for SAT".
      if (['sun', 'sat'].includes(weekday) && (preposition ?? previousWord) === 'for') {
        return null;
      }
      return { parts, confidence: weekday === 'sun' ? 'low' : 'medium' };
    },
  }),
  createDateMatcher({
    name: 'weekend: "this weekend"',
    keyword: 'weekend|wknd',
    pattern: `(?:(?<next>${NEXT})|this(?: coming)?|(?:on|at|over) the|(?<=(?:by|before|until) )the) (?:weekend|wknd)`,
    interpretMatch: ({ next }, { today }) => ({
      parts: { dates: [SATURDAY, SUNDAY].map(day => getDateInWeek(today, next ? 1 : 0, day)) },
    }),
  }),
  createDateMatcher({
    name: 'end of the week',
    keyword: 'end|eow',
    pattern: `(?:at )?(?:the )?end of (?:the |this |(?<next>${NEXT}) )?week|eow`,
    interpretMatch: ({ next }, { today }) => {
      const friday = getDateInWeek(today, next ? 1 : 0, FRIDAY);
      return { parts: { dates: [friday < today ? getDateInWeek(today, 0, SUNDAY) : friday] } };
    },
  }),
  createDateMatcher({
    name: 'end of the year',
    keyword: 'end|eoy',
    pattern: '(?:at )?(?:the )?end of (?:the |this )?year|eoy',
    interpretMatch: (_groups, { today }) => ({
      parts: { dates: listAnnualDates(today, 12, 31).slice(0, 1) },
      confidence: 'low',
    }),
  }),
  createDateMatcher({
    name: 'next week or month',
    keyword: NEXT,
    pattern: `(?:sometime |early )?${NEXT} (?<unit>week|wk|month)`,
    interpretMatch: ({ unit }, { today }) => ({
      parts: {
        dates: [unit === 'month' ? getMonthStart(today, 1) : getDateInWeek(today, 1, MONDAY)],
      },
    }),
  }),
];
