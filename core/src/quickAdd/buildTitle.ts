import type { WordRange } from './types';
import { getOffsets, type Word } from './words';

/** Marks where a phrase was removed. `collapseSpaces` leaves no line break in the text. */
const GAP = '\n';
const SEPARATOR = '[-\\u2010-\\u2014,;:.…|/@，；：．、。\\u200e\\u200f]';
const TERMINATOR = `(?:${SEPARATOR}|[!?！？])`;

/** A gap with the punctuation around it. Punctuation that starts a word, as in ".NET", stays. */
const PUNCTUATED_GAP_PATTERN = new RegExp(
  `(?: |${SEPARATOR})*${GAP}(?:${TERMINATOR}|${GAP}| (?=${TERMINATOR}*(?:\\s|$)))* ?`,
  'g',
);
const ENCLOSED_GAP_PATTERN = /[([（*'‘]\n+[)\]）*'’]/g;
const REQUEST_PREFIX_PATTERN =
  /^\s*(?:(?:please|pls|can you|could you),?\s+){0,2}(?:remind\s+me|(?:set|add)\s+(?:a\s+)?reminder(?=:|\n| to | for )|reminder(?=:|\s+to\s))(?:[\s,:]+(?:please\s+)?(?:to|about|that|of|for))?(?:[\s,:]+|$)/i;

/** Returns `text` without the words in `ranges`, the punctuation around them, and "remind me to". */
export function buildTitle(text: string, words: Word[], ranges: WordRange[]): string {
  const textWithGaps = ranges.reduceRight((remainingText, range) => {
    const [startOffset, endOffset] = getOffsets(words, range);
    return remainingText.slice(0, startOffset) + GAP + remainingText.slice(endOffset);
  }, text);

  return textWithGaps
    .replace(/\n (?:and|&) \n/gi, GAP)
    .replace(PUNCTUATED_GAP_PATTERN, GAP)
    .replace(ENCLOSED_GAP_PATTERN, GAP)
    .replace(PUNCTUATED_GAP_PATTERN, GAP)
    .replace(REQUEST_PREFIX_PATTERN, '')
    .replace(/([([])\n+|\n+(?=[)\]])/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}
