import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import type { Duration } from '../types';
import { CARDINAL, parseNumber } from './numbers';

const DAYS_PER_MONTH = 30;

const UNITS: { pattern: string; key: keyof Duration; size: number }[] = [
  { pattern: 'years?|yrs?|y', key: 'monthCount', size: 12 },
  { pattern: 'months?|mths?|mos?', key: 'monthCount', size: 1 },
  { pattern: 'fortnights?', key: 'dayCount', size: 14 },
  { pattern: 'weeks?|wks?|w', key: 'dayCount', size: 7 },
  { pattern: 'days?|nights?|d', key: 'dayCount', size: 1 },
  { pattern: 'hours?|hrs?|h', key: 'elapsedMs', size: HOUR_MS },
  { pattern: 'minutes?|mins?|m', key: 'elapsedMs', size: MINUTE_MS },
  { pattern: 'seconds?|secs?|s', key: 'elapsedMs', size: SECOND_MS },
];
const UNIT = `(?:${UNITS.map(unit => unit.pattern).join('|')})`;
const UNIT_PATTERNS = UNITS.map(unit => new RegExp(`^(?:${unit.pattern})$`));

const AND_A_HALF = '(?: (?:and|&) (?:a )?half| 1/2| ½)';
const FRACTION = '(?:(?:a )?half|1/2|½|(?:a |three )?quarters?)(?: of)?(?: an?)?';
/** Includes the separator before the unit, which only digits can omit. */
const AMOUNT = `(?:\\d{1,4}(?:\\.\\d{1,2})? ?|(?:${CARDINAL}${AND_A_HALF}?|${FRACTION}|(?:a )?couple(?: of)?|an?)[ -])`;
const TERM = `${AMOUNT}${UNIT}${AND_A_HALF}?`;
/** "45 min", "half an hour", "an hour and a half", "1h30", "2 weeks and 3 days". */
export const DURATION = `${TERM}(?:(?: and | )?${TERM}){0,2}(?:(?<=h|hrs?|hours?) ?[0-5]\\d)?`;

const TERM_PATTERN = new RegExp(`(${AMOUNT})(${UNIT}(?![a-z])|$)(${AND_A_HALF})?`, 'g');
const AND_A_HALF_PATTERN = new RegExp(`${AND_A_HALF}$`);

function parseAmount(text: string): number {
  if (AND_A_HALF_PATTERN.test(text)) {
    return parseNumber(text.replace(AND_A_HALF_PATTERN, '')) + 0.5;
  }
  if (text.includes('quarter')) {
    return text.startsWith('three') ? 0.75 : 0.25;
  }
  if (/half|1\/2|½/.test(text)) {
    return 0.5;
  }
  if (text.includes('couple')) {
    return 2;
  }
  return text === 'a' || text === 'an' ? 1 : parseNumber(text);
}

/** Parses a match of `DURATION`. A fraction of a month or day carries into the smaller unit. */
export function parseDuration(text: string): Duration {
  const total: Duration = { monthCount: 0, dayCount: 0, elapsedMs: 0 };
  for (const [, amountText = '', unitText, half] of text.matchAll(TERM_PATTERN)) {
    // The last number of "1h30" has no unit.
    const unit = UNITS[UNIT_PATTERNS.findIndex(pattern => pattern.test(unitText || 'min'))];
    if (unit !== undefined) {
      const amount = parseAmount(amountText.replace(/[ -]$/, '')) + (half ? 0.5 : 0);
      total[unit.key] += amount * unit.size;
    }
  }
  const dayCount = total.dayCount + Math.round((total.monthCount % 1) * DAYS_PER_MONTH);
  return {
    monthCount: Math.floor(total.monthCount),
    dayCount: Math.floor(dayCount),
    elapsedMs: Math.round(total.elapsedMs + (dayCount % 1) * DAY_MS),
  };
}
