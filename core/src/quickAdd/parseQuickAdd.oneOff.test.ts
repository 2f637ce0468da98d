import { describe, expect, it } from 'vitest';

import { listLocalOccurrences, parseText } from '../../../dev/testing/quickAdd';

function expectOneOff(phrase, expectedDue, options = {}) {
  const result = parseText(`task ${phrase}`, options);

  expect([result.title, ...listLocalOccurrences(result, 2)]).toEqual(['task', expectedDue]);
}

describe('a one-off typed on Thursday 2027-01-07 at 10:15', () => {
  it.each([
    ['at 3 p.m.', '15:00'],
    ['5:30p', '17:30'],
    ['830pm', '20:30'],
    ['at 1830', '18:30'],
    ['18h30', '18:30'],
    ['at seven thirty', '19:30'],
    ['at half past four', '16:30'],
    ['at quarter to 8', '19:45'],
    ['at ten to five', '16:50'],
    ['at 5ish', '17:00'],
    ['at 11', '11:00'],
    ['at 12', '12:00'],
    ['at 11 at night', '23:00'],
    ['6 in the evening', '18:00'],
    ['9 tonight', '21:00'],
    ['about 9.30 tonight', '21:30'],
    ['4 this afternoon', '16:00'],
    ['11-1pm', '11:00'],
    ['14:00–15:30', '14:00'],
    ['between 2 and 4', '14:00'],
    ['by end of day', '17:00'],
    ['ａｔ　８：３０ｐｍ', '20:30'],
  ])('reads "%s" as today at %s', (phrase, expectedTime) => {
    expectOneOff(phrase, `2027-01-07T${expectedTime}`);
  });

  it.each([
    ['day after tomorrow', '2027-01-09'],
    ['tomorrow, Friday', '2027-01-08'],
    ['this Friday', '2027-01-08'],
    ['next Friday', '2027-01-15'],
    ['Tuesday next week', '2027-01-12'],
    ['Friday in 2 weeks', '2027-01-22'],
    ['a week from tomorrow', '2027-01-15'],
    ['first thing Monday', '2027-01-11'],
    ['this weekend', '2027-01-09'],
    ['next week', '2027-01-11'],
    ['next month', '2027-02-01'],
    ['end of the week', '2027-01-08'],
    ['end of month', '2027-01-31'],
    ['by the end of the year', '2027-12-31'],
    ['on the 3rd of next month', '2027-02-03'],
    ['first Monday of March', '2027-03-01'],
    ['end of March 2028', '2028-03-31'],
    ['on the twenty-first', '2027-01-21'],
    ['20th', '2027-01-20'],
    ['Fri, 15 Jan', '2027-01-15'],
    ['Jan 15-17', '2027-01-15'],
    ['Sept. 3rd, 2028', '2028-09-03'],
    ['Feb 29', '2028-02-29'],
    ['25/12', '2027-12-25'],
    ['12/25/28', '2028-12-25'],
    ['15.01.2027', '2027-01-15'],
  ])('reads "%s" as 09:00 on %s', (phrase, expectedDate) => {
    expectOneOff(phrase, `${expectedDate}T09:00`);
  });

  it.each([
    ['tomorrow at 8', '2027-01-08T08:00'],
    ['tomorrow 8.30', '2027-01-08T08:30'],
    ['tomorrow morning 7', '2027-01-08T07:00'],
    ['10 tomorrow morning', '2027-01-08T10:00'],
    ['for 6 tomorrow morning', '2027-01-08T06:00'],
    ['3.30 Friday', '2027-01-08T15:30'],
    ['tomorrow pm', '2027-01-08T15:00'],
    ['tonight at 12', '2027-01-08T00:00'],
    ['Friday at midnight', '2027-01-09T00:00'],
    ['Friday night at 2am', '2027-01-09T02:00'],
    ['2027-02-01T14:30', '2027-02-01T14:30'],
    ['today at 9am', '2027-01-08T09:00'],
    ['today', '2027-01-07T11:00'],
    ['in an hour and a half', '2027-01-07T11:45'],
    ['in 1h30', '2027-01-07T11:45'],
    ['in 1 hour and 15 minutes', '2027-01-07T11:30'],
    ['in a quarter of an hour', '2027-01-07T10:30'],
    ['twenty-five mins from now', '2027-01-07T10:40'],
    ['in a couple of days', '2027-01-09T10:15'],
    ['in 3d', '2027-01-10T10:15'],
    ['in 1.5 days', '2027-01-08T22:15'],
    ['in 3 months', '2027-04-07T10:15'],
  ])('reads "%s" as %s', (phrase, expectedDue) => {
    expectOneOff(phrase, expectedDue);
  });
});

describe('a one-off typed at another time', () => {
  it.each([
    ['tonight', '2027-01-07T23:10:00+01:00', '2027-01-08T00:00'],
    ['tonight at 1', '2027-01-08T00:30:00+01:00', '2027-01-08T01:00'],
    ['at 3pm', '2027-01-07T15:00:00+01:00', '2027-01-08T15:00'],
    ['next Monday', '2027-01-10T12:00:00+01:00', '2027-01-11T09:00'],
    ['on the 31st', '2027-01-31T12:00:00+01:00', '2027-03-31T09:00'],
    ['in a month', '2027-01-31T12:00:00+01:00', '2027-02-28T12:00'],
  ])('reads "%s" at %s as %s', (phrase, now, expectedDue) => {
    expectOneOff(phrase, expectedDue, { now: new Date(now) });
  });

  it('keeps the typed time when a DST gap shifts the due time', () => {
    const result = parseText('task tomorrow 2:30am', { now: new Date('2027-03-27T12:00:00Z') });

    expect(result).toMatchObject({ dueAt: '2027-03-28T01:30:00.000Z', localDueTime: '02:30' });
  });

  it('counts an elapsed time from the current second', () => {
    const result = parseText('task in 1 min', { now: new Date('2027-01-07T09:15:50Z') });

    expect(result.dueAt).toBe('2027-01-07T09:16:50.000Z');
  });
});

describe('tzMode', () => {
  it.each([
    ['in 2 hours', 'fixed'],
    ['in 2 days', 'floating'],
    ['at 5pm', 'floating'],
    ['every Tuesday at 8', 'floating'],
  ])('of "%s" is %s', (phrase, expectedMode) => {
    expect(parseText(`task ${phrase}`).tzMode).toBe(expectedMode);
  });
});

describe('alternativeSchedule', () => {
  it.each([
    ['at 8', ['2027-01-08T08:00']],
    ['at 12', ['2027-01-08T00:00']],
    ['tomorrow at 6:30', ['2027-01-08T06:30']],
    ['every Tuesday at 8', ['2027-01-12T08:00', '2027-01-19T08:00']],
  ])('has the other of AM and PM for "%s"', (phrase, expectedOccurrences) => {
    const { alternativeSchedule } = parseText(`task ${phrase}`);

    expect(listLocalOccurrences(alternativeSchedule, 2)).toEqual(expectedOccurrences);
  });

  it.each(['at 8pm', 'at 06:30', 'at noon', 'tonight at 8', 'tomorrow', 'in 2 hours'])(
    'is null for "%s"',
    phrase => {
      expect(parseText(`task ${phrase}`).alternativeSchedule).toBeNull();
    },
  );
});
