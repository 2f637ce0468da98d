import type { Level, Settings } from '../schemas';
import { DAY_MS, toInstantMs, toTimestamp, toWallClockMs } from '../time';

type QuietHoursSettings = Pick<
  Settings,
  'quietStart' | 'quietEnd' | 'quietDays' | 'breakthroughInQuiet'
>;

export interface EscalationContext {
  settings: QuietHoursSettings;
  /** The device's timezone, in which quiet hours and floating tasks resolve. */
  timezone: string;
}

/** `startMs` is inclusive and `endMs` is exclusive. */
interface QuietWindow {
  startMs: number;
  endMs: number;
}

export interface QuietHours {
  /** Returns the window that defers an alert of `level` at `instantMs`, if there is one. */
  findWindow(instantMs: number, level: Level): QuietWindow | null;
  /** Returns the first instant from `instantMs` on at which an alert of `level` may fire. */
  deferInstant(instantMs: number, level: Level): number;
}

function parseTimeOfDayMs(localTime: string): number {
  return Date.parse(`1970-01-01T${localTime}:00Z`);
}

export function createQuietHours({ settings, timezone }: EscalationContext): QuietHours {
  const { quietStart, quietEnd, quietDays, breakthroughInQuiet } = settings;
  const windowByMidnightMs = new Map<number, QuietWindow | null>();

  /** `midnightMs` is the wall-clock time at which the window's first day begins. */
  function buildWindow(midnightMs: number): QuietWindow | null {
    if (!quietDays.includes(new Date(midnightMs).getUTCDay())) {
      return null;
    }
    const endMidnightMs = quietEnd < quietStart ? midnightMs + DAY_MS : midnightMs;
    return {
      startMs: toInstantMs(midnightMs + parseTimeOfDayMs(quietStart), timezone),
      endMs: toInstantMs(endMidnightMs + parseTimeOfDayMs(quietEnd), timezone),
    };
  }

  function findWindowOfDay(midnightMs: number, instantMs: number): QuietWindow | null {
    if (!windowByMidnightMs.has(midnightMs)) {
      windowByMidnightMs.set(midnightMs, buildWindow(midnightMs));
    }
    const window = windowByMidnightMs.get(midnightMs);
    return window && window.startMs <= instantMs && instantMs < window.endMs ? window : null;
  }

  function findWindow(instantMs: number, level: Level): QuietWindow | null {
    if (quietDays.length === 0 || (level === 'breakthrough' && breakthroughInQuiet)) {
      return null;
    }
    const midnightMs = Math.floor(toWallClockMs(instantMs, timezone) / DAY_MS) * DAY_MS;
    return (
      findWindowOfDay(midnightMs, instantMs) ?? findWindowOfDay(midnightMs - DAY_MS, instantMs)
    );
  }

  function deferInstant(instantMs: number, level: Level): number {
    const window = findWindow(instantMs, level);
    // A DST gap can shift the end of one window into the next.
    return window ? deferInstant(window.endMs, level) : instantMs;
  }

  return { findWindow, deferInstant };
}

/** Returns the end of the quiet hours that defer an alert at `timestamp`, or null if it is on time. */
export function getDeferredTime(
  timestamp: string,
  level: Level,
  context: EscalationContext,
): string | null {
  const instantMs = Date.parse(timestamp);
  const deferredMs = createQuietHours(context).deferInstant(instantMs, level);
  return deferredMs === instantMs ? null : toTimestamp(deferredMs);
}
