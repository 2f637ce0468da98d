import { createRecurrence } from '../../recurrence';
import type { Matcher, ReminderParts } from '../types';
import { DAY_PERIOD, parseDayPeriod } from '../vocabulary/clock';
import { EVERY, INTERVAL, parseInterval } from '../vocabulary/intervals';
import { MONTH } from '../vocabulary/months';
import {
  parseWeekdayList,
  WEEKDAY,
  WEEKDAY_GROUP,
  WEEKDAY_LIST,
  WEEKDAY_LIST_KEYWORD,
} from '../vocabulary/weekdays';

const SINGULAR_NAME_PATTERN = new RegExp(`^(?:${WEEKDAY}|${WEEKDAY_GROUP})$`);
/** "next Monday and Tuesday" names two dates and no rule. */
const ONE_OFF_MODIFIERS = ['this', 'next', 'coming', 'last'];

function parseWeekdayParts(list: string): ReminderParts {
  const weekdays = parseWeekdayList(list);
  return list.includes('night') ? { weekdays, dayPeriod: 'night' } : { weekdays };
}

export const weekdayRuleMatchers: Matcher[] = [
  {
    name: 'excluded weekdays: "except Sunday"',
    field: 'recurrence',
    keyword: 'except|excluding|but|not|apart',
    pattern: `(?:except|excluding|but not|but|not|apart from) (?:on |for |at )?(?:the )?(?<list>${WEEKDAY_LIST})`,
    interpretMatch: ({ list = '' }) => ({
      parts: { excludedWeekdays: parseWeekdayList(list) },
      requires: 'recurrence',
    }),
  },
  {
    name: 'weekdays with an interval: "every other Friday"',
    field: 'recurrence',
    keyword: 'every|each|alternate|alternating',
    pattern: `(?:${EVERY} (?<interval>${INTERVAL})|(?:on )?alternat(?:e|ing)) (?<list>${WEEKDAY_LIST})`,
    interpretMatch: ({ interval = 'other', list = '' }) => {
      const recurrence = createRecurrence('weekly', { interval: parseInterval(interval) });
      return { parts: { ...parseWeekdayParts(list), recurrence } };
    },
  },
  {
    name: 'every, then weekdays: "every Tue and Thu"',
    field: 'recurrence',
    keyword: 'every|each',
    pattern: `${EVERY} (?<list>${WEEKDAY_LIST})`,
    interpretMatch: ({ list = '' }) => ({ parts: parseWeekdayParts(list) }),
  },
  {
    name: 'weekdays with a plural day period: "Sunday evenings"',
    field: 'recurrence',
    keyword: `${DAY_PERIOD}s`,
    pattern: `(?:on )?(?<list>${WEEKDAY_LIST}) (?<period>${DAY_PERIOD})s`,
    interpretMatch: ({ list = '', period = '' }) => ({
      parts: { weekdays: parseWeekdayList(list), dayPeriod: parseDayPeriod(period) },
    }),
  },
  {
    name: 'plural or several weekdays: "Saturdays", "mon-fri"',
    field: 'recurrence',
    keyword: WEEKDAY_LIST_KEYWORD,
    pattern: `(?<preposition>(?:on|at|from) (?:the )?)?(?<list>${WEEKDAY_LIST})(?! ${MONTH} \\d)(?: only)?`,
    interpretMatch: ({ preposition, list = '' }, { previousWord }) =>
      SINGULAR_NAME_PATTERN.test(list) || ONE_OFF_MODIFIERS.includes(previousWord)
        ? null
        : { parts: parseWeekdayParts(list), confidence: preposition ? 'high' : 'medium' },
  },
];
