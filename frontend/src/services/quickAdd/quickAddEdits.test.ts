import { DEFAULT_SETTINGS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { resolveLocal, TEST_NOW, TEST_TIMEZONE } from '../../../../dev/testing/taskFixtures';
import { clearFields, EMPTY_QUICK_ADD_INPUT, setDue, setOverrides, setText } from './quickAddEdits';
import { previewQuickAdd, type QuickAddInput } from './quickAddPreview';

const context = { now: new Date(TEST_NOW), timezone: TEST_TIMEZONE, settings: DEFAULT_SETTINGS };

function createInput(text: string) {
  return setText(EMPTY_QUICK_ADD_INPUT, text, context);
}

function getDraft(input: QuickAddInput) {
  return previewQuickAdd(input, context).draft;
}

describe('clearFields', () => {
  it.each([
    ['date', 'call Mum tomorrow at 6', 'call Mum tomorrow'],
    ['time', 'call Mum tomorrow at 6', 'call Mum at 6'],
    ['recurrence', 'stretch every day at 6', 'stretch every day'],
    ['level', 'tablets at 6 !!', 'tablets !!'],
  ] as const)('returns the %s words of "%s" to the title', (field, text, expectedTitle) => {
    const input = clearFields(createInput(text), [field], context);

    expect(getDraft(input).title).toBe(expectedTitle);
  });

  it('removes a due time that the user picked', () => {
    const input = setDue(createInput('call Mum'), { date: '2027-01-09', time: '12:00' }, context);

    expect(getDraft(clearFields(input, ['date', 'time'], context)).dueAt).toBeNull();
  });
});

describe('setText', () => {
  it('keeps an override while other words change', () => {
    const input = setOverrides(createInput('call Mum at 6'), { time: '18:30' });

    const draft = getDraft(setText(input, 'call Mum at 6 tomorrow', context));

    expect(draft.dueAt).toBe(resolveLocal('2027-01-08T18:30'));
  });

  it('replaces an override when its field is retyped', () => {
    const input = setOverrides(createInput('call Mum at 6'), { time: '18:30' });

    expect(getDraft(setText(input, 'call Mum at 7', context)).localDueTime).toBe('19:00');
  });

  it('replaces a picked date when the rule is retyped', () => {
    const input = setOverrides(createInput('bins every Tuesday'), { date: '2027-01-13' });

    expect(getDraft(setText(input, 'bins every Friday', context)).rrule).toBe(
      'FREQ=WEEKLY;BYDAY=FR',
    );
  });

  it('keeps a field ignored while the text names it', () => {
    const input = clearFields(createInput('call Mum tomorrow'), ['date'], context);

    expect(getDraft(setText(input, 'ring Mum tomorrow', context)).dueAt).toBeNull();
  });

  it('parses an ignored field again after its words were deleted', () => {
    const clearedInput = clearFields(createInput('call Mum tomorrow'), ['date'], context);
    const input = setText(clearedInput, 'call Mum', context);

    const draft = getDraft(setText(input, 'call Mum on Monday', context));

    expect(draft.dueAt).toBe(resolveLocal('2027-01-11T09:00'));
  });

  it('removes every override when the text is emptied', () => {
    const input = setOverrides(createInput('call Mum'), { level: 'gentle', title: 'Ring Mum' });

    expect(setText(input, '', context)).toEqual(EMPTY_QUICK_ADD_INPUT);
  });
});

describe('setDue', () => {
  const wednesday = { date: '2027-01-13', time: '20:00' };

  it('moves a parsed weekly rule to the new weekday', () => {
    const input = setDue(createInput('bins every Tuesday at 8'), wednesday, context);

    expect(getDraft(input).rrule).toBe('FREQ=WEEKLY;BYDAY=WE');
  });

  it('moves a picked weekly rule to the new weekday', () => {
    const input = setOverrides(createInput('bins'), { rrule: 'FREQ=WEEKLY;BYDAY=TU' });

    expect(getDraft(setDue(input, wednesday, context)).rrule).toBe('FREQ=WEEKLY;BYDAY=WE');
  });

  it('keeps a relative time relative when the sheet changes nothing', () => {
    const input = setDue(
      createInput('tea in 5 min'),
      { date: '2027-01-07', time: '10:20' },
      context,
    );
    const laterContext = { ...context, now: new Date(resolveLocal('2027-01-07T10:17')) };

    expect(previewQuickAdd(input, laterContext).draft.dueAt).toBe(resolveLocal('2027-01-07T10:22'));
  });
});

describe('previewQuickAdd', () => {
  it("takes the user's default heads-up and nudge", () => {
    const settings = { ...DEFAULT_SETTINGS, defaultHeadsUpMin: 60, defaultNudgeMin: 30 };

    const { draft } = previewQuickAdd(createInput('call Mum at 6'), { ...context, settings });

    expect(draft).toMatchObject({ headsUpMin: 60, nudgeMin: 30 });
  });

  it('offers the parsed time again after the alternative was chosen', () => {
    const input = setOverrides(createInput('bins every Tuesday at 8'), {
      usesAlternativeTime: true,
    });

    expect(previewQuickAdd(input, context).alternativeTime).toBe('20:00');
  });

  it('keeps a picked date when the alternative time is chosen', () => {
    const overrides = { date: '2027-01-20', usesAlternativeTime: true };

    const draft = getDraft(setOverrides(createInput('call Mum at 6'), overrides));

    expect(draft.dueAt).toBe(resolveLocal('2027-01-20T06:00'));
  });

  it('offers no alternative for a picked time', () => {
    const input = setOverrides(createInput('call Mum at 6'), { time: '18:30' });

    expect(previewQuickAdd(input, context).alternativeTime).toBeNull();
  });
});
