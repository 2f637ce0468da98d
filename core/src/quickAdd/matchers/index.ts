import type { Matcher } from '../types';
import { BREAKTHROUGH_MARK } from '../words';
import { bareNumberMatchers, trailingNumberMatcher } from './bareNumbers';
import { calendarDateMatchers } from './calendarDates';
import { clockTimeMatchers } from './clockTimes';
import { dayPeriodMatchers } from './dayPeriods';
import { intervalRuleMatchers } from './intervalRules';
import { monthRuleMatchers } from './monthRules';
import { offsetMatchers } from './offsets';
import { relativeDateMatchers } from './relativeDates';
import { seriesEndMatchers } from './seriesEnds';
import { unsupportedMatchers } from './unsupported';
import { weekdayRuleMatchers } from './weekdayRules';

const levelMatcher: Matcher = {
  name: 'breakthrough mark: "!!"',
  field: 'level',
  keyword: BREAKTHROUGH_MARK,
  pattern: BREAKTHROUGH_MARK,
  interpretMatch: () => ({ parts: { level: 'breakthrough' } }),
};

/**
 * Each matcher claims its words before the next one runs, so a phrase precedes any shorter phrase
 * that it contains: "first Monday of every month", then "every month", then "Monday".
 */
export const MATCHERS: Matcher[] = [
  ...unsupportedMatchers,
  ...monthRuleMatchers,
  ...weekdayRuleMatchers,
  ...intervalRuleMatchers,
  ...offsetMatchers,
  ...calendarDateMatchers,
  ...relativeDateMatchers,
  ...clockTimeMatchers,
  ...bareNumberMatchers,
  ...dayPeriodMatchers,
  ...seriesEndMatchers,
  trailingNumberMatcher,
  levelMatcher,
];
