export type Frequency = 'daily' | 'weekly' | 'monthly' | 'yearly';

/** The structured form of a supported RFC 5545 rule. A weekday is 0 (Sunday) to 6. */
export interface Recurrence {
  frequency: Frequency;
  interval: number;
  weekdays: number[];
  /** Monthly and yearly: which of the month's `weekdays` match, from 1 to 5, or -1 for the last. */
  weekdayOrdinals: number[];
  /** 1 to 31, or -1 for the last day. A shorter month uses its last day for 29 to 31. */
  monthDays: number[];
  /** Yearly: 1 to 12. */
  month: number | null;
  weekStart: number;
  /** The number of remaining occurrences, including the one that holds the rule. */
  count: number | null;
  /** The inclusive end: a local date ("YYYY-MM-DD") or a timestamp. */
  until: string | null;
}

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const DEFAULT_WEEK_START = 1;
export const LAST_POSITION = -1;
export const SHORTEST_MONTH_DAY_COUNT = 28;
export const MAX_RECURRENCE_COUNT = 1_000;
export const MAX_INTERVAL_BY_FREQUENCY: Record<Frequency, number> = {
  daily: 366,
  weekly: 104,
  monthly: 60,
  yearly: 20,
};

export function createRecurrence(
  frequency: Frequency,
  parts: Partial<Recurrence> = {},
): Recurrence {
  return {
    frequency,
    interval: 1,
    weekdays: [],
    weekdayOrdinals: [],
    monthDays: [],
    month: null,
    weekStart: DEFAULT_WEEK_START,
    count: null,
    until: null,
    ...parts,
  };
}

/** Returns the day count of `month` (1 to 12) in a leap year. */
export function getMaxDayCount(month: number): number {
  return new Date(Date.UTC(2000, month, 0)).getUTCDate();
}
