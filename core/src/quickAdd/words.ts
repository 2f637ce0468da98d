import type { WordRange } from './types';

export interface Word {
  /** Lower case, with ASCII in place of full-width characters and smart punctuation. */
  text: string;
  startOffset: number;
  endOffset: number;
  isBeforePunctuation: boolean;
}

/** Two or more exclamation marks, as text or emoji. */
export const BREAKTHROUGH_MARK = '(?:[!‼❗❕]\\ufe0f?){2,}|‼\\ufe0f?';

const FULL_WIDTH_CODE_OFFSET = 0xfee0;
const PUNCTUATION = new Set(',;:.!?()[]…');
/** The word that stands for any quoted text, so that no matcher reads it. */
const QUOTED_TEXT = '_quoted_';
/** Letters of any script, digits, and the signs that make a number an amount, as in "$5". */
const WORD_CHARACTER = '[\\w$£€#%°\\u00c0-\\u1fff\\u3040-\\ud7ff]';
/** Keeps "8.30", "8:30", "mon-fri", "24/7", "o'clock" and "may@example.com" in one word. */
const WORD_JOINER = "[-./']|(?<=\\d):(?=\\d)|@(?=[a-z])";
const WORD_PATTERN = new RegExp(
  [
    '\\B"[^"]+"',
    `${WORD_CHARACTER}+(?:(?:${WORD_JOINER})${WORD_CHARACTER}+)*`,
    BREAKTHROUGH_MARK,
    // Any other character is a word of its own, except punctuation and text direction marks.
    '[^ ,;:.!?()[\\]…\'"\\u200e\\u200f]',
  ].join('|'),
  'g',
);
const WORD_START_PATTERN = new RegExp(`^${WORD_CHARACTER}`);

export function collapseSpaces(text: string): string {
  // The lookahead skips a single ASCII space, so most text needs no replacement.
  return text.replace(/(?! [!-~])[\s\u200b\u2060]+/g, ' ').trim();
}

/** Returns `text` in lower case, with ASCII for its typographic forms. Offsets do not change. */
function normalizeCharacters(text: string): string {
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return (
    text
      .replace(/[！-～]/g, character =>
        String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_CODE_OFFSET),
      )
      .replace(/[‘’ʼ´]/g, "'")
      .replace(/[“”„]/g, '"')
      .replace(/[\u2010-\u2013\u2212]/g, '-')
      .replace(/[、。]/g, ',')
      // This is the only letter whose lower case is longer.
      .replace(/İ/g, 'i')
      .toLowerCase()
  );
}

function normalizeWord(word: string): string {
  if (word === '—') {
    return '-';
  }
  return word.startsWith('"') ? QUOTED_TEXT : word;
}

/** Splits `text` into words and symbols, without punctuation. Quoted text is a single word. */
export function splitWords(text: string): Word[] {
  const normalizedText = normalizeCharacters(text);
  let endOffset = 0;
  return (normalizedText.match(WORD_PATTERN) ?? []).map(word => {
    const startOffset = normalizedText.indexOf(word, endOffset);
    endOffset = startOffset + word.length;
    const nextOffset = normalizedText.charAt(endOffset) === ' ' ? endOffset + 1 : endOffset;
    const isBeforePunctuation = PUNCTUATION.has(normalizedText.charAt(nextOffset));
    return { text: normalizeWord(word), startOffset, endOffset, isBeforePunctuation };
  });
}

/** True for a dash, "!!", a part of an emoji, and any other word without letters or digits. */
export function isSymbol(word: Word): boolean {
  return !WORD_START_PATTERN.test(word.text);
}

/** Returns the word before `range`, or an empty string at the start or after punctuation. */
export function getWordBefore(words: Word[], { startIndex }: WordRange): string {
  const word = words[startIndex - 1];
  return word === undefined || word.isBeforePunctuation ? '' : word.text;
}

/** Returns the word after `range`, or an empty string at the end or before punctuation. */
export function getWordAfter(words: Word[], { endIndex }: WordRange): string {
  return words[endIndex - 1]?.isBeforePunctuation ? '' : (words[endIndex]?.text ?? '');
}

/** Joins the adjacent members of `ranges`, which are in text order. */
export function mergeRanges(ranges: WordRange[]): WordRange[] {
  const mergedRanges: WordRange[] = [];
  for (const { startIndex, endIndex } of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous?.endIndex === startIndex) {
      previous.endIndex = endIndex;
    } else {
      mergedRanges.push({ startIndex, endIndex });
    }
  }
  return mergedRanges;
}

export function getOffsets(words: Word[], range: WordRange): [start: number, end: number] {
  return [words[range.startIndex]?.startOffset ?? 0, words[range.endIndex - 1]?.endOffset ?? 0];
}
