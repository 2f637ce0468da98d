/** Decides which phrases describe the schedule, and which only look like it. */
import type { Confidence, Phrase, ReminderParts, WordRange } from './types';
import {
  CLAUSE_STARTERS,
  COMPOUND_NOUNS,
  DETERMINERS,
  TITLE_MODIFIERS,
} from './vocabulary/contextWords';
import { isSymbol, type Word } from './words';

/** Phrases with only symbols or punctuation between them, such as "Friday", "night" and "at 8". */
interface PhraseGroup extends WordRange {
  phrases: Phrase[];
}

interface Candidate {
  phrase: Phrase;
  score: number;
}

const SCORE_BY_CONFIDENCE: Record<Confidence, number> = { high: 2, medium: 1, low: 0 };
const DELIMITED_GROUP_SCORE = 2;
const ADJACENT_PHRASE_SCORE = 1;
const CONJUNCTIONS = ['and', 'or', '&', '+'];

function groupPhrases(phrases: Phrase[], words: Word[]): PhraseGroup[] {
  const groups: PhraseGroup[] = [];
  for (const phrase of phrases) {
    const { startIndex, endIndex } = phrase;
    const group = groups.at(-1);
    const gap = words.slice(group?.endIndex, startIndex);
    if (group && gap.every(word => isSymbol(word) || CONJUNCTIONS.includes(word.text))) {
      group.phrases.push(phrase);
      group.endIndex = endIndex;
    } else {
      groups.push({ phrases: [phrase], startIndex, endIndex });
    }
  }
  return groups;
}

/** True unless the word after `range` could be a noun that `range` describes. */
function isAtClauseEnd({ endIndex }: WordRange, words: Word[]): boolean {
  const nextWord = words[endIndex]?.text ?? '';
  return (
    !/^[a-z]/.test(nextWord) ||
    CLAUSE_STARTERS.has(nextWord) ||
    Boolean(words[endIndex - 1]?.isBeforePunctuation)
  );
}

/** True if `range` comes before the whole title, as in "Monday call the bank". */
function isBeforeTitle({ startIndex, endIndex }: WordRange, words: Word[]): boolean {
  return (
    words.slice(0, startIndex).every(isSymbol) && !COMPOUND_NOUNS.has(words[endIndex]?.text ?? '')
  );
}

function isAfterWord(
  { startIndex }: WordRange,
  words: Word[],
  wordSet: ReadonlySet<string>,
): boolean {
  const previousWord = words[startIndex - 1];
  return previousWord?.isBeforePunctuation === false && wordSet.has(previousWord.text);
}

/** True if the words around `phrase` give the support that its confidence needs. */
function isSchedulePhrase(phrase: Phrase, group: PhraseGroup, words: Word[]): boolean {
  const isClauseEnd = isAtClauseEnd(group, words);
  if (!isClauseEnd && isAfterWord(group, words, DETERMINERS)) {
    return false;
  }
  if (phrase.confidence === 'high') {
    return true;
  }
  if (isAfterWord(phrase, words, TITLE_MODIFIERS) && !startsWithPreposition(phrase, words)) {
    return false;
  }
  if (phrase.confidence === 'low' && phrase.endIndex === group.endIndex) {
    return isClauseEnd;
  }
  return (
    isClauseEnd ||
    isBeforeTitle(group, words) ||
    group.phrases.some(other => other.confidence === 'high')
  );
}

function startsWithPreposition({ startIndex }: WordRange, words: Word[]): boolean {
  return CLAUSE_STARTERS.has(words[startIndex]?.text ?? '');
}

function hasConflict({ parts }: Phrase, other: Phrase): boolean {
  const keys = Object.keys(parts ?? {}) as (keyof ReminderParts)[];
  return keys.some(key => other.parts?.[key] !== undefined && other.parts[key] !== parts?.[key]);
}

/** A task has one schedule, so the second time in "8am and 8pm" becomes an unsupported phrase. */
function rejectSecondValue(phrase: Phrase, earlierPhrases: Phrase[], words: Word[]): Phrase {
  const first = earlierPhrases.find(other => hasConflict(phrase, other));
  if (first === undefined) {
    return phrase;
  }
  const gap = words.slice(first.endIndex, phrase.startIndex);
  const isList =
    gap.some(word => CONJUNCTIONS.includes(word.text)) ||
    (first.confidence === 'high' && phrase.confidence === 'high');
  return isList ? { ...phrase, parts: null } : phrase;
}

function listCandidates(group: PhraseGroup, words: Word[]): Candidate[] {
  const phrases = group.phrases.filter(phrase => isSchedulePhrase(phrase, group, words));
  const isDelimited = isAtClauseEnd(group, words) || isBeforeTitle(group, words);
  const groupScore =
    (isDelimited ? DELIMITED_GROUP_SCORE : 0) + (phrases.length > 1 ? ADJACENT_PHRASE_SCORE : 0);
  return phrases.map((phrase, index) => ({
    phrase: rejectSecondValue(phrase, phrases.slice(0, index), words),
    score: groupScore + SCORE_BY_CONFIDENCE[phrase.confidence],
  }));
}

function isRequirementMet({ requires, startIndex }: Phrase, selected: Phrase[]): boolean {
  switch (requires) {
    case 'recurrence':
      return selected.some(({ parts }) => parts?.recurrence ?? parts?.weekdays);
    case 'previousPhrase':
      return selected.some(
        other => other.endIndex === startIndex && isRequirementMet(other, selected),
      );
    case undefined:
      return true;
  }
}

/**
 * Returns the phrases to apply or to report as unsupported, in text order. Of two phrases that set
 * the same part, the one with the higher score wins, and then the earlier one.
 */
export function selectPhrases(phrases: Phrase[], words: Word[]): Phrase[] {
  const schedulePhrases = phrases.filter(
    phrase => phrase.field !== 'level' && isRequirementMet(phrase, phrases),
  );
  const candidates = groupPhrases(schedulePhrases, words)
    .flatMap(group => listCandidates(group, words))
    .sort((a, b) => b.score - a.score || a.phrase.startIndex - b.phrase.startIndex);

  const selected = phrases.filter(phrase => phrase.field === 'level');
  for (const { phrase } of candidates) {
    if (!selected.some(other => hasConflict(phrase, other))) {
      selected.push(phrase);
    }
  }
  return selected
    .filter(phrase => isRequirementMet(phrase, selected))
    .sort((a, b) => a.startIndex - b.startIndex);
}
