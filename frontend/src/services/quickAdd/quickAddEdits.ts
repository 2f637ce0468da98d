/** The transitions of a `QuickAddInput`. */
import { getLocalDue, hasDueTime, parseQuickAdd, type QuickAddField } from '@duebell/core';

import type { LocalDateTime } from '../schedules/localDates';
import { changeDue } from '../schedules/scheduleEdits';
import {
  previewQuickAdd,
  type QuickAddContext,
  type QuickAddInput,
  type QuickAddOverrides,
} from './quickAddPreview';

export const EMPTY_QUICK_ADD_INPUT: QuickAddInput = { text: '', ignoredFields: [], overrides: {} };

const UNSET_OVERRIDES: Record<QuickAddField, QuickAddOverrides> = {
  date: { date: undefined },
  time: { time: undefined, usesAlternativeTime: undefined },
  recurrence: { rrule: undefined },
  level: { level: undefined },
};

/** Returns the value of each field that `text` names. */
function parseFieldValues(text: string, context: QuickAddContext): Map<QuickAddField, unknown> {
  const parsed = parseQuickAdd(text, context);
  const values = {
    date: hasDueTime(parsed) ? getLocalDue(parsed).date : null,
    time: parsed.localDueTime,
    recurrence: parsed.rrule,
    level: parsed.level,
  };
  return new Map(parsed.parsedFields.map(field => [field, values[field]]));
}

export function setOverrides(input: QuickAddInput, overrides: QuickAddOverrides): QuickAddInput {
  return { ...input, overrides: { ...input.overrides, ...overrides } };
}

function unsetOverrides(input: QuickAddInput, fields: QuickAddField[]): QuickAddInput {
  return fields.reduce((result, field) => setOverrides(result, UNSET_OVERRIDES[field]), input);
}

/**
 * Typing a new value for a field replaces its override. A field stays ignored only while the text
 * names it.
 */
export function setText(
  input: QuickAddInput,
  text: string,
  context: QuickAddContext,
): QuickAddInput {
  if (text.trim() === '') {
    return { ...EMPTY_QUICK_ADD_INPUT, text };
  }
  const previousValues = parseFieldValues(input.text, context);
  const values = parseFieldValues(text, context);
  const retypedFields = [...values.keys()].filter(
    field => values.get(field) !== previousValues.get(field),
  );
  if (retypedFields.includes('recurrence')) {
    // A picked date would move the new rule back to its own day.
    retypedFields.push('date');
  }
  const ignoredFields = input.ignoredFields.filter(field => values.has(field));
  return unsetOverrides({ ...input, text, ignoredFields }, retypedFields);
}

/** Returns the words of `fields` to the title and removes their overrides. */
export function clearFields(
  input: QuickAddInput,
  fields: QuickAddField[],
  context: QuickAddContext,
): QuickAddInput {
  const { parsedFields } = previewQuickAdd(input, context);
  const clearedFields = parsedFields.filter(field => fields.includes(field));
  return unsetOverrides(
    { ...input, ignoredFields: [...input.ignoredFields, ...clearedFields] },
    fields,
  );
}

/** An unchanged time gets no override, so it stays relative and its alternative stays offered. */
export function setDue(
  input: QuickAddInput,
  due: LocalDateTime,
  context: QuickAddContext,
): QuickAddInput {
  const { overrides } = input;
  const { draft } = previewQuickAdd(input, context);
  const movedRule = changeDue(draft, due, context.now).rrule ?? undefined;
  const isTimeChanged = due.time !== draft.localDueTime;
  const isDateChanged = !hasDueTime(draft) || due.date !== getLocalDue(draft).date;
  return setOverrides(input, {
    date: isDateChanged ? due.date : overrides.date,
    time: isTimeChanged ? due.time : overrides.time,
    rrule: overrides.rrule && movedRule,
  });
}
