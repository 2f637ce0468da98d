import type { Matcher } from '../types';
import {
  CLOCK_TIME,
  createClockTime,
  hasTimeNotation,
  HOUR,
  HOUR_KEYWORD,
  MERIDIEM,
  MIDNIGHT,
  NOON,
  parseClockTime,
  TIME_PREPOSITION,
} from '../vocabulary/clock';
import { NAMES_WITH_VERSES, RATIO_LABELS } from '../vocabulary/contextWords';
import { parseNumber } from '../vocabulary/numbers';
import { timeRangeMatcher } from './timeRange';

const LUNCH_HOUR = 12;
const END_OF_DAY_HOUR = 17;

const PREFIX = `(?:(?<preposition>(?:starting )?${TIME_PREPOSITION}|starting|for|from) )?`;
const SUFFIX = '(?<suffix>[ -]?ish| sharp| on the dot)?';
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
];
