import { z } from 'zod';

import { encodeMonthDays } from './formatRecurrence';
import {
  LAST_POSITION,
  MAX_INTERVAL_BY_FREQUENCY,
  MAX_RECURRENCE_COUNT,
  SHORTEST_MONTH_DAY_COUNT,
  WEEKDAY_CODES,
  type Frequency,
  type Recurrence,
} from './recurrence';
import { isSupportedShape } from './supportedShapes';

export class RecurrenceError extends Error {}

const FREQUENCIES: Frequency[] = ['daily', 'weekly', 'monthly', 'yearly'];
const PART_PATTERN = /^(FREQ|INTERVAL|BYDAY|BYMONTHDAY|BYMONTH|BYSETPOS|WKST|COUNT|UNTIL)=(.+)$/;
const untilSchema = z.union([z.iso.date(), z.iso.datetime()]);

type RuleParts = Partial<Record<string, string>>;
type DaySelection = Pick<Recurrence, 'weekdays' | 'weekdayOrdinals' | 'monthDays'>;

function splitParts(rrule: string): RuleParts {
  const parts: RuleParts = {};
  const text = rrule
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^RRULE:|;$/g, '');
  for (const part of text.split(';')) {
    const [, name, value] = PART_PATTERN.exec(part) ?? [];
    if (name === undefined || name in parts) {
      throw new RecurrenceError(`part "${part}" is unsupported or repeated`);
    }
    parts[name] = value;
  }
  return parts;
}

function splitList(value: string | undefined): string[] {
  return [...new Set(value?.split(','))];
}

function parseFrequencyPart(value: string | undefined): Frequency {
  const frequency = FREQUENCIES.find(candidate => candidate === value?.toLowerCase());
  if (frequency === undefined) {
    throw new RecurrenceError(`FREQ must be DAILY, WEEKLY, MONTHLY or YEARLY, received ${value}`);
  }
  return frequency;
}

function parseInteger(name: string, value: string, max: number): number {
  const integer = Number(value);
  if (!Number.isInteger(integer) || integer < 1 || integer > max) {
    throw new RecurrenceError(`${name} must be an integer from 1 to ${max}, received ${value}`);
  }
  return integer;
}

function parsePositions(name: string, values: string[], max: number): number[] {
  return values.map(value =>
    Number(value) === LAST_POSITION ? LAST_POSITION : parseInteger(name, value, max),
  );
}

function parseWeekday(code: string): number {
  const weekday = WEEKDAY_CODES.indexOf(code);
  if (weekday === -1) {
    throw new RecurrenceError(`weekday must be one of ${WEEKDAY_CODES.join()}, received ${code}`);
  }
  return weekday;
}

function parseUntil(value: string): string {
  const until = value
    .replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')
    .replace(/T(\d\d)(\d\d)(\d\d)Z$/, 'T$1:$2:$3.000Z');
  if (!untilSchema.safeParse(until).success) {
    throw new RecurrenceError(`UNTIL must be YYYYMMDD or YYYYMMDDTHHMMSSZ, received ${value}`);
  }
  return until;
}

/** The inverse of `encodeMonthDays`. */
function decodeMonthDays(days: number[], positions: string[]): number[] {
  if (positions.length === 0) {
    return days;
  }
  const monthDays = [...days.filter(day => day < SHORTEST_MONTH_DAY_COUNT), Math.max(...days)];
  const encoded = encodeMonthDays(monthDays);
  if (encoded.days.join() !== days.join() || encoded.positions.join() !== positions.join()) {
    throw new RecurrenceError(
      `BYSETPOS=${positions.join()} requires BYDAY, or the form BYMONTHDAY=28,29,30;BYSETPOS=-1`,
    );
  }
  return monthDays;
}

function parseDaySelection(parts: RuleParts): DaySelection {
  const days = parsePositions('BYMONTHDAY', splitList(parts.BYMONTHDAY), 31);
  const positions = splitList(parts.BYSETPOS);
  const entries = splitList(parts.BYDAY);
  if (entries.length === 0) {
    return { weekdays: [], weekdayOrdinals: [], monthDays: decodeMonthDays(days, positions) };
  }

  const weekdays = [...new Set(entries.map(entry => parseWeekday(entry.slice(-2))))];
  const prefixes = entries.map(entry => entry.slice(0, -2));
  if (prefixes.every(prefix => prefix === '')) {
    return { weekdays, weekdayOrdinals: parsePositions('BYSETPOS', positions, 5), monthDays: days };
  }
  if (weekdays.length > 1 || positions.length > 0) {
    throw new RecurrenceError(`BYDAY=${parts.BYDAY} must name one weekday and have no BYSETPOS`);
  }
  return {
    weekdays,
    weekdayOrdinals: parsePositions('BYDAY ordinal', prefixes, 5),
    monthDays: days,
  };
}

/** Parses RFC 5545 text. Throws `RecurrenceError` if `rrule` is malformed or not in the allowlist. */
export function parseRecurrence(rrule: string): Recurrence {
  const parts = splitParts(rrule);
  const frequency = parseFrequencyPart(parts.FREQ);
  const recurrence: Recurrence = {
    frequency,
    interval: parseInteger('INTERVAL', parts.INTERVAL ?? '1', MAX_INTERVAL_BY_FREQUENCY[frequency]),
    ...parseDaySelection(parts),
    month: parts.BYMONTH ? parseInteger('BYMONTH', parts.BYMONTH, 12) : null,
    weekStart: parseWeekday(parts.WKST ?? 'MO'),
    count: parts.COUNT ? parseInteger('COUNT', parts.COUNT, MAX_RECURRENCE_COUNT) : null,
    until: parts.UNTIL ? parseUntil(parts.UNTIL) : null,
  };
  if (!isSupportedShape(recurrence)) {
    throw new RecurrenceError(`the combination of parts in "${rrule}" is unsupported`);
  }
  return recurrence;
}
