/** Expands rules over local dates. Times and timezones are applied afterwards, in schedule.ts. */
import * as rruleModule from 'rrule';

import { formatRecurrence } from './formatRecurrence';
import { getMaxDayCount, SHORTEST_MONTH_DAY_COUNT, type Recurrence } from './recurrence';

// Node loads rrule's CommonJS build, whose exports are under `default`. Bundlers load its ES module.
const { RRule } = (Reflect.get(rruleModule, 'default') ?? rruleModule) as typeof rruleModule;

const MAX_CACHED_MATCH_COUNT = 20_000;
const FEBRUARY = 2;
const matchCache = new Map<string, string | null>();

function formatEndlessRule(recurrence: Recurrence): string {
  return formatRecurrence({ ...recurrence, count: null, until: null });
}

function createRule(ruleText: string, startDate: string): rruleModule.RRule {
  return new RRule({ ...RRule.parseString(ruleText), dtstart: new Date(startDate) }, true);
}

function toLocalDate(match: Date | null): string | null {
  return match?.toISOString().slice(0, 10) ?? null;
}

function findMatch(recurrence: Recurrence, startDate: string, isInclusive: boolean): string | null {
  const ruleText = formatEndlessRule(recurrence);
  const cacheKey = `${ruleText} ${startDate} ${isInclusive}`;
  let match = matchCache.get(cacheKey);
  if (match === undefined) {
    match = toLocalDate(createRule(ruleText, startDate).after(new Date(startDate), isInclusive));
    if (matchCache.size >= MAX_CACHED_MATCH_COUNT) {
      matchCache.clear();
    }
    matchCache.set(cacheKey, match);
  }
  return match;
}

/** Returns the first match after the occurrence on `localDate`, ignoring `count` and `until`. */
export function findNextDate(recurrence: Recurrence, localDate: string): string | null {
  return findMatch(recurrence, localDate, false);
}

/** Returns the first match on or after `localDate`. The interval counts from that match. */
export function findFirstDate(recurrence: Recurrence, localDate: string): string {
  return findMatch({ ...recurrence, interval: 1 }, localDate, true) ?? localDate;
}

/** Returns the last match before `end` of a series that starts on `startDate`, or `startDate`. */
export function findLastDateBefore(recurrence: Recurrence, startDate: string, end: Date): string {
  return toLocalDate(createRule(formatEndlessRule(recurrence), startDate).before(end)) ?? startDate;
}

/** Makes the day of `localDate` explicit in `recurrence` when some of its months lack that day. */
export function anchorRecurrence(recurrence: Recurrence, localDate: string): Recurrence {
  const { frequency, weekdays, monthDays } = recurrence;
  const day = Number(localDate.slice(8));
  if (day <= SHORTEST_MONTH_DAY_COUNT || weekdays.length > 0 || monthDays.length > 0) {
    return recurrence;
  }
  if (frequency === 'monthly') {
    return { ...recurrence, monthDays: [day] };
  }
  const startMonth = Number(localDate.slice(5, 7));
  const month = recurrence.month ?? startMonth;
  if (frequency === 'yearly' && (month === FEBRUARY || month !== startMonth)) {
    return { ...recurrence, month, monthDays: [Math.min(day, getMaxDayCount(month))] };
  }
  return recurrence;
}
