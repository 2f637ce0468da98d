import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseText } from '../../../dev/testing/quickAdd';
import { getInitialSchedule, pickSchedule } from '../recurrence';
import { scheduleSchema } from '../schemas/task';
import cases from './cases/quick-add.json';
import { getPatternRegExp, listWordMatchers, MATCHER_ENTRIES } from './matcherIndex';
import { collapseSpaces, splitWords } from './words';

fc.configureGlobal({ seed: 20270107, numRuns: 1_000 });

const FRAGMENTS = `at, on, in, by, for, from, to, of, the, and, until, starting, except, next, this,
  every, every other, daily, weekly, monthly, yearly, every day, every month, of every month, today,
  tonight, tomorrow, morning, night, noon, midnight, weekend, weekdays, Sunday, mon-fri, sat, Feb,
  May, 0, 1, 8, 12, 24, 31, 400, 9999, 2027, 2150, 1st, 5th, 29th, 31st, last, last day, end of, am,
  pm, 2:30, 02:30, at 12am, 24:00, 25/12, 3-4pm, half, quarter to, in 2, in 9999, min, hours, days,
  weeks, months, years, times, !!, -, (, ), ", 💊, remind me to, task`.split(/,\s+/);
const SCHEDULE_PHRASES = [
  'at 8',
  'Friday',
  'tomorrow evening',
  'in 45 min',
  'Jan 15 at 6:30pm',
  'on the 1st',
  'daily',
  'mon wed fri at 7am',
  'last day of every month',
];
const DST_TRANSITIONS = ['2027-03-28T01:00Z', '2027-10-31T01:00Z', '2027-11-07T06:00Z'];

const textArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 2, arbitrary: fc.constantFrom(...cases.map(({ text }) => text)) },
  { weight: 7, arbitrary: fc.array(fc.constantFrom(...FRAGMENTS)).map(words => words.join(' ')) },
);
const optionsArbitrary = fc.record({
  now: fc.oneof(
    fc.date({ min: new Date('2026-01-01'), max: new Date('2033-01-01'), noInvalidDate: true }),
    fc
      .tuple(fc.constantFrom(...DST_TRANSITIONS), fc.integer({ min: -120, max: 120 }))
      .map(([transition, offsetMin]) => new Date(Date.parse(transition) + offsetMin * 60_000)),
  ),
  timezone: fc.constantFrom(
    'Europe/Berlin',
    'America/New_York',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  ),
});

/** Calls `checkSchedule` with the main and the alternative schedule of arbitrary text. */
function checkEverySchedule(checkSchedule) {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      const result = parseText(text, options);
      checkSchedule(pickSchedule(result), options.now);
      if (result.alternativeSchedule !== null) {
        checkSchedule(result.alternativeSchedule, options.now);
      }
    }),
  );
}

describe('parseQuickAdd properties', () => {
  it('returns a valid schedule for any text', () => {
    checkEverySchedule(schedule => {
      expect(scheduleSchema.safeParse(schedule).error).toBeUndefined();
    });
  });

  it('never returns a past time', () => {
    checkEverySchedule(({ dueAt }, now) => {
      expect(dueAt === null || Date.parse(dueAt) > now.getTime()).toBe(true);
    });
  });

  it('returns a schedule that creating the task leaves unchanged', () => {
    checkEverySchedule((schedule, now) => {
      expect(getInitialSchedule(schedule, now)).toEqual(schedule);
    });
  });

  it('skips no matcher whose pattern matches the text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const words = splitWords(collapseSpaces(text));
        const searchText = ` ${words.map(word => word.text).join(' ')} `;
        const candidates = words.flatMap(word => listWordMatchers(word.text));

        const skippedNames = MATCHER_ENTRIES.filter(
          entry => searchText.search(getPatternRegExp(entry)) >= 0 && !candidates.includes(entry),
        ).map(entry => entry.matcher.name);

        expect(skippedNames).toEqual([]);
      }),
    );
  });

  it('returns the same schedule in any letter case', () => {
    const mixedCaseArbitrary = fc.mixedCase(fc.constantFrom(...cases.map(({ text }) => text)));

    fc.assert(
      fc.property(mixedCaseArbitrary, text => {
        expect(pickSchedule(parseText(text))).toEqual(pickSchedule(parseText(text.toLowerCase())));
      }),
    );
  });

  it('returns the same result with any spaces', () => {
    const spaceArbitrary = fc.constantFrom('  ', '\t', '\r\n', '\u00a0', '\u202f', '\u3000');

    fc.assert(
      fc.property(textArbitrary, spaceArbitrary, (text, space) => {
        expect(parseText(` ${text} `.replaceAll(' ', space))).toEqual(parseText(text));
      }),
    );
  });

  it('returns the same result with any punctuation around the schedule', () => {
    const templateArbitrary = fc.constantFrom(
      'call Al, %s.',
      'call Al (%s)',
      'call Al [%s]!',
      'call Al – %s?',
      'call Al—%s…',
      'call Al，%s。',
      '%s: call Al',
      '%s - call Al',
    );

    fc.assert(
      fc.property(templateArbitrary, fc.constantFrom(...SCHEDULE_PHRASES), (template, phrase) => {
        expect(parseText(template.replace('%s', phrase))).toEqual(parseText(`call Al ${phrase}`));
      }),
    );
  });
});
