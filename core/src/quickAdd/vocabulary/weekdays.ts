import { WEEKDAY_CODES } from '../../recurrence';
import { DAYS_PER_WEEK } from '../calendar';
import { LIST_SEPARATOR, RANGE_SEPARATOR } from './separators';

export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;
const WORKING_DAYS = [1, 2, 3, 4, 5];
export const ALL_WEEKDAYS = [...WORKING_DAYS, SATURDAY, SUNDAY];

export const WEEKDAY =
  '(?:mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday|ensday|nsday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?)';
export const WORKING_DAY = '(?:week ?day|work(?:ing)? ?day|business day)';
/** A name for several weekdays. */
export const WEEKDAY_GROUP = `(?:${WORKING_DAY}|week ?night|weekend(?: day)?)`;

const WEEKDAYS_BY_INITIALS: Partial<Record<string, number[]>> = {
  'm-f': WORKING_DAYS,
  'm/w': [1, 3],
  'm/w/f': [1, 3, 5],
  mwf: [1, 3, 5],
  't/th': [2, 4],
  'tu/th': [2, 4],
  tth: [2, 4],
};
const WEEKDAY_INITIALS = Object.keys(WEEKDAYS_BY_INITIALS).join('|');
/** The `keyword` of a matcher whose pattern has a `WEEKDAY_LIST`. */
export const WEEKDAY_LIST_KEYWORD = `(?:${WEEKDAY}|${WEEKDAY_GROUP}|day|night)s?|${WEEKDAY_INITIALS}`;

const LIST_ITEM = `(?:(?:${WEEKDAY}|${WEEKDAY_GROUP})s?|${WEEKDAY_INITIALS})`;
/** One or more weekdays: "tue", "mon, wed and fri", "mon-fri", "weekends". */
export const WEEKDAY_LIST = `${LIST_ITEM}(?:(?:${LIST_SEPARATOR}(?:every |on )?|${RANGE_SEPARATOR})${LIST_ITEM}){0,6}`;

const RANGE_OR_ITEM_PATTERN = new RegExp(
  // A chain of dashes, as in "mon-wed-fri", is a list and not a range.
  `(?<!-)${WEEKDAY}s?${RANGE_SEPARATOR}${WEEKDAY}s?\\b(?!-)|${LIST_ITEM}\\b`,
  'g',
);
const RANGE_SEPARATOR_PATTERN = new RegExp(RANGE_SEPARATOR);

export function parseWeekday(name: string): number {
  return WEEKDAY_CODES.indexOf(name.slice(0, 2).toUpperCase());
}

function listWeekdayRange(firstWeekday: number, lastWeekday: number): number[] {
  return firstWeekday === lastWeekday
    ? [firstWeekday]
    : [firstWeekday, ...listWeekdayRange((firstWeekday + 1) % DAYS_PER_WEEK, lastWeekday)];
}

function parseListItem(item: string): number[] {
  if (item.startsWith('weekend')) {
    return [SATURDAY, SUNDAY];
  }
  if (/^(?:week|work|business)/.test(item)) {
    return WORKING_DAYS;
  }
  const [first = '', last = first] = item.split(RANGE_SEPARATOR_PATTERN);
  return WEEKDAYS_BY_INITIALS[item] ?? listWeekdayRange(parseWeekday(first), parseWeekday(last));
}

/** Parses a match of `WEEKDAY_LIST` into distinct weekdays, from Monday to Sunday. */
export function parseWeekdayList(text: string): number[] {
  const items = (text.match(RANGE_OR_ITEM_PATTERN) ?? []).map(parseListItem);
  return ALL_WEEKDAYS.filter(weekday => items.some(item => item.includes(weekday)));
}
