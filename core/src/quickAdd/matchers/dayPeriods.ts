import { createRecurrence } from '../../recurrence';
import type { Matcher } from '../types';
import { DAY_PERIOD, MERIDIEM, parseDayPeriod } from '../vocabulary/clock';

export const dayPeriodMatchers: Matcher[] = [
  {
    name: 'plural day period: "in the evenings"',
    field: 'recurrence',
    keyword: `${DAY_PERIOD}s`,
    pattern: `(?:in the )?(?<period>morning|afternoon|evening)s`,
    interpretMatch: ({ period = '' }, { isAfterPhrase }) => {
      const parts = { recurrence: createRecurrence('daily'), dayPeriod: parseDayPeriod(period) };
      // After "every other day", the same words give only the time.
      return isAfterPhrase ? null : { parts, confidence: 'low' };
    },
  },
  {
    name: 'day period with a preposition: "in the morning", "at night"',
    field: 'time',
    keyword: `${DAY_PERIOD}s?`,
    pattern: `(?:first thing |early |late )?(?:in the|during the|at|by|in) (?<period>${DAY_PERIOD})s?`,
    interpretMatch: ({ period = '' }) => ({
      parts: { dayPeriod: parseDayPeriod(period) },
      confidence: 'medium',
    }),
  },
  {
    name: 'day period after a day: "tomorrow morning"',
    field: 'time',
    keyword: `${DAY_PERIOD}s?`,
    pattern: `(?:early |late )?(?<period>${DAY_PERIOD})s?`,
    interpretMatch: ({ period = '' }, { isAfterPhrase }) =>
      isAfterPhrase
        ? {
            parts: { dayPeriod: parseDayPeriod(period) },
            confidence: 'medium',
            requires: 'previousPhrase',
          }
        : null,
  },
  {
    name: 'meridiem after a day: "Friday pm"',
    field: 'time',
    keyword: `^${MERIDIEM}`,
    pattern: '(?<initial>[ap])\\.?m',
    interpretMatch: ({ initial }, { isAfterPhrase }) =>
      isAfterPhrase
        ? {
            parts: { dayPeriod: initial === 'a' ? 'morning' : 'afternoon' },
            confidence: 'low',
            requires: 'previousPhrase',
          }
        : null,
  },
  {
    name: 'first thing',
    field: 'time',
    keyword: 'thing',
    pattern: 'first thing',
    interpretMatch: () => ({ parts: { dayPeriod: 'morning' }, confidence: 'low' }),
  },
];
