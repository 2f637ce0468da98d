import { MATCHERS } from './matchers';
import type { Phrase, ReferenceTime } from './types';
import type { Word } from './words';

/** Replaces each claimed word. No pattern matches it, and `splitWords` never returns it. */
const CLAIMED_WORD = ',';

const COMPILED_MATCHERS = MATCHERS.map(matcher => ({
  matcher,
  regExp: new RegExp(` (?:${matcher.pattern})(?= )`, 'g'),
}));

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

/** Runs the matcher table over `words`. Returns phrases that do not overlap, in text order. */
export function findPhrases(words: Word[], reference: ReferenceTime): Phrase[] {
  const phrases: Phrase[] = [];
  const searchWords = words.map(word => word.text);
  let searchText = ` ${searchWords.join(' ')} `;

  for (const { matcher, regExp } of COMPILED_MATCHERS) {
    regExp.lastIndex = 0;
    for (let match = regExp.exec(searchText); match !== null; match = regExp.exec(searchText)) {
      const startIndex = countSpaces(searchText.slice(0, match.index));
      const endIndex = startIndex + countSpaces(match[0]);
      const previousWord = words[startIndex - 1];
      const interpretation = matcher.interpretMatch(match.groups ?? {}, {
        previousWord: previousWord && !previousWord.isBeforePunctuation ? previousWord.text : '',
        isAfterPhrase: searchWords[startIndex - 1] === CLAIMED_WORD,
        ...reference,
      });
      if (interpretation !== null) {
        const { parts, requires, field = matcher.field, confidence = 'high' } = interpretation;
        phrases.push({ startIndex, endIndex, parts, requires, field, confidence });
        searchWords.fill(CLAIMED_WORD, startIndex, endIndex);
        searchText = ` ${searchWords.join(' ')} `;
      }
      // A rejected match can contain a valid one that starts at its second word.
      regExp.lastIndex = match.index + 1;
    }
  }
  return phrases.sort((a, b) => a.startIndex - b.startIndex);
}
