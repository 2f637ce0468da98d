import type { WordRange } from './types';
import { getOffsets, type Word } from './words';

const SEPARATORS = ',;:.…|/@，；：．、。‐‑–—\u200e\u200f-';
/** Excludes "!!", which stays in the title when the level is ignored. */
const TERMINATOR = `(?:[?？${SEPARATORS}]|[!！](?![!！]))`;
/** Punctuation that starts a word, as in ".NET", is not matched. */
const LEADING_PUNCTUATION_PATTERN = new RegExp(`^(?:${TERMINATOR}| (?=${TERMINATOR}*(?: |$)))* ?`);
const ENCLOSING_PAIRS = new Set(['()', '[]', '（）', '**', "''", '‘’']);
const CONJUNCTION_PATTERN = /^ (?:and|&) $/i;
const REQUEST_PREFIX_PATTERN =
  /^(?:(?:please|pls|can you|could you),? ){0,2}(?:remind me|(?:(?:set|add) (?:a )?)?reminder(?=:| to ))(?:[ ,:]+(?:please )?(?:to|about|that|of))?(?:[ ,:]+|$)/i;

function trimTrailingSeparators(text: string): string {
  let length = text.length;
  while (length > 0 && (text[length - 1] === ' ' || SEPARATORS.includes(text.charAt(length - 1)))) {
    length -= 1;
  }
  return text.slice(0, length);
}

/** Joins the text before and after a removed phrase, without the punctuation around the phrase. */
function joinSegments(textBefore: string, textAfter: string): string {
  const left = trimTrailingSeparators(textBefore);
  const right = textAfter && textAfter.replace(LEADING_PUNCTUATION_PATTERN, '');
  if (left === '' || right === '') {
    return left + right;
  }
  if (ENCLOSING_PAIRS.has(left.slice(-1) + right.charAt(0))) {
    return joinSegments(left.slice(0, -1), right.slice(1));
  }
  return left.endsWith('(') || right.startsWith(')') ? left + right : `${left} ${right}`;
}

/** Returns `text` without the words in `ranges`, their punctuation, and "remind me to". */
export function buildTitle(text: string, words: Word[], ranges: WordRange[]): string {
  const segments: string[] = [];
  let segmentOffset = 0;
  for (const range of ranges) {
    const [startOffset, endOffset] = getOffsets(words, range);
    const segment = text.slice(segmentOffset, startOffset);
    segments.push(CONJUNCTION_PATTERN.test(segment) ? '' : segment);
    segmentOffset = endOffset;
  }
  segments.push(text.slice(segmentOffset));
  return segments.reduce(joinSegments).replace(REQUEST_PREFIX_PATTERN, '');
}
