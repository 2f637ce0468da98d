/** Rules that give a frequency and an interval. Their days come from other phrases. */
import { createRecurrence, type Frequency } from '../../recurrence';
import type { Matcher, ReminderParts } from '../types';
import { DAY_PERIOD, parseDayPeriod } from '../vocabulary/clock';
import { EVERY, INTERVAL, parseInterval } from '../vocabulary/intervals';

interface Period {
  units: string[];
  adverbs: string[];
  frequency: Frequency;
  interval: number;
}

const PERIODS: Period[] = [
  { units: ['day', 'd'], adverbs: ['daily', 'everyday'], frequency: 'daily', interval: 1 },
  { units: ['week', 'wk', 'w'], adverbs: ['weekly'], frequency: 'weekly', interval: 1 },
  {
    units: ['fortnight'],
    adverbs: ['fortnightly', 'biweekly', 'bi-weekly'],
    frequency: 'weekly',
    interval: 2,
  },
  { units: ['month', 'mth', 'mo'], adverbs: ['monthly'], frequency: 'monthly', interval: 1 },
  { units: ['quarter'], adverbs: ['quarterly'], frequency: 'monthly', interval: 3 },
  {
    units: ['half year'],
    adverbs: ['half-yearly', 'semiannually', 'semi-annually'],
    frequency: 'monthly',
    interval: 6,
  },
  { units: ['year', 'yr'], adverbs: ['yearly', 'annually'], frequency: 'yearly', interval: 1 },
];
const UNIT = `(?<unit>${PERIODS.flatMap(period => period.units).join('|')}|${DAY_PERIOD})s?`;
const ADVERB = `${PERIODS.flatMap(period => period.adverbs).join('|')}|nightly`;

/** `word` is a unit or an adverb. One that names a day period, such as "night", repeats daily. */
function parsePeriod(word: string, periodCount: number): ReminderParts {
  const period = PERIODS.find(
    ({ units, adverbs }) => units.includes(word) || adverbs.includes(word),
  );
  if (period === undefined) {
    const recurrence = createRecurrence('daily', { interval: periodCount });
    return { recurrence, dayPeriod: parseDayPeriod(word) };
  }
  const interval = period.interval * periodCount;
  return { recurrence: createRecurrence(period.frequency, { interval }) };
}

export const intervalRuleMatchers: Matcher[] = [
  {
    name: 'every, then a unit: "every 3 days", "every morning"',
    field: 'recurrence',
    keyword: 'every|each|once|x',
    pattern: `(?:${EVERY}|(?:once|1 ?x) (?:a|per)) (?:(?<interval>${INTERVAL}) ?)?${UNIT}(?: of the week)?`,
    interpretMatch: ({ interval, unit = '' }) => ({
      parts: parsePeriod(unit, parseInterval(interval)),
    }),
  },
  {
    name: 'alternate units: "on alternate days"',
    field: 'recurrence',
    keyword: 'alternate|alternating',
    pattern: `(?:on )?alternat(?:e|ing) ${UNIT}`,
    interpretMatch: ({ unit = '' }) => ({ parts: parsePeriod(unit, 2) }),
  },
  {
    name: 'frequency adverb: "daily"',
    field: 'recurrence',
    keyword: ADVERB,
    pattern: `(?<prefix>(?:repeat(?:s|ing)?|recurring|once|1 ?x) )?(?<adverb>${ADVERB})`,
    interpretMatch: ({ prefix, adverb = '' }) => {
      const parts = parsePeriod(adverb, 1);
      if (prefix || adverb.endsWith('annually')) {
        return { parts };
      }
      // The other adverbs are also adjectives, as in "weekly report".
      return { parts, confidence: 'low' };
    },
  },
];
