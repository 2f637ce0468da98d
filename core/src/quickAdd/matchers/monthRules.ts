/** Monthly and yearly rules that name their days. */
import { createRecurrence } from '../../recurrence';
import type { Interpretation, Matcher, MatchGroups } from '../types';
import { DAY_PERIOD } from '../vocabulary/clock';
import { EVERY, INTERVAL, parseInterval } from '../vocabulary/intervals';
import {
  DAY_SELECTION,
  MONTH,
  MONTH_DAY,
  parseDaySelection,
  parseMonth,
} from '../vocabulary/months';
import { ORDINAL } from '../vocabulary/numbers';
import { WEEKDAY } from '../vocabulary/weekdays';

const DAYS = `(?:(?:on|at|by|${EVERY}) )?(?:the )?(?<days>${DAY_SELECTION})`;
/** Without "the" or "of", these belong to the title: "every month first aid check". */
const AMBIGUOUS_WORD = '(?:first|second|third|last|final|start|beginning)';
const MONTHLY = `(?:${EVERY} (?:(?<interval>${INTERVAL}) )?months?|(?:repeat )?monthly|once (?:a|per) month)`;
const YEARLY = `(?:${EVERY} year|yearly|annually)`;
const OF_THE_MONTH = '(?:of|in) (?:the |a )?month';
const OF_NAMED_MONTH = `(?:of |in )?(?<month>${MONTH})`;
// In "monthly on 15 Jan" and "Jan 15th every month", the day belongs to the start date.
const NOT_BEFORE_MONTH = `(?! (?:of )?${MONTH} )`;
const NOT_AFTER_MONTH = `(?<! ${MONTH} (?=\\d))`;

function interpretMonthRule({ days = '', month, interval }: MatchGroups): Interpretation {
  const recurrence = createRecurrence(month ? 'yearly' : 'monthly', {
    ...parseDaySelection(days),
    month: month ? parseMonth(month) : null,
    interval: parseInterval(interval),
  });
  return { parts: { recurrence } };
}

function createMonthRuleMatcher(name: string, pattern: string): Matcher {
  const keyword = 'every|each|once|monthly|yearly|annually';
  return { name, field: 'recurrence', keyword, pattern, interpretMatch: interpretMonthRule };
}

export const monthRuleMatchers: Matcher[] = [
  createMonthRuleMatcher(
    'monthly, then days: "every month on the last Friday"',
    `${MONTHLY} ${DAYS}(?: ${OF_THE_MONTH})?(?<!(?:months?|monthly) ${AMBIGUOUS_WORD})${NOT_BEFORE_MONTH}`,
  ),
  createMonthRuleMatcher(
    'monthly, then a number: "every month on day 15"',
    `${MONTHLY} on (?:the |day )?(?<days>${MONTH_DAY})${NOT_BEFORE_MONTH}`,
  ),
  createMonthRuleMatcher(
    'days, then monthly: "on the 15th of every month"',
    `${DAYS} (?:${OF_THE_MONTH}|of|in) ${MONTHLY}`,
  ),
  createMonthRuleMatcher(
    'days directly before monthly: "on the 15th every month"',
    `${NOT_AFTER_MONTH}(?!${AMBIGUOUS_WORD} (?:${EVERY}|monthly) )${DAYS} ${MONTHLY}`,
  ),
  createMonthRuleMatcher(
    'every, then days of the month: "every first Monday of the month"',
    `${EVERY} (?<days>${DAY_SELECTION}) ${OF_THE_MONTH}`,
  ),
  createMonthRuleMatcher(
    'yearly, then days: "every year on the second Sunday of May"',
    `${YEARLY} ${DAYS} ${OF_NAMED_MONTH}`,
  ),
  createMonthRuleMatcher(
    'days, then yearly: "last day of March every year"',
    `${DAYS} ${OF_NAMED_MONTH} ${YEARLY}`,
  ),
  createMonthRuleMatcher(
    'every, then day and month: "every 3rd of March"',
    `${EVERY} (?<days>${DAY_SELECTION}|${MONTH_DAY}) ${OF_NAMED_MONTH}`,
  ),
  createMonthRuleMatcher(
    'every, then month and day: "every March 3"',
    `${EVERY} (?<month>${MONTH}) (?:the )?(?<days>${MONTH_DAY})`,
  ),
  {
    name: 'every, then days: "every 15th", "every last Friday"',
    field: 'recurrence',
    keyword: 'every|each',
    // "every third day" and "every second Tuesday" are intervals.
    pattern: `${EVERY} (?!${ORDINAL} (?:day|week|weekend|month|year|${DAY_PERIOD}) |second ${WEEKDAY} )(?<days>${DAY_SELECTION})(?<!every second)`,
    interpretMatch: groups => ({ ...interpretMonthRule(groups), confidence: 'medium' }),
  },
];
