import {
  groupPhrases,
  isAtClauseEnd,
  isBeforeTitle,
  isSchedulePhrase,
  type PhraseGroup,
} from './phraseContext';
import { isRecurring } from './resolveRecurrence';
import type { Confidence, Phrase, ReminderParts } from './types';
import { CONJUNCTIONS } from './vocabulary/contextWords';
import { getWordBefore, type Word } from './words';

interface Candidate {
  phrase: Phrase;
  score: number;
}

const SCORE_BY_CONFIDENCE: Record<Confidence, number> = { high: 2, medium: 1, low: 0 };
const DELIMITED_GROUP_SCORE = 2;
const ADJACENT_PHRASE_SCORE = 1;

/** True if one of `others` gives another value to a part that `phrase` sets. */
function hasConflict({ parts }: Phrase, others: Phrase[]): boolean {
  const keys = Object.keys(parts ?? {}) as (keyof ReminderParts)[];
  return others.some(other =>
    keys.some(key => other.parts?.[key] !== undefined && other.parts[key] !== parts?.[key]),
  );
}

/** A task has one schedule, so "8pm" in "8am and 8pm" becomes an unsupported phrase. */
function markSecondSchedule(phrases: Phrase[], words: Word[]): Phrase[] {
  return phrases.map((phrase, index) => {
    if (index === 0) {
      return phrase;
    }
    const earlierPhrases = phrases.slice(0, index);
    const confidentPhrases = earlierPhrases.filter(other => other.confidence === 'high');
    const isSecond = CONJUNCTIONS.has(getWordBefore(words, phrase))
      ? phrases.slice(index).some(later => hasConflict(later, earlierPhrases))
      : phrase.confidence === 'high' && hasConflict(phrase, confidentPhrases);
    return isSecond ? { ...phrase, parts: null } : phrase;
  });
}

function listCandidates(group: PhraseGroup, words: Word[]): Candidate[] {
  const phrases = group.phrases.filter(phrase => isSchedulePhrase(phrase, group, words));
  const isDelimited = isAtClauseEnd(group, words) || isBeforeTitle(group, words);
  const groupScore =
    (isDelimited ? DELIMITED_GROUP_SCORE : 0) + (phrases.length > 1 ? ADJACENT_PHRASE_SCORE : 0);
  return markSecondSchedule(phrases, words).map(phrase => ({
    phrase,
    score: groupScore + SCORE_BY_CONFIDENCE[phrase.confidence],
  }));
}

function isRequirementMet({ requires, startIndex }: Phrase, phrases: Phrase[]): boolean {
  switch (requires) {
    case 'recurrence':
      return phrases.some(({ parts }) => parts && isRecurring(parts));
    case 'dateOrRecurrence':
      return phrases.some(({ parts }) => parts && (parts.dates || isRecurring(parts)));
    case 'previousPhrase':
      return phrases.some(
        other => other.endIndex === startIndex && isRequirementMet(other, phrases),
      );
    case undefined:
      return true;
  }
}

/** Of two phrases that set the same part, keeps the one with the higher score, or the earlier. */
function omitConflictingPhrases(candidates: Candidate[]): Phrase[] {
  return candidates
    .filter(({ phrase, score }, index) =>
      candidates.every((other, otherIndex) => {
        const isPreferred = other.score > score || (other.score === score && otherIndex < index);
        return !isPreferred || !hasConflict(phrase, [other.phrase]);
      }),
    )
    .map(candidate => candidate.phrase);
}

/** Returns the phrases to apply or to report as unsupported, in text order. */
export function selectPhrases(phrases: Phrase[], words: Word[]): Phrase[] {
  const schedulePhrases = phrases.filter(
    phrase => phrase.field !== 'level' && isRequirementMet(phrase, phrases),
  );
  const candidates: Candidate[] = [];
  for (const group of groupPhrases(schedulePhrases, words)) {
    candidates.push(...listCandidates(group, words));
  }
  const remainingPhrases = omitConflictingPhrases(candidates);
  return remainingPhrases
    .filter(phrase => isRequirementMet(phrase, remainingPhrases))
    .concat(phrases.filter(phrase => phrase.field === 'level'))
    .sort((a, b) => a.startIndex - b.startIndex);
}
