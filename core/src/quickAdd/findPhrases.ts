import { findNextMatcher, getPatternRegExp, listWordMatchers } from './matcherIndex';
import type { Phrase, ReferenceTime } from './types';
import { getWordAfter, getWordBefore, type Word } from './words';

/** Replaces each claimed word. No pattern matches it, and `splitWords` never returns it. */
const CLAIMED_WORD = ',';

function countSpaces(text: string, endOffset: number): number {
  let spaceCount = 0;
  for (let offset = 0; offset < endOffset; offset += 1) {
    spaceCount += text[offset] === ' ' ? 1 : 0;
  }
  return spaceCount;
}

/** Runs the matcher table over `words`. Returns phrases that do not overlap, in text order. */
export function findPhrases(words: Word[], { nowMs, timezone, today }: ReferenceTime): Phrase[] {
  const phrases: Phrase[] = [];
  let searchText = words.reduce((text, word) => `${text}${word.text} `, ' ');
  const wordMatchers = words.map(word => listWordMatchers(word.text));

  let current = findNextMatcher(wordMatchers, null);
  while (current !== null) {
    const { matcher } = current;
    const regExp = getPatternRegExp(current);
    regExp.lastIndex = 0;
    for (let match = regExp.exec(searchText); match !== null; match = regExp.exec(searchText)) {
      const startIndex = countSpaces(searchText, match.index);
      const endIndex = countSpaces(searchText, regExp.lastIndex);
      const interpretation = matcher.interpretMatch(match.groups ?? {}, {
        nowMs,
        timezone,
        today,
        previousWord: getWordBefore(words, { startIndex, endIndex }),
        nextWord: getWordAfter(words, { startIndex, endIndex }),
        isAfterPhrase: searchText.endsWith(CLAIMED_WORD, match.index),
      });
      if (interpretation !== null) {
        const { parts, requires, field = matcher.field, confidence = 'high' } = interpretation;
        phrases.push({ startIndex, endIndex, parts, requires, field, confidence });
        wordMatchers.fill([], startIndex, endIndex);
        const claimedWords = ` ${CLAIMED_WORD}`.repeat(endIndex - startIndex);
        searchText =
          searchText.slice(0, match.index) + claimedWords + searchText.slice(regExp.lastIndex);
      }
      // A rejected match can contain a valid one that starts at its second word.
      regExp.lastIndex = match.index + 1;
    }
    current = findNextMatcher(wordMatchers, current);
  }
  return phrases.sort((a, b) => a.startIndex - b.startIndex);
}
