import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { EVERY_DAY } from '../../../dev/testing/alertFixtures';
import { buildTask } from '../../../dev/testing/taskFixtures';
import { normalizeSchedule } from '../recurrence';
import { advanceTasks, isActiveTask } from '../tasks';
import { addDays, getLocalDate, MINUTE_MS, resolveLocalDateTime, toTimestamp } from '../time';
import { listOccurrenceAlerts } from './occurrenceAlerts';
import { planAlerts, type PlannedAlert, type PlanOptions } from './planAlerts';

const RUN_OPTIONS = { seed: 20270107, numRuns: 200 };

const timezoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
);
const localTimeArbitrary = fc
  .nat(24 * 60 - 1)
  .map(minuteCount => toTimestamp(minuteCount * MINUTE_MS).slice(11, 16));

/** A timestamp from 3 days before `baseMs` to 3 days after it. */
function createTimestampArbitrary(baseMs: number) {
  return fc
    .integer({ min: -4320, max: 4320 })
    .map(offsetMin => toTimestamp(baseMs + offsetMin * MINUTE_MS));
}

function createTaskArbitrary(nowMs: number) {
  return fc
    .record({
      id: fc.noBias(fc.uuid()),
      dueAt: createTimestampArbitrary(nowMs),
      snoozeUntil: fc.option(createTimestampArbitrary(nowMs), { freq: 2 }),
      tzMode: fc.constantFrom('floating', 'fixed'),
      tz: timezoneArbitrary,
      rrule: fc.constantFrom(null, 'FREQ=DAILY', 'FREQ=DAILY;COUNT=4', 'FREQ=WEEKLY;BYDAY=MO,TH'),
      level: fc.constantFrom('gentle', 'firm', 'breakthrough'),
      headsUpMin: fc.nat(1440),
      nudgeMin: fc.integer({ min: 5, max: 240 }),
    })
    .map(fields =>
      buildTask({ ...fields, ...normalizeSchedule({ ...fields, localDueTime: null }) }),
    );
}

// The dates are an ordinary day and the DST changes of Berlin and New York.
const planOptionsArbitrary: fc.Arbitrary<PlanOptions> = fc
  .constantFrom('2027-01-07', '2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07')
  .chain(date => createTimestampArbitrary(Date.parse(date)))
  .chain(now =>
    fc.record({
      now: fc.constant(new Date(now)),
      tasks: fc.array(createTaskArbitrary(Date.parse(now)), { maxLength: 12 }),
      timezone: timezoneArbitrary,
      maxAlertCount: fc.nat(200),
      settings: fc.record({
        quietStart: localTimeArbitrary,
        quietEnd: localTimeArbitrary,
        quietDays: fc.subarray(EVERY_DAY),
        breakthroughInQuiet: fc.boolean(),
      }),
    }),
  );

function checkEveryPlan(assertPlan: (plan: PlannedAlert[], options: PlanOptions) => void) {
  fc.assert(
    fc.property(planOptionsArbitrary, options => {
      assertPlan(planAlerts(options), options);
    }),
    RUN_OPTIONS,
  );
}

function isInQuietHours(timestamp: string, { settings, timezone }: PlanOptions) {
  const { quietStart, quietEnd, quietDays } = settings;
  const date = getLocalDate(Date.parse(timestamp), timezone);
  return [addDays(date, -1), date].some(startDate => {
    const endDate = addDays(startDate, quietEnd < quietStart ? 1 : 0);
    return (
      quietDays.includes(new Date(startDate).getUTCDay()) &&
      timestamp >= resolveLocalDateTime(startDate, quietStart, timezone) &&
      timestamp < resolveLocalDateTime(endDate, quietEnd, timezone)
    );
  });
}

describe('every plan', () => {
  it('stays within maxAlertCount', () => {
    checkEveryPlan((plan, { maxAlertCount }) =>
      expect(plan.length).toBeLessThanOrEqual(maxAlertCount),
    );
  });

  it('has no past time', () => {
    checkEveryPlan((plan, { now }) =>
      expect(plan.filter(({ fireAt }) => fireAt <= now.toISOString())).toEqual([]),
    );
  });

  it('has no duplicate id', () => {
    checkEveryPlan(plan => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
  });

  it('is sorted by fireAt', () => {
    checkEveryPlan(plan => {
      const fireTimes = plan.map(({ fireAt }) => fireAt);
      expect(fireTimes).toEqual([...fireTimes].sort());
    });
  });

  it('has no gentle or firm alert inside quiet hours', () => {
    checkEveryPlan((plan, options) => {
      const deferrableAlerts = plan.filter(({ level }) => level !== 'breakthrough');
      expect(deferrableAlerts.filter(({ fireAt }) => isInQuietHours(fireAt, options))).toEqual([]);
    });
  });

  it('is independent of the order of the tasks', () => {
    checkEveryPlan((plan, options) => {
      expect(planAlerts({ ...options, tasks: [...options.tasks].reverse() })).toEqual(plan);
    });
  });

  it('has each due alert of an open occurrence that precedes the limitNotice', () => {
    checkEveryPlan((plan, options) => {
      const { tasks, now, timezone, maxAlertCount } = options;
      fc.pre(maxAlertCount > 0);
      const noticeAt = plan.find(({ kind }) => kind === 'limitNotice')?.fireAt;
      for (const task of advanceTasks(tasks, now, timezone).filter(isActiveTask)) {
        const fireAt = listOccurrenceAlerts(task, options).find(
          ({ kind }) => kind === 'due',
        )?.fireAt;
        if (fireAt > now.toISOString() && (noticeAt === undefined || fireAt < noticeAt)) {
          expect(plan).toContainEqual(
            expect.objectContaining({ taskId: task.id, kind: 'due', fireAt }),
          );
        }
      }
    });
  });
});
