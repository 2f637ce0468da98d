import { describe, expect, it } from 'vitest';

import { agentTokenRequestSchema } from './agentTokens';
import { createSpaceRequestSchema, joinSpaceRequestSchema } from './spaces';
import { taskContentSchema } from './task';
import { displayNameSchema } from './user';

describe.each([
  { fieldName: 'title', schema: taskContentSchema.shape.title, maxLength: 200 },
  { fieldName: 'name', schema: createSpaceRequestSchema.shape.name, maxLength: 60 },
  { fieldName: 'displayName', schema: displayNameSchema, maxLength: 60 },
  { fieldName: 'label', schema: agentTokenRequestSchema.shape.label, maxLength: 40 },
])('the single-line field $fieldName', ({ schema, maxLength }) => {
  it.each([
    ['a zero-width space', '\u200B'],
    ['direction marks around a space', '\u202A \u202C'],
    ['a Hangul filler', '\u3164'],
    ['a control character', '\u0007'],
  ])('treats %s as empty', (_description, text) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ code: 'too_small' }]);
  });

  it('replaces each line break or tab with one space', () => {
    expect(schema.parse('Pay\r\nthe\u2028\trent\n')).toBe('Pay the rent');
  });

  it('keeps the joiners inside an emoji', () => {
    expect(schema.parse('👩‍👩‍👧')).toBe('👩‍👩‍👧');
  });

  it.each([
    [maxLength, true],
    [maxLength + 1, false],
  ])('for %i emoji has the validity %s', (emojiCount, isValid) => {
    expect(schema.safeParse('😀'.repeat(emojiCount)).success).toBe(isValid);
  });

  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\uD800'],
  ])('refuses %s', (_description, text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});

describe('notes', () => {
  it('keep their line breaks', () => {
    expect(taskContentSchema.shape.notes.parse('Milk\nEggs')).toBe('Milk\nEggs');
  });
});

describe('a pasted invite code', () => {
  it.each([
    ['an en dash and a no-break space', 'hw9f\u00A0\u201394a8'],
    ['a minus sign', 'HW9F\u221294A8'],
    ['a zero-width space and a line break', '\u200BHW9F94A8\n'],
    ['direction marks', '\u202AHW9F94A8\u202C'],
    ['quotes and a full stop', '“HW9F94A8”.'],
  ])('may contain %s', (_description, inviteCode) => {
    expect(joinSpaceRequestSchema.parse({ inviteCode })).toEqual({ inviteCode: 'HW9F94A8' });
  });
});
