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
  'gi',
);
const WORD_START_PATTERN = new RegExp(`^(?:"|${WORD_CHARACTER})`);

export function collapseSpaces(text: string): string {
  return text.replace(/[\s\u200b\u2060]+/g, ' ').trim();
}

/** Replaces full-width characters and smart punctuation with ASCII. Offsets do not change. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[！-～]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_CODE_OFFSET),
    )
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[、。]/g, ',');
}

/** Splits `text` into words and symbols, without punctuation. Quoted text is a single word. */
export function splitWords(text: string): Word[] {
  const normalizedText = normalizeCharacters(text);
  return Array.from(normalizedText.matchAll(WORD_PATTERN), match => {
    const endOffset = match.index + match[0].length;
    return {
      text: match[0] === '—' ? '-' : match[0].toLowerCase().replace(/ /g, '_'),
      startOffset: match.index,
      endOffset,
      isBeforePunctuation: /^ ?[,;:.!?()[\]…]/.test(normalizedText.slice(endOffset, endOffset + 2)),
    };
  });
}

/** True for a dash, "!!", a part of an emoji, and any other word without letters or digits. */
export function isSymbol(word: Word): boolean {
  return !WORD_START_PATTERN.test(word.text);
}

export function getOffsets(words: Word[], range: WordRange): [start: number, end: number] {
  return [words[range.startIndex]?.startOffset ?? 0, words[range.endIndex - 1]?.endOffset ?? 0];
}
