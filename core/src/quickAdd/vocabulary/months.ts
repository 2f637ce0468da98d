import { LAST_POSITION, type Recurrence } from '../../recurrence';
import { MERIDIEM, O_CLOCK } from './clock';
import { ORDINAL, parseNumber } from './numbers';
import { LIST_SEPARATOR } from './separators';
import { parseWeekdayList, WEEKDAY, WORKING_DAY } from './weekdays';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const MONTH =
  '(?:jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
/** Excludes the hour in "call May 5 pm". */
export const MONTH_DAY = `(?:${ORDINAL}|(?:[12]\\d|3[01]|0?[1-9])(?! (?:${MERIDIEM}|${O_CLOCK}) ))`;

const POSITION = `(?:${ORDINAL}|last|final|end|start|beginning)`;
const DAY_NAME = `(?:${WEEKDAY}|${WORKING_DAY})`;
/** Days within a month: "15th", "1st and 15th", "last day", "end", "first and third Monday". */
export const DAY_SELECTION = `${POSITION}(?:${LIST_SEPARATOR}(?:the )?${POSITION}){0,5}(?: ${DAY_NAME}s?| days?)?`;

const POSITION_PATTERN = new RegExp(`\\b${POSITION}\\b`, 'g');

function parsePosition(text: string): number {
  if (['last', 'final', 'end'].includes(text)) {
    return LAST_POSITION;
  }
  return ['start', 'beginning'].includes(text) ? 1 : parseNumber(text);
}

export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Parses a match of `DAY_SELECTION` or `MONTH_DAY`. */
export function parseDaySelection(text: string): Partial<Recurrence> {
  const positionTexts: string[] = text.match(POSITION_PATTERN) ?? [text];
  const positions = [...new Set(positionTexts.map(parsePosition))].sort((a, b) => a - b);
  const weekdays = parseWeekdayList(text);
  return weekdays.length > 0 ? { weekdays, weekdayOrdinals: positions } : { monthDays: positions };
}
