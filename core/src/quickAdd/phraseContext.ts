/** Uses the words around a phrase to tell a schedule from a look-alike, such as "Monday report". */
import type { Phrase, WordRange } from './types';
import {
  CLAUSE_STARTERS,
  COMPOUND_NOUNS,
  CONJUNCTIONS,
  DETERMINERS,
  REQUEST_WORDS,
  TASK_VERBS,
  TITLE_MODIFIERS,
} from './vocabulary/contextWords';
import { getWordAfter, getWordBefore, isSymbol, type Word } from './words';

/** Phrases with no title word between them, such as "Friday", "night" and "at 8". */
export interface PhraseGroup extends WordRange {
  phrases: Phrase[];
  /** The number of words between this group and the next one, or the end of the text. */
  trailingWordCount: number;
}

export function groupPhrases(phrases: Phrase[], words: Word[]): PhraseGroup[] {
  const groups: PhraseGroup[] = [];
  phrases.forEach((phrase, index) => {
    const { startIndex, endIndex } = phrase;
    const trailingWordCount = (phrases[index + 1]?.startIndex ?? words.length) - endIndex;
    const group = groups.at(-1);
    const gap = words.slice(group?.endIndex, startIndex);
    if (group && gap.every(word => isSymbol(word) || CONJUNCTIONS.has(word.text))) {
      group.phrases.push(phrase);
      group.endIndex = endIndex;
      group.trailingWordCount = trailingWordCount;
    } else {
      groups.push({ phrases: [phrase], startIndex, endIndex, trailingWordCount });
    }
  });
  return groups;
}

/** True unless the word after `group` could be a noun that `group` describes. */
export function isAtClauseEnd(group: PhraseGroup, words: Word[]): boolean {
  const nextWord = getWordAfter(words, group);
  return !/^[a-z]/.test(nextWord) || CLAUSE_STARTERS.has(nextWord) || DETERMINERS.has(nextWord);
}

function countTitleWordsBefore(group: PhraseGroup, words: Word[]): number {
  const leadingWords = words.slice(0, group.startIndex);
  return leadingWords.filter(word => !isSymbol(word) && !REQUEST_WORDS.has(word.text)).length;
}

/** True if `group` comes before the whole title, as in "Monday dentist". */
export function isBeforeTitle(group: PhraseGroup, words: Word[]): boolean {
  return (
    countTitleWordsBefore(group, words) === 0 && !COMPOUND_NOUNS.has(getWordAfter(words, group))
  );
}

/** True before a verb with an object: "daily call Mum", but not "daily call with Mum". */
function isBeforeCommand(group: PhraseGroup, words: Word[]): boolean {
  return (
    group.trailingWordCount >= 2 &&
    TASK_VERBS.has(getWordAfter(words, group)) &&
    !CLAUSE_STARTERS.has(words[group.endIndex + 1]?.text ?? '')
  );
}

/** True for "call plumber Monday morning kitchen leak", but not "book Friday night tickets". */
function isBetweenClauses(group: PhraseGroup, words: Word[]): boolean {
  return (
    group.phrases.filter(phrase => phrase.confidence !== 'low').length >= 2 &&
    group.trailingWordCount >= 2 &&
    !COMPOUND_NOUNS.has(getWordAfter(words, group)) &&
    (countTitleWordsBefore(group, words) >= 2 || isBeforeCommand(group, words))
  );
}

/** True if the words around `phrase` give the support that its confidence needs. */
export function isSchedulePhrase(phrase: Phrase, group: PhraseGroup, words: Word[]): boolean {
  const isClauseEnd = isAtClauseEnd(group, words);
  const hasPreposition = CLAUSE_STARTERS.has(words[group.startIndex]?.text ?? '');
  const previousWord = hasPreposition ? '' : getWordBefore(words, group);
  if (DETERMINERS.has(previousWord) && !isClauseEnd) {
    return false;
  }
  if (phrase.confidence === 'high') {
    return true;
  }
  if (TITLE_MODIFIERS.has(previousWord) && phrase.startIndex === group.startIndex) {
    return false;
  }
  if (isClauseEnd) {
    return true;
  }
  if (phrase.confidence === 'low' && phrase.endIndex === group.endIndex) {
    return isBeforeTitle(group, words) && isBeforeCommand(group, words);
  }
  return (
    isBeforeTitle(group, words) ||
    isBetweenClauses(group, words) ||
    group.phrases.some(other => other.confidence === 'high')
  );
}
