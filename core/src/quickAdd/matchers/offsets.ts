/** Times that are a duration away from now or from another day. */
import { toInstantMs, toWallClockMs } from '../../time';
import {
  addDuration,
  getDateInWeek,
  getDayStart,
  listWeekdayDates,
  MAX_DATE,
  shiftDate,
} from '../calendar';
import type { Duration, Interpretation, MatchContext, Matcher, ReferenceTime } from '../types';
import { createClockTime } from '../vocabulary/clock';
import { VERBS_WITH_IN, WORDS_WITH_3D } from '../vocabulary/contextWords';
import { DURATION, parseDuration } from '../vocabulary/durations';
import { CARDINAL, parseNumber } from '../vocabulary/numbers';
import { TOMORROW } from '../vocabulary/relativeDays';
import { parseWeekday, WEEKDAY } from '../vocabulary/weekdays';
import { createDateMatcher } from './dateMatcher';

const APPROXIMATELY = '(?:about|around|approx|roughly|like|exactly|another|the next|~)';

/** Adds the months and days of `duration` on the wall clock, then its elapsed time. */
function addDurationToNow(duration: Duration, { nowMs, timezone, today }: ReferenceTime): number {
  if (duration.monthCount === 0 && duration.dayCount === 0) {
    return nowMs + duration.elapsedMs;
  }
  const dateOffsetMs = addDuration(today, duration) - today;
  return toInstantMs(toWallClockMs(nowMs, timezone) + dateOffsetMs, timezone) + duration.elapsedMs;
}

function interpretOffset(durationText: string, reference: ReferenceTime): Interpretation {
  const duration = parseDuration(durationText);
  const date = addDuration(reference.today, duration);
  if (date > MAX_DATE || (date === reference.today && duration.elapsedMs === 0)) {
    return { parts: null };
  }
  if (duration.elapsedMs === 0) {
    return { parts: { dates: [date], keepsCurrentTime: true } };
  }
  const fixedDueMs = addDurationToNow(duration, reference);
  const wallClock = new Date(toWallClockMs(fixedDueMs, reference.timezone));
  const dates = [getDayStart(wallClock.getTime())];
  const clockTime = createClockTime(wallClock.getUTCHours(), wallClock.getUTCMinutes());
  return { parts: { fixedDueMs, dates, clockTime }, field: 'time' };
}

/** True for "print in 3D", but not for "follow up in 3d". */
function isDimension(duration: string, { textBefore }: MatchContext): boolean {
  return /^[234]d$/.test(duration) && textBefore.split(' ').some(word => WORDS_WITH_3D.has(word));
}

/** True for "check in 2 hours before the flight", which does not count from now. */
function isOffsetFromEvent({ previousWord, nextWord }: MatchContext): boolean {
  return VERBS_WITH_IN.has(previousWord) && /^(?:ahead|before|early|late|prior)$/.test(nextWord);
}

export const offsetMatchers: Matcher[] = [
  createDateMatcher({
    name: 'duration after a day: "a week from Friday"',
    keyword: 'days?|weeks?|fortnight|months?',
    pattern: `(?:in )?(?<duration>(?:a|${CARDINAL}) (?:days?|weeks?|fortnight|months?)) (?:from |(?<=a week )(?:on )?)(?:today|(?<tomorrow>${TOMORROW})|(?<weekday>${WEEKDAY}))`,
    interpretMatch: (
      { preposition, duration = '', tomorrow, weekday },
      { today, previousWord },
    ) => {
      const [baseDate = today] = weekday
        ? listWeekdayDates(today, parseWeekday(weekday))
        : [shiftDate(today, tomorrow ? 1 : 0)];
      const dates = [addDuration(baseDate, parseDuration(duration))];
      // "for 2 weeks from Monday" is the duration and the start of a series.
      return preposition === 'for' || previousWord === 'for' ? null : { parts: { dates } };
    },
  }),
  createDateMatcher({
    name: 'weekday in a later week: "Friday in 2 weeks"',
    keyword: 'weeks?',
    pattern: `(?:(?:on )?(?<leading>${WEEKDAY}) )?in (?<weekCount>${CARDINAL}) weeks?(?: time)?(?: (?:on )?(?<trailing>${WEEKDAY}))?`,
    interpretMatch: ({ leading, trailing, weekCount = '' }, { today }) => {
      const weekday = leading ?? trailing;
      if (weekday === undefined) {
        return null;
      }
      const date = getDateInWeek(today, parseNumber(weekCount), parseWeekday(weekday));
      return { parts: { dates: [date] } };
    },
  }),
  createDateMatcher({
    name: 'duration from now: "3 days from now"',
    keyword: 'now',
    pattern: `(?:in )?(?<duration>${DURATION}) from now`,
    interpretMatch: ({ duration = '' }, context) => interpretOffset(duration, context),
  }),
  createDateMatcher({
    name: 'in, then a duration: "in 45 min"',
    keyword: 'in|within|after',
    // The lookaheads exclude "put in a second load" and "hand in 2 weeks notice".
    pattern: `(?:in|within|after) (?:${APPROXIMATELY} )?(?!a second )(?<duration>${DURATION})(?! (?:notice|of) )(?:'s)?(?: time| or so)?`,
    interpretMatch: ({ duration = '' }, context) => {
      if (isDimension(duration, context) || isOffsetFromEvent(context)) {
        return null;
      }
      // These can describe the next noun: "cut in 2 m lengths", "hand in 3 month report".
      const canBeAdjective =
        /[\d ][a-z]$|(?:[2-9]|\d\d)[ -](?:second|minute|hour|day|week|month|year)$/.test(duration);
      return {
        ...interpretOffset(duration, context),
        confidence: canBeAdjective ? 'medium' : 'high',
      };
    },
  }),
];
