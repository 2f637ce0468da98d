/** Days that are named relative to today. */
import { addDays } from '../../time';
import { getDateInWeek, getMonthStart, listAnnualDates, listWeekdayDates } from '../calendar';
import type { Matcher } from '../types';
import { DAY_PERIOD, parseDayPeriod } from '../vocabulary/clock';
import { FRIDAY, MONDAY, parseWeekday, SATURDAY, SUNDAY, WEEKDAY } from '../vocabulary/weekdays';
import { createDateMatcher } from './dateMatcher';

export const TOMORROW =
  '(?:tomm?orr?ow|tomm?orr?o|tomor|tomo|tomoz|tmrw?|tmw|tmoro|2morr?ow?|2mrw)';
const NEXT = '(?:next|nxt)';

export const relativeDateMatchers: Matcher[] = [
  createDateMatcher({
    name: 'day after tomorrow',
    pattern: `(?:on )?(?:the )?day after ${TOMORROW}`,
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [addDays(today, 2)] } }),
  }),
  createDateMatcher({
    name: 'tomorrow',
    pattern: `(?:sometime )?${TOMORROW}`,
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [addDays(today, 1)] } }),
  }),
  createDateMatcher({
    name: 'today',
    pattern: '(?:later |sometime )?(?:today|tdy|2day)',
    interpretMatch: (_groups, { today }) => ({ parts: { dates: [today] } }),
  }),
  createDateMatcher({
    name: 'period of today: "tonight", "this afternoon"',
    pattern: `(?:later |sometime )?(?:tonight|tonite|2night|2nite|this (?<period>${DAY_PERIOD}))`,
    interpretMatch: ({ period = 'night' }, { today }) => ({
      // At 00:30, "tonight at 1" belongs to the night that began yesterday.
      parts: { dates: [addDays(today, -1), today], dayPeriod: parseDayPeriod(period) },
    }),
  }),
  createDateMatcher({
    name: 'weekday of next week: "next Friday", "Friday next week"',
    pattern: `(?:on )?(?:${NEXT} (?:(?:week|wk) (?:on )?)?(?<trailing>${WEEKDAY})|(?<leading>${WEEKDAY}) (?:of )?${NEXT} (?:week|wk))`,
    interpretMatch: ({ leading, trailing = '' }, { today }) => ({
      parts: { dates: [getDateInWeek(today, 1, parseWeekday(leading ?? trailing))] },
    }),
  }),
  createDateMatcher({
    name: 'weekday: "Friday", "this Fri"',
    pattern: `(?<prefix>(?:on )?(?:this |the (?=coming))?(?:coming |upcoming )?)(?<weekday>${WEEKDAY})(?: this week)?`,
    interpretMatch: ({ preposition, prefix, weekday = '' }, { today, previousWord }) => {
      const parts = { dates: listWeekdayDates(today, parseWeekday(weekday)) };
      const isOrdinaryWord = weekday === 'sun' || weekday === 'sat';
      if (isOrdinaryWord && !prefix && (preposition ?? previousWord) === 'for') {
        return null;
      }
      if (weekday === 'sun') {
        return { parts, confidence: 'low' };
      }
      return { parts, confidence: prefix && prefix !== 'on ' ? 'high' : 'medium' };
    },
  }),
  createDateMatcher({
    name: 'weekend: "this weekend"',
    pattern: `(?:(?<next>${NEXT})|this(?: coming)?|(?:on|at|over) the|(?<=(?:by|before|until) )the) (?:weekend|wknd)`,
    interpretMatch: ({ next }, { today }) => ({
      parts: { dates: [SATURDAY, SUNDAY].map(day => getDateInWeek(today, next ? 1 : 0, day)) },
    }),
  }),
  createDateMatcher({
    name: 'end of the week',
    pattern: `(?:at )?(?:the )?end of (?:the |this |(?<next>${NEXT}) )?week|eow`,
    interpretMatch: ({ next }, { today }) => {
      const friday = getDateInWeek(today, next ? 1 : 0, FRIDAY);
      return { parts: { dates: [friday < today ? getDateInWeek(today, 0, SUNDAY) : friday] } };
    },
  }),
  createDateMatcher({
    name: 'end of the year',
    pattern: '(?:at )?(?:the )?end of (?:the |this )?year|eoy',
    interpretMatch: (_groups, { today }) => ({
      parts: { dates: listAnnualDates(today, 12, 31).slice(0, 1) },
      confidence: 'low',
    }),
  }),
  createDateMatcher({
    name: 'next week or month',
    pattern: `(?:sometime |early )?${NEXT} (?<unit>week|wk|month)`,
    interpretMatch: ({ unit }, { today }) => ({
      parts: {
        dates: [unit === 'month' ? getMonthStart(today, 1) : getDateInWeek(today, 1, MONDAY)],
      },
    }),
  }),
];
