import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp, type Space } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { TEST_NOW, TEST_TIMEZONE } from '../../../dev/testing/taskFixtures';
import {
  formatEventAge,
  formatLeaveWarning,
  formatMemberList,
  formatMemberName,
} from './sharedText';

const CLOCK = { nowMs: Date.parse(TEST_NOW), timezone: TEST_TIMEZONE, uses24HourClock: true };

/** Each name is also that member's id, and the first member is the owner. */
function buildSpace(names: string[]) {
  return { ownerId: names[0], members: names.map(id => ({ id, displayName: id })) } as Space;
}

describe('formatMemberName', () => {
  it.each([
    [null, 'Someone'],
    ['a'.repeat(24), 'a'.repeat(24)],
    ['🐙'.repeat(25), `${'🐙'.repeat(24)}…`],
  ])('formats %j as "%s"', (displayName, expectedText) => {
    expect(formatMemberName(displayName)).toBe(expectedText);
  });
});

describe('formatMemberList', () => {
  it.each([
    [['Sam'], 'Only you so far'],
    [['Alex', 'Sam'], 'You and Alex'],
    [['Alex', 'Sam', 'Noor'], 'You, Alex and Noor'],
    [['Alex', 'Sam', 'Noor', 'Kim'], 'You, Alex and 2 others'],
  ])('formats %j for Sam as "%s"', (names, expectedText) => {
    expect(formatMemberList(buildSpace(names), 'Sam')).toBe(expectedText);
  });
});

describe('formatLeaveWarning', () => {
  it.each([
    [['Sam'], /the space will be deleted\.$/],
    [['Sam', 'Alex', 'Noor'], /Alex becomes the owner\.$/],
    [['Alex', 'Sam'], /stay yours\.$/],
  ])('warns Sam, who leaves %j, with %s', (names, expectedPattern) => {
    expect(formatLeaveWarning(buildSpace(names), 'Sam')).toMatch(expectedPattern);
  });
});

describe('formatEventAge', () => {
  it.each([
    [-MINUTE_MS, 'Now'],
    [5 * MINUTE_MS, '5 min'],
    [3.5 * HOUR_MS, '3 h'],
    [2 * DAY_MS, 'Tue'],
    [7 * DAY_MS, '31 Dec'],
  ])('formats an age of %i ms as "%s"', (ageMs, expectedText) => {
    expect(formatEventAge(toTimestamp(CLOCK.nowMs - ageMs), CLOCK)).toBe(expectedText);
  });
});
