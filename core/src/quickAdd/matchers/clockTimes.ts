import type { Matcher } from '../types';
import {
  CLOCK_TIME,
  createClockTime,
  DAY_PERIOD,
  hasTimeNotation,
  HOUR,
  HOUR_KEYWORD,
  MERIDIEM,
  MIDNIGHT,
  NOON,
  parseClockTime,
  TIME_PREPOSITION,
} from '../vocabulary/clock';
import { NAMES_WITH_VERSES, NUMBER_LABELS, RATIO_LABELS } from '../vocabulary/contextWords';
import { parseNumber } from '../vocabulary/numbers';
import { timeRangeMatcher } from './timeRange';

const LUNCH_HOUR = 12;
const END_OF_DAY_HOUR = 17;

const PREFIX = `(?:(?<preposition>(?:starting )?${TIME_PREPOSITION}|starting|for|from) )?`;
const SUFFIX = '(?<suffix>[ -]?ish| sharp| on the dot)?';
const STREET_ADDRESS =
  '\\d+ (?:(?!(?:at|on|in|to) )[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|blvd) ';
/** In digits, "5 to 6" is a range, so only "20 to 6" and "25 to 6" count minutes. */
const SPOKEN_MINUTES =
  '(?:half|(?:a )?quarter|five|ten|twenty(?:[ -]five)?|[12]?\\d(?= past| min)|(?<=at )2[05])';

function parseSpokenMinutes(text: string): number {
  if (text === 'half') {
    return 30;
  }
  return text.endsWith('quarter') ? 15 : parseNumber(text);
}

function isVerseOrRatio(time: string, previousWord: string): boolean {
  const isRoundMinute = /[05]$/.test(time);
  return (
    /^[1-9]\d?:\d\d$/.test(time) &&
    (RATIO_LABELS.has(previousWord) || (NAMES_WITH_VERSES.has(previousWord) && !isRoundMinute))
  );
}

/** True for the numbers in "bake at 200" and "meet at 521", but not for the time in "at 730". */
function isOtherNumber(time: string): boolean {
  return /^(?:0|\d{3})$/.test(time) && !/^[5-9](?:15|30|45)$/.test(time);
}

export const clockTimeMatchers: Matcher[] = [
  {
    name: 'minutes past or to an hour: "half past 6", "quarter to eight"',
    field: 'time',
    keyword: 'half|past|after|to|till?|before',
    pattern: `${PREFIX}(?<minutes>${SPOKEN_MINUTES})(?: min(?:ute)?s?)?[ -](?:(?<direction>past|after|to|till?|before)[ -]|(?<=half ))(?<hour>${HOUR}(?: ?${MERIDIEM})?|${NOON}|${MIDNIGHT})${SUFFIX}`,
    interpretMatch: ({ preposition, minutes = '', direction = 'past', hour = '' }) => {
      const fullHour = parseClockTime(hour);
      const sign = direction === 'past' || direction === 'after' ? 1 : -1;
      const minute = sign * parseSpokenMinutes(minutes);
      const confidence = preposition ? 'high' : 'medium';
      return fullHour && { parts: { clockTime: { ...fullHour, minute } }, confidence };
    },
  },
  timeRangeMatcher,
  {
    name: 'noon or midnight',
    field: 'time',
    keyword: `${NOON}|${MIDNIGHT}`,
    pattern: `${PREFIX}(?<time>${NOON}|${MIDNIGHT})${SUFFIX}`,
    interpretMatch: ({ preposition, time = '' }, { isAfterPhrase }) => {
      const clockTime = parseClockTime(time);
      const confidence = preposition || isAfterPhrase ? 'high' : 'low';
      return clockTime && { parts: { clockTime }, confidence };
    },
  },
  {
    name: 'time of the working day: "at lunchtime", "by end of day"',
    field: 'time',
    keyword: 'lunch|lunchtime|end|eod',
    pattern: `${PREFIX}(?:(?<lunchtime>lunch ?time)|(?:the )?end of (?:the )?day|eod)`,
    interpretMatch: ({ preposition, lunchtime }) => ({
      parts: { clockTime: createClockTime(lunchtime ? LUNCH_HOUR : END_OF_DAY_HOUR) },
      confidence: preposition ? 'medium' : 'low',
    }),
  },
  {
    name: 'time notation: "8.30pm", "20:30", "five o\'clock"',
    field: 'time',
    keyword: HOUR_KEYWORD,
    pattern: `${PREFIX}(?<time>${CLOCK_TIME})${SUFFIX}`,
    interpretMatch: ({ preposition, suffix, time = '' }, { previousWord }) => {
      const clockTime = parseClockTime(time);
      const isLookAlike = !preposition && isVerseOrRatio(time, previousWord);
      if (clockTime === null || !(hasTimeNotation(time) || suffix) || isLookAlike) {
        return null;
      }
      // In "at 5pm book a table for 8pm", the other time is the due time.
      const isWeakPreposition = preposition === 'for' || preposition === 'from';
      return { parts: { clockTime }, confidence: isWeakPreposition ? 'medium' : 'high' };
    },
  },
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
    name: 'number before a day period: "6 in the morning"',
    field: 'time',
    keyword: DAY_PERIOD,
    // 1 to 4 are more often a quantity or a name: "omega 3 in the morning".
    pattern: `(?:for )?(?!(?:[1-4]|one|two|three|four) )(?<time>${CLOCK_TIME})(?= in the (?:morning|afternoon|evening) | at night )`,
    interpretMatch: ({ time = '' }, { previousWord }) => {
      const clockTime = parseClockTime(time);
      const isQuantity = isOtherNumber(time) || NUMBER_LABELS.has(previousWord);
      return clockTime?.isMeridiemMissing && !isQuantity ? { parts: { clockTime } } : null;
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
