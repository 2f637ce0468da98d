import {
  DEFAULT_SETTINGS,
  getLocalDate,
  getLocalTime,
  planAlerts,
  type PlanOptions,
  type Task,
} from '@duebell/core';

import { buildSchedule, buildTask, TEST_NOW, TEST_TIMEZONE } from './taskFixtures';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Quiet hours are off. */
export const DEFAULT_CONTEXT = { settings: DEFAULT_SETTINGS, timezone: TEST_TIMEZONE };

/** Returns a firm task that is due at `localDateTime` ("YYYY-MM-DDTHH:mm"). */
export function buildTaskDueAt(localDateTime: string, overrides: Partial<Task> = {}): Task {
  return buildTask({
    ...buildSchedule(localDateTime, { tz: overrides.tz ?? TEST_TIMEZONE }),
    ...overrides,
  });
}

/** `planAlerts` at `TEST_NOW` with Android's limit. */
export function buildPlan(tasks: Task[], overrides: Partial<PlanOptions> = {}) {
  return planAlerts({
    ...DEFAULT_CONTEXT,
    tasks,
    now: new Date(TEST_NOW),
    maxAlertCount: 200,
    ...overrides,
  });
}

/** Returns "YYYY-MM-DDTHH:mm". */
export function formatLocal(instant: string | number, timezone = TEST_TIMEZONE): string {
  const instantMs = new Date(instant).getTime();
  return `${getLocalDate(instantMs, timezone)}T${getLocalTime(instantMs, timezone)}`;
}

/** Returns "due 18:00" and the like. */
export function describeAlerts(alerts: { kind: string; fireAt: string }[]): string[] {
  return alerts.map(({ kind, fireAt }) => `${kind} ${formatLocal(fireAt).slice(11)}`);
}
