import type { ClockTime, DayPeriod } from '../types';
import { HOUR_WORD, MINUTE_WORD, parseNumber } from './numbers';

export const MERIDIEM = '[ap]\\.?m';
export const O_CLOCK = "o[' ]?clock";
export const HOUR = `(?:2[0-4]|[01]?\\d|${HOUR_WORD})`;
/** The `keyword` of a matcher whose pattern has an hour. */
export const HOUR_KEYWORD = `\\d\\w*|${HOUR_WORD}(?:[ap]m?|h|ish|o|oclock)?`;
export const NOON = '(?:12 ?)?(?:noon|midday|mid-day)';
export const MIDNIGHT = '(?:12 ?)?midnight';
export const DAY_PERIOD = '(?:morning|morn|afternoon|arvo|evening|eve|night|nite)';
export const TIME_PREPOSITION =
  '(?:(?:at|@|by) (?:about|around|approx|exactly|~)|at|@|by|around|before|after|~)';

/** After a space, 10 to 12 are not minutes: "chapter 7 10 am" is at 10:00. */
const MINUTE = `(?:[:.h]?[0-5]\\d(?::[0-5]\\d)?| (?!1[0-2])[0-5]\\d(?= ?${MERIDIEM})| (?:15|30|45)|(?<=[a-z])[ -]${MINUTE_WORD})`;
/** Any hour with optional minutes and suffix: "8", "8.30", "830pm", "eight thirty", "8 o'clock". */
export const CLOCK_TIME = `${HOUR}${MINUTE}?(?: ?${O_CLOCK})?(?: ?${MERIDIEM}|[aph]|(?<=\\d\\d:?\\d\\d) ?hrs)?`;

const CLOCK_TIME_PATTERN = new RegExp(
  `^(${HOUR})(?:[:.h -]?([0-5]\\d|${MINUTE_WORD})(?::\\d\\d)?)?(?: ?${O_CLOCK})? ?(?:([ap])\\.?m?|h|hrs)?$`,
);

export function createClockTime(hour: number, minute = 0): ClockTime {
  return { hour, minute, isMeridiemMissing: false };
}

/** True if `text` has a form that only a time has: "8pm", "8:30", "8 o'clock", "18h30", "noon". */
export function hasTimeNotation(text: string): boolean {
  return /[ap]\.?m$|:|clock|\dh\d|\d{4} ?h|noon|mid/.test(text);
}

/** Parses a match of `CLOCK_TIME`, `NOON` or `MIDNIGHT`. Returns null for one such as "15am". */
export function parseClockTime(text: string): ClockTime | null {
  if (/noon|mid/.test(text)) {
    return createClockTime(text.endsWith('midnight') ? 24 : 12);
  }
  const [, hourText, minuteText, meridiem] = CLOCK_TIME_PATTERN.exec(text) ?? [];
  if (hourText === undefined) {
    return null;
  }
  const hour = parseNumber(hourText);
  const minute = minuteText === undefined ? null : parseNumber(minuteText);
  if ((meridiem === 'a' && hour > 12) || (hour === 24 && minute !== 0)) {
    return null;
  }
  if (meridiem !== undefined) {
    return createClockTime((hour % 12) + (meridiem === 'p' ? 12 : 0), minute ?? 0);
  }
  const is24HourFormat = hour > 12 || /^0|^\d{4}|\dh/.test(text);
  return { hour, minute, isMeridiemMissing: !is24HourFormat };
}

/** Parses a match of `DAY_PERIOD` by its first letter, which "arvo" and "nite" keep. */
export function parseDayPeriod(text: string): DayPeriod {
  const dayPeriods: DayPeriod[] = ['morning', 'afternoon', 'evening'];
  return dayPeriods.find(dayPeriod => dayPeriod[0] === text[0]) ?? 'night';
}
