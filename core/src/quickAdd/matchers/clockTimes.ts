import type { ClockTime, Confidence, MatchContext, Matcher, MatchGroups } from '../types';
import {
  CLOCK_TIME,
  createClockTime,
  HOUR,
  MERIDIEM,
  parseClockTime,
  TIME_PREPOSITION,
} from '../vocabulary/clock';
import { NUMBER_LABELS, RATIO_LABELS } from '../vocabulary/contextWords';
import { parseNumber } from '../vocabulary/numbers';
import { RANGE_SEPARATOR } from '../vocabulary/weekdays';

const PREFIX = `(?:(?<preposition>(?:starting )?${TIME_PREPOSITION}|starting|for|from) )?`;
const SUFFIX = '(?<suffix>[ -]?ish| sharp| on the dot)?';
const NOON = '(?:12 ?)?(?:noon|midday|mid-day)';
const STREET_ADDRESS =
  '\\d+ (?:(?!(?:at|on|in|to|am|pm) )[a-z]+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|blvd) ';
const SPOKEN_MINUTES = '(?:five|ten|twenty(?:[ -]five)?|(?:a )?quarter)';

/** True if `time` has a form that other numbers lack: "8pm", "8:30", "8 o'clock", "18h30". */
function hasTimeNotation(time: string): boolean {
  return /[ap]\.?m$|:|clock|\dh\d|\d{4} ?h/.test(time);
}

/** Returns null if `time`, a match of `CLOCK_TIME`, is some other number. */
function getTimeConfidence(
  { preposition, suffix, time = '' }: MatchGroups,
  { previousWord, isAfterPhrase }: MatchContext,
): Confidence | null {
  const isWeakPreposition = preposition === 'for' || preposition === 'from';
  if (hasTimeNotation(time) || suffix) {
    if (!preposition && /^\d+:\d+$/.test(time) && RATIO_LABELS.has(previousWord)) {
      return null;
    }
    return isWeakPreposition ? 'medium' : 'high';
  }
  // Excludes "table for 4", "bake at 200" and "set the thermostat at 0".
  if (isWeakPreposition || /^(?:[1-4]\d\d|\d+[1-46-9]\b(?<=\d{3})|0)$/.test(time)) {
    return null;
  }
  if (preposition) {
    return isAfterPhrase ? 'high' : 'medium';
  }
  return isAfterPhrase || /^0\d[0-5][05]$/.test(time) ? 'low' : null;
}

/** Gives `start` the meridiem that puts it less than 12 hours before `end`: "11-1pm" is 11:00. */
function inferRangeStart(start: ClockTime, end: ClockTime): ClockTime {
  if (!start.isMeridiemMissing || end.isMeridiemMissing) {
    return start;
  }
  const hourCount = (end.hour - start.hour + 24) % 12;
  return createClockTime((end.hour - hourCount + 24) % 24, start.minute ?? 0);
}

function parseTimeOrNoon(text: string): ClockTime | null {
  return /noon|day/.test(text) ? createClockTime(12) : parseClockTime(text);
}

function parseSpokenMinutes(text: string): number {
  if (text === 'half') {
    return 30;
  }
  return text.endsWith('quarter') ? 15 : parseNumber(text);
}

export const clockTimeMatchers: Matcher[] = [
  {
    name: 'minutes past or to an hour: "half past 6", "quarter to eight"',
    field: 'time',
    // In digits, "5 to 6" is a range.
    pattern: `${PREFIX}(?<minutes>half|${SPOKEN_MINUTES}|[12]?\\d(?= past| min)|2[05])(?: min(?:ute)?s?)?[ -](?:(?<direction>past|after|to|till?|before)[ -]|(?<=half ))(?<hour>${HOUR}(?: ?${MERIDIEM})?|noon)${SUFFIX}`,
    interpretMatch: ({ preposition, minutes = '', direction = 'past', hour = '' }) => {
      const time = parseTimeOrNoon(hour);
      const sign = direction === 'past' || direction === 'after' ? 1 : -1;
      return (
        time && {
          parts: { clockTime: { ...time, minute: sign * parseSpokenMinutes(minutes) } },
          confidence: preposition ? 'high' : 'medium',
        }
      );
    },
  },
  {
    name: 'time range, due at its start: "3-4pm", "between 2 and 4"',
    field: 'time',
    pattern: `(?:(?<preposition>from|between|at|@) )?(?<start>${CLOCK_TIME}|${NOON})(?<separator>${RANGE_SEPARATOR}| and | & )(?<end>${NOON}|${CLOCK_TIME})`,
    interpretMatch: ({ preposition, start = '', separator = '', end = '' }, context) => {
      const startTime = parseTimeOrNoon(start);
      const endTime = parseTimeOrNoon(end);
      const isList = /and|&/.test(separator) && preposition !== 'between';
      const isLabel =
        !preposition && !hasTimeNotation(start) && NUMBER_LABELS.has(context.previousWord);
      if (startTime === null || endTime === null || isList || isLabel) {
        return null;
      }
      const parts = { clockTime: inferRangeStart(startTime, endTime) };
      if ([start, end].some(time => hasTimeNotation(time) || time.endsWith('noon'))) {
        return { parts };
      }
      const isHourRange = !/\d{3}/.test(`${start} ${end}`);
      return isHourRange && (preposition || context.isAfterPhrase)
        ? { parts, confidence: 'low' }
        : null;
    },
  },
  {
    name: 'named time: "noon", "midnight", "end of day"',
    field: 'time',
    pattern: `${PREFIX}(?:(?<noon>${NOON}|lunch ?time)|(?<midnight>(?:12 ?)?midnight)|(?:the )?end of (?:the )?day|eod)${SUFFIX}`,
    interpretMatch: ({ preposition, noon, midnight }, { isAfterPhrase }) => {
      const confidence = preposition || isAfterPhrase ? 'high' : 'low';
      if (noon) {
        return { parts: { clockTime: createClockTime(12) }, confidence };
      }
      return { parts: { clockTime: createClockTime(midnight ? 24 : 17) }, confidence };
    },
  },
  {
    name: 'clock time: "8.30pm", "20:30", "at eight"',
    field: 'time',
    pattern: `${PREFIX}(?!${STREET_ADDRESS})(?<time>${CLOCK_TIME})${SUFFIX}`,
    interpretMatch: (groups, context) => {
      const confidence = getTimeConfidence(groups, context);
      const clockTime = parseClockTime(groups.time ?? '');
      return confidence && clockTime && { parts: { clockTime }, confidence };
    },
  },
  {
    name: 'number before a day period: "6 in the morning"',
    field: 'time',
    pattern: `(?:for )?(?<time>${CLOCK_TIME})(?= in the (?:morning|afternoon|evening) | at night )`,
    interpretMatch: ({ time = '' }, { previousWord }) => {
      const clockTime = parseClockTime(time);
      return clockTime?.isMeridiemMissing && !NUMBER_LABELS.has(previousWord)
        ? { parts: { clockTime } }
        : null;
    },
  },
];
