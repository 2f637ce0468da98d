import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, taskDraftSchema, type TaskDraft } from '@duebell/core';

const UNSTORABLE_CHARACTER_TEXT = "There's a character here that can't be saved. Try retyping it.";

/** Keyed by the field of `taskDraftSchema`, then by zod's issue code. */
const DRAFT_ERROR_TEXTS: Partial<Record<string, Partial<Record<string, string>>>> = {
  title: {
    too_small: 'Give the reminder a title.',
    too_big: `Keep the title to ${MAX_TITLE_LENGTH} characters or fewer.`,
    custom: UNSTORABLE_CHARACTER_TEXT,
  },
  notes: {
    too_big: `Keep the notes to ${MAX_NOTES_LENGTH} characters or fewer.`,
    custom: UNSTORABLE_CHARACTER_TEXT,
  },
  dueAt: { custom: 'Choose a date closer to today.' },
};

export function getDraftErrorText(fieldName: string, issueCode: string): string {
  return DRAFT_ERROR_TEXTS[fieldName]?.[issueCode] ?? "This can't be saved. Please check it.";
}

/** Returns the user text for the first invalid field of `draft`, or null if it is valid. */
export function findDraftErrorText(draft: TaskDraft): string | null {
  const issue = taskDraftSchema.safeParse(draft).error?.issues[0];
  return issue ? getDraftErrorText(String(issue.path[0]), issue.code) : null;
}
