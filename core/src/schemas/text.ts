import { z } from 'zod';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;
const LINE_BREAK_OR_TAB_PATTERN = /[\t-\r\u0085\u2028\u2029]+/g;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;

function addTextChecks(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      value => !UNSTORABLE_CHARACTER_PATTERN.test(value),
      'must not contain NUL or an unpaired surrogate',
    );
}

/** Returns `text` on one line, or the empty string if it has no visible character. */
function toSingleLine(text: string): string {
  return VISIBLE_CHARACTER_PATTERN.test(text) ? text.replace(LINE_BREAK_OR_TAB_PATTERN, ' ') : '';
}

/** Returns the schema of trimmed text that has `minLength` to `maxLength` code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return addTextChecks(z.string(), minLength, maxLength);
}

/** Returns the schema of a title or name: one visible line of up to `maxLength` code points. */
export function createLineSchema(maxLength: number): z.ZodString {
  return addTextChecks(z.string().overwrite(toSingleLine), 1, maxLength);
}
