import type { Matcher } from '../types';
import { DAY_PERIOD, parseDayPeriod } from '../vocabulary/clock';

export const dayPeriodMatchers: Matcher[] = [
  {
    name: 'day period with a preposition: "in the morning", "at night"',
    field: 'time',
    pattern: `(?:first thing |early |late )?(?:in the|during the|at|by|in) (?<period>${DAY_PERIOD})s?`,
    interpretMatch: ({ period = '' }) => ({
      parts: { dayPeriod: parseDayPeriod(period) },
      confidence: 'medium',
    }),
  },
  {
    name: 'day period after a day: "tomorrow morning"',
    field: 'time',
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
    pattern: 'first thing',
    interpretMatch: () => ({ parts: { dayPeriod: 'morning' }, confidence: 'low' }),
  },
];
