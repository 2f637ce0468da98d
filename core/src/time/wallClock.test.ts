import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeTimezone } from './timezoneNames';
import { getLocalTime, resolveLocalDateTime } from './wallClock';

describe('resolveLocalDateTime', () => {
  it('shifts a time in a DST gap forward', () => {
    expect(resolveLocalDateTime('2027-03-28', '02:30', 'Europe/Berlin')).toBe(
      '2027-03-28T01:30:00.000Z',
    );
  });

  it('uses the first instance of a repeated time', () => {
    expect(resolveLocalDateTime('2027-10-31', '02:30', 'Europe/Berlin')).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  it('throws an error that names an unknown timezone', () => {
    expect(() => resolveLocalDateTime('2027-01-07', '09:00', 'Mars/Olympus')).toThrow(
      'Mars/Olympus',
    );
  });
});

describe('getLocalTime', () => {
  it('agrees with Intl in every timezone', () => {
    const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const instants = fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2035, 0) });

    fc.assert(
      fc.property(timezones, instants, (timeZone, instantMs) => {
        const expected = new Date(instantMs).toLocaleTimeString('en-GB', {
          timeZone,
          timeStyle: 'short',
        });
        expect(getLocalTime(instantMs, timeZone)).toBe(expected);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('normalizeTimezone', () => {
  it.each([
    ['US/Eastern', 'America/New_York'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Asia/Kathmandu', 'Asia/Kathmandu'],
    ['europe/berlin', 'Europe/Berlin'],
    ['Etc/UTC', 'UTC'],
  ])('maps %s to %s', (timezone, expected) => {
    expect(normalizeTimezone(timezone)).toBe(expected);
  });
});
