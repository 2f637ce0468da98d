import { WEEKDAY_CODES } from '../../recurrence';
import { DAYS_PER_WEEK } from '../calendar';

export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const WORKING_DAYS = [1, 2, 3, 4, 5];
export const ALL_WEEKDAYS = [...WORKING_DAYS, SATURDAY, SUNDAY];

export const WEEKDAY =
  '(?:mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday|ensday|nsday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?)';
export const WORKING_DAY = '(?:week ?day|work(?:ing)? ?day|business day)';
export const LIST_SEPARATOR = '(?: (?:and|&|\\+|/) |[ /])';
export const RANGE_SEPARATOR = '(?: ?- ?| (?:to|through|thru|till?|until) )';
/** A name for several weekdays. */
export const WEEKDAY_GROUP = `(?:${WORKING_DAY}|week ?night|weekend(?: day)?)`;
export const WEEKDAY_INITIALS = '(?:m-f|m/?w/?f)';

const LIST_ITEM = `(?:(?:${WEEKDAY}|${WEEKDAY_GROUP})s?|${WEEKDAY_INITIALS})`;
/** One or more weekdays: "tue", "mon, wed and fri", "mon-fri", "weekends". */
export const WEEKDAY_LIST = `${LIST_ITEM}(?:(?:${LIST_SEPARATOR}(?:every |on )?|${RANGE_SEPARATOR})${LIST_ITEM}){0,6}`;

const RANGE_OR_ITEM_PATTERN = new RegExp(
  // A chain of dashes, as in "mon-wed-fri", is a list and not a range.
  `(?<!-)(${WEEKDAY})s?${RANGE_SEPARATOR}(${WEEKDAY})s?\\b(?!-)|${LIST_ITEM}\\b`,
  'g',
);

export function parseWeekday(name: string): number {
  return WEEKDAY_CODES.indexOf(name.slice(0, 2).toUpperCase());
}

function listWeekdayRange(firstWeekday: number, lastWeekday: number): number[] {
  const length = ((lastWeekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_value, index) => (firstWeekday + index) % DAYS_PER_WEEK);
}

function parseListItem(item: string): number[] {
  if (item.startsWith('weekend')) {
    return [SATURDAY, SUNDAY];
  }
  if (/^(?:week|work|business|m-f)/.test(item)) {
    return WORKING_DAYS;
  }
  return /^m\/?w/.test(item) ? ['mon', 'wed', 'fri'].map(parseWeekday) : [parseWeekday(item)];
}

/** Parses a match of `WEEKDAY_LIST` into distinct weekdays, from Monday to Sunday. */
export function parseWeekdayList(text: string): number[] {
  const weekdays = Array.from(text.matchAll(RANGE_OR_ITEM_PATTERN)).flatMap(
    ([item, first, last]) =>
      first && last
        ? listWeekdayRange(parseWeekday(first), parseWeekday(last))
        : parseListItem(item),
  );
  return ALL_WEEKDAYS.filter(weekday => weekdays.includes(weekday));
}
