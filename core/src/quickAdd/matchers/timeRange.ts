import type { ClockTime, Matcher } from '../types';
import {
  CLOCK_TIME,
  createClockTime,
  hasTimeNotation,
  MIDNIGHT,
  NOON,
  parseClockTime,
} from '../vocabulary/clock';
import { NUMBER_LABELS } from '../vocabulary/contextWords';
import { RANGE_SEPARATOR } from '../vocabulary/separators';

const TIME = `${NOON}|${MIDNIGHT}|${CLOCK_TIME}`;

/** Gives `start` the meridiem that puts it less than 12 hours before `end`: "11-1pm" is 11:00. */
function inferRangeStart(start: ClockTime, end: ClockTime): ClockTime {
  if (!start.isMeridiemMissing || end.isMeridiemMissing) {
    return start;
  }
  const hourCount = (end.hour - start.hour + 24) % 12;
  return createClockTime((end.hour - hourCount + 24) % 24, start.minute ?? 0);
}

export const timeRangeMatcher: Matcher = {
  name: 'time range, due at its start: "3-4pm", "between 2 and 4"',
  field: 'time',
  keyword: '\\w*-\\w*|to|through|thru|till?|until|and|&',
  pattern: `(?:(?<preposition>from|between|at|@) )?(?<start>${TIME})(?:${RANGE_SEPARATOR}| (?<conjunction>and|&) )(?<end>${TIME})`,
  interpretMatch: ({ preposition, conjunction, start = '', end = '' }, context) => {
    const startTime = parseClockTime(start);
    const endTime = parseClockTime(end);
    const isList = conjunction && preposition !== 'between';
    const isLabel =
      !preposition && !hasTimeNotation(start) && NUMBER_LABELS.has(context.previousWord);
    if (startTime === null || endTime === null || isList || isLabel) {
      return null;
    }
    const parts = { clockTime: inferRangeStart(startTime, endTime) };
    if (hasTimeNotation(start) || hasTimeNotation(end)) {
      return { parts };
    }
    const isHourRange = [start, end].every(time => /^\d\d?(?:\.\d\d)?$/.test(time));
    if (!isHourRange || !(preposition || context.isAfterPhrase)) {
      return null;
    }
    // Without a day, "from 1 to 10" is any range of numbers.
    const requires = preposition === 'from' ? 'dateOrRecurrence' : undefined;
    return { parts, confidence: 'low', requires };
  },
};
