/** Numbers without time notation, which only the adjacent words make a time. */
import type { Matcher } from '../types';
import {
  CLOCK_TIME,
  DAY_PERIOD,
  HOUR_KEYWORD,
  parseClockTime,
  TIME_PREPOSITION,
} from '../vocabulary/clock';
import { NUMBER_LABELS, TASK_VERBS, TITLE_MODIFIERS } from '../vocabulary/contextWords';
import { TODAY, TOMORROW, TONIGHT } from '../vocabulary/relativeDays';
import { WEEKDAY } from '../vocabulary/weekdays';

const STREET_ADDRESS =
  '\\d+ (?:(?!(?:at|on|in|to) )[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|blvd) ';
const DAY = `(?:${TODAY}|${TOMORROW}|(?:on |this |next )?${WEEKDAY})`;
const LEADING_DAY_PATTERN = new RegExp(`^ ${DAY} `);
const LEADING_DAY_PERIOD_PATTERN = new RegExp(
  `^ (?:${TONIGHT}|at night|(?:in the|this|${DAY}) ${DAY_PERIOD})(?= )`,
);

/** True for the numbers in "bake at 200" and "meet at 521", but not for the time in "at 730". */
function isOtherNumber(time: string): boolean {
  return /^(?:0|\d{3})$/.test(time) && !/^[5-9](?:15|30|45)$/.test(time);
}

/** True for the word before the number in "room 8", "buy 2", "table for 6" and "turn it up to 9". */
function introducesQuantity(word: string): boolean {
  return (
    NUMBER_LABELS.has(word) || TASK_VERBS.has(word) || TITLE_MODIFIERS.has(word) || word === 'for'
  );
}

export const bareNumberMatchers: Matcher[] = [
  {
    name: 'number after a preposition: "at 8", "at eight thirty", "by 1830"',
    field: 'time',
    keyword: TIME_PREPOSITION,
    pattern: `(?:starting )?${TIME_PREPOSITION} (?!${STREET_ADDRESS})(?<time>${CLOCK_TIME})`,
    interpretMatch: ({ time = '' }, { isAfterPhrase }) => {
      const clockTime = parseClockTime(time);
      return clockTime && !isOtherNumber(time)
        ? { parts: { clockTime }, confidence: isAfterPhrase ? 'high' : 'medium' }
        : null;
    },
  },
  {
    name: 'number before a day period: "6 in the morning", "9 tonight"',
    field: 'time',
    keyword: HOUR_KEYWORD,
    pattern: `(?:(?<preposition>for|about) )?(?<time>${CLOCK_TIME})`,
    interpretMatch: ({ preposition, time = '' }, { previousWord, textAfter }) => {
      const [period] = LEADING_DAY_PERIOD_PATTERN.exec(textAfter) ?? [];
      if (period === undefined) {
        return null;
      }
      const isQuantity =
        isOtherNumber(time) ||
        introducesQuantity(previousWord) ||
        // "cook for 6 tonight", but not "alarm for 6 tomorrow morning".
        (preposition === 'for' && !period.endsWith('morning')) ||
        // "Toy Story 3 tonight", but not "call Al 3 this afternoon".
        (/^(?:[1-4]|one|two|three|four)$/.test(time) && !period.endsWith('afternoon'));
      const clockTime = parseClockTime(time);
      return clockTime?.isMeridiemMissing && !isQuantity ? { parts: { clockTime } } : null;
    },
  },
  {
    name: 'quarter hour with a dot, before a day: "3.30 tomorrow"',
    field: 'time',
    keyword: '\\d\\.\\d\\d',
    pattern: '(?<time>\\d\\d?\\.(?:15|30|45))',
    interpretMatch: ({ time = '' }, { previousWord, textAfter }) => {
      const clockTime = parseClockTime(time);
      return clockTime && LEADING_DAY_PATTERN.test(textAfter) && !introducesQuantity(previousWord)
        ? { parts: { clockTime }, confidence: 'low' }
        : null;
    },
  },
];

export const trailingNumberMatcher: Matcher = {
  name: 'number after a day: "tomorrow 8.30"',
  field: 'time',
  keyword: HOUR_KEYWORD,
  pattern: `(?<time>${CLOCK_TIME})`,
  interpretMatch: ({ time = '' }, { isAfterPhrase }) => {
    const clockTime = parseClockTime(time);
    return clockTime && isAfterPhrase && !isOtherNumber(time)
      ? { parts: { clockTime }, confidence: 'low', requires: 'previousPhrase' }
      : null;
  },
};
