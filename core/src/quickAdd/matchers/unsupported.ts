/** Phrases that describe a schedule which a task cannot have, or no particular schedule. */
import type { Matcher } from '../types';
import { CLOCK_TIME, DAY_PERIOD, TIME_PREPOSITION } from '../vocabulary/clock';
import { EVERY, INTERVAL } from '../vocabulary/intervals';
import { MONTH, MONTH_DAY } from '../vocabulary/months';
import { CARDINAL } from '../vocabulary/numbers';

const SHORT_UNIT = '(?:hours?|hrs?|minutes?|mins?|seconds|secs)';
const LONG_UNIT = '(?:day|night|week|fortnight|month|year)';
const VAGUE_AMOUNT = `(?:(?:a )?few|several|${CARDINAL}(?: ?- ?| to | or )${CARDINAL})`;
const TIMEZONE = '(?:utc|gmt|bst|ist|jst|ces?t|ae[sd]t|[ecmp][sd]t|et|eastern|pacific)';

export const unsupportedMatchers: Matcher[] = [
  {
    name: 'interval below a day: "every 4 hours"',
    field: 'recurrence',
    keyword: 'every|each',
    pattern: `${EVERY} (?:(?:(?:${INTERVAL}|${VAGUE_AMOUNT}|\\d\\.\\d|half(?: an)?)[ -]?)?${SHORT_UNIT}|\\d+ ?[hm])`,
    interpretMatch: () => ({ parts: null }),
  },
  {
    name: 'several times per period: "twice a day"',
    field: 'recurrence',
    keyword: 'twice|thrice|times|x|once',
    pattern: `(?:twice|thrice|${CARDINAL} times|(?!1 ?x)\\d+ ?x)(?:(?: (?:an?|per|each|every|/) |/)(?:hour|${LONG_UNIT})|[ -](?:daily|weekly|monthly|yearly))|once (?:an|per) hour`,
    interpretMatch: () => ({ parts: null }),
  },
  {
    name: 'several day periods: "every morning and night"',
    field: 'recurrence',
    keyword: `${DAY_PERIOD}s?`,
    pattern: `(?:${EVERY} )?${DAY_PERIOD}s? (?:and|&) (?:${EVERY} )?${DAY_PERIOD}s?`,
    interpretMatch: () => ({ parts: null, confidence: 'medium' }),
  },
  {
    name: 'unsupported or ambiguous adverb: "hourly"',
    field: 'recurrence',
    keyword: 'hourly|(?:bi|semi)-?\\w+ly',
    pattern: 'hourly|bi-?(?:monthly|annually)|semi-?(?:weekly|monthly)',
    interpretMatch: () => ({ parts: null, confidence: 'low' }),
  },
  {
    name: 'month without a day: "every March"',
    field: 'recurrence',
    keyword: 'every|each|yearly|annually',
    pattern: `(?:${EVERY}|(?:${EVERY} year|yearly|annually) in) ${MONTH}(?! (?:the )?${MONTH_DAY} )`,
    interpretMatch: () => ({ parts: null }),
  },
  {
    name: 'vague amount: "in a few days"',
    field: 'date',
    keyword: `${SHORT_UNIT}|${LONG_UNIT}s`,
    // The lookahead excludes "twenty-five", which is one number and not a range.
    pattern: `(?:in|${EVERY}) (?!${CARDINAL} (?!to |or |- ))${VAGUE_AMOUNT} (?:${SHORT_UNIT}|${LONG_UNIT}s)`,
    interpretMatch: () => ({ parts: null }),
  },
  {
    name: 'count of working days, which depends on holidays: "in 3 business days"',
    field: 'date',
    keyword: 'working|business',
    pattern: `(?:(?:in|within|after|${EVERY}) )?(?:${VAGUE_AMOUNT}|${CARDINAL}) (?:working|business) days?`,
    interpretMatch: () => ({ parts: null }),
  },
  {
    name: 'time in a named timezone: "3pm EST"',
    field: 'time',
    keyword: TIMEZONE,
    pattern: `(?:${TIME_PREPOSITION} )?${CLOCK_TIME} ${TIMEZONE}`,
    interpretMatch: () => ({ parts: null, confidence: 'medium' }),
  },
];
