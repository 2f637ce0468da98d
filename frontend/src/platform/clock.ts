import { normalizeTimezone } from '@duebell/core';
import { uses24HourClock } from 'react-native-localize';

export interface DeviceClock {
  getNow(): Date;
  getTimezone(): string;
  uses24HourClock(): boolean;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const clockAdapter: DeviceClock = {
  getNow: () => new Date(),
  // Hermes caches the offset that `Date` uses, but a new formatter reports the current zone.
  getTimezone: () => normalizeTimezone(new Intl.DateTimeFormat().resolvedOptions().timeZone),
  uses24HourClock,
  setTimer: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
