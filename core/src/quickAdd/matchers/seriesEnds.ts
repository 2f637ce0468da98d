/** Phrases that end a series. "until" before a date is in dateMatcher.ts. */
import type { Matcher } from '../types';
import { DURATION, parseDuration } from '../vocabulary/durations';
import { MONTH } from '../vocabulary/months';
import { CARDINAL, parseNumber } from '../vocabulary/numbers';

export const seriesEndMatchers: Matcher[] = [
  {
    name: 'series duration: "for 10 days"',
    field: 'recurrence',
    keyword: 'for',
    pattern: `for (?:the )?(?:next )?(?<duration>${DURATION})|for the next (?<unit>week|fortnight|month|year)`,
    interpretMatch: ({ duration, unit }) => {
      const seriesDuration = parseDuration(duration ?? `1 ${unit}`);
      // In "walk for 30 minutes every day", the duration belongs to the task.
      return seriesDuration.elapsedMs > 0
        ? null
        : { parts: { seriesDuration }, confidence: 'medium', requires: 'recurrence' };
    },
  },
  {
    name: 'occurrence count: "for 5 times"',
    field: 'recurrence',
    keyword: 'times|occurrences|sessions|doses|x',
    pattern: `(?<preposition>for )?(?:(?<count>${CARDINAL}) ?(?:times|occurrences|sessions|doses|x)|x ?(?<multiplier>\\d{1,4}))`,
    interpretMatch: ({ preposition, count, multiplier = '' }, { isAfterPhrase }) =>
      // In "squat 20 times every day", the count belongs to the task.
      preposition || isAfterPhrase
        ? { parts: { occurrenceCount: parseNumber(count ?? multiplier) }, requires: 'recurrence' }
        : null,
  },
  {
    name: 'start or end without a day: "until March"',
    field: 'recurrence',
    keyword: MONTH,
    pattern: `(?:until|till?|through|thru|starting(?: in)?|from|in|during) ${MONTH}`,
    interpretMatch: () => ({ parts: null, confidence: 'medium', requires: 'recurrence' }),
  },
];
