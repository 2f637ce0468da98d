import { CARDINAL, ORDINAL, parseNumber } from './numbers';

export const EVERY = '(?:(?:repeat(?:s|ing)? |recurring |once |on )?(?:every|each)(?: single)?)';
/** The word between "every" and a unit: "other", "3", "third". */
export const INTERVAL = `(?:other|alternate|couple(?: of)?|${ORDINAL}|${CARDINAL})`;

/** Parses a match of `INTERVAL`. Returns 1 if `text` is undefined. */
export function parseInterval(text: string | undefined): number {
  if (text === undefined) {
    return 1;
  }
  return /^(?:other|alternat|couple)/.test(text) ? 2 : parseNumber(text);
}
