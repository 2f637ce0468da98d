import { findNextMatcher, getPatternRegExp, listWordMatchers } from './matcherIndex';
import type { Phrase, ReferenceTime } from './types';
import { getWordAfter, getWordBefore, type Word } from './words';

/** Replaces each character of a claimed phrase. No pattern matches it, and no word contains it. */
const MASK = ',';

function countSpaces(text: string, endOffset: number): number {
  let spaceCount = 0;
  for (let offset = 0; offset < endOffset; offset += 1) {
    spaceCount += text[offset] === ' ' ? 1 : 0;
  }
  return spaceCount;
}

function maskRange(text: string, startOffset: number, endOffset: number): string {
  return text.slice(0, startOffset) + MASK.repeat(endOffset - startOffset) + text.slice(endOffset);
}

/** Runs the matcher table over `words`. Returns phrases that do not overlap, in text order. */
export function findPhrases(words: Word[], { nowMs, timezone, today }: ReferenceTime): Phrase[] {
  const phrases: Phrase[] = [];
  const text = ` ${words.map(word => word.text).join(' ')} `;
  let maskedText = text;
  const wordMatchers = words.map(word => listWordMatchers(word.text));

  let entry = findNextMatcher(wordMatchers, null);
  while (entry !== null) {
    const { matcher } = entry;
    const regExp = getPatternRegExp(entry);
    regExp.lastIndex = 0;
    for (let match = regExp.exec(maskedText); match !== null; match = regExp.exec(maskedText)) {
      const startIndex = countSpaces(text, match.index);
      const endIndex = countSpaces(text, regExp.lastIndex);
      const interpretation = matcher.interpretMatch(match.groups ?? {}, {
        nowMs,
        timezone,
        today,
        previousWord: getWordBefore(words, { startIndex, endIndex }),
        nextWord: getWordAfter(words, { startIndex, endIndex }),
        textBefore: text.slice(0, match.index + 1),
        textAfter: text.slice(regExp.lastIndex),
        isAfterPhrase: maskedText.endsWith(MASK, match.index),
      });
      if (interpretation !== null) {
        const { parts, requires, field = matcher.field, confidence = 'high' } = interpretation;
        phrases.push({ startIndex, endIndex, parts, requires, field, confidence });
        wordMatchers.fill([], startIndex, endIndex);
        maskedText = maskRange(maskedText, match.index + 1, regExp.lastIndex);
      }
      // A rejected match can contain a valid one that starts at its second word.
      regExp.lastIndex = match.index + 1;
    }
    entry = findNextMatcher(wordMatchers, entry);
  }
  return phrases.sort((a, b) => a.startIndex - b.startIndex);
}
