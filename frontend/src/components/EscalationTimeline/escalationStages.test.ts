import {
  DEFAULT_SETTINGS,
  getLocalTime,
  listOccurrenceAlerts,
  type TaskDraft,
} from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { buildDraft, buildSchedule, TEST_TIMEZONE } from '../../../../dev/testing/taskFixtures';
import { listEscalationStages } from './escalationStages';

function listStageTexts(fields: Partial<TaskDraft>, settings = DEFAULT_SETTINGS) {
  const draft = buildDraft(fields);
  const alerts = listOccurrenceAlerts(draft, { settings, timezone: TEST_TIMEZONE });
  return listEscalationStages(alerts, draft.level).map(
    ({ label, fireAt }) => `${getLocalTime(Date.parse(fireAt), TEST_TIMEZONE)} ${label}`,
  );
}

describe('listEscalationStages', () => {
  it.each([
    ['gentle', ['17:45 Heads-up', '18:00 Due', '18:10 3 nudges']],
    ['firm', ['17:45 Heads-up', '18:00 Due', '18:10 Nudges', '18:35 Every 5 min']],
    ['breakthrough', ['17:45 Heads-up', '18:00 Due', '18:10 Alarm']],
  ] as const)('lists the stages of a %s task', (level, expectedTexts) => {
    expect(listStageTexts({ level })).toEqual(expectedTexts);
  });

  it('starts with the due alert when headsUpMin is 0', () => {
    expect(listStageTexts({ headsUpMin: 0 })[0]).toBe('18:00 Due');
  });

  it('has one stage when quiet hours collapse every alert', () => {
    const settings = { ...DEFAULT_SETTINGS, quietDays: [4] };

    const texts = listStageTexts(
      { ...buildSchedule('2027-01-07T23:00'), level: 'gentle' },
      settings,
    );

    expect(texts).toEqual(['07:00 Due']);
  });
});
