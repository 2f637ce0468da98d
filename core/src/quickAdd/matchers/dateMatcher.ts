import { MAX_DATE } from '../calendar';
import type { Interpretation, MatchContext, Matcher } from '../types';
import { VERBS_WITH_BY } from '../vocabulary/contextWords';

const START_PREPOSITION = '(?:starting|beginning|commencing|as of)(?: from)?';
const END_PREPOSITION = '(?:(?:up )?until|till?|through|thru|ending)';
const PREPOSITION = `(?:${START_PREPOSITION}|${END_PREPOSITION}|no later than|by|before|from|for)`;
const END_PREPOSITION_PATTERN = new RegExp(`^${END_PREPOSITION}$`);

function applyPreposition(
  date: Interpretation,
  preposition: string,
  { previousWord }: MatchContext,
): Interpretation | null {
  if (END_PREPOSITION_PATTERN.test(preposition)) {
    const parts = date.parts && { untilDates: date.parts.dates };
    return { parts, field: 'recurrence', requires: 'recurrence' };
  }
  switch (preposition) {
    case 'from':
      return { ...date, requires: 'recurrence' };
    case 'for':
      // In "buy tickets for Friday tomorrow", the other date is the due date.
      return { ...date, confidence: 'low' };
    case 'by':
      return VERBS_WITH_BY.has(previousWord) ? null : { ...date, confidence: 'high' };
    default:
      return { ...date, confidence: 'high' };
  }
}

/**
 * Extends a date pattern with the prepositions that any date accepts, in the group `preposition`.
 * A date that is past or does not exist becomes an unsupported phrase.
 */
export function createDateMatcher(matcher: Omit<Matcher, 'field'>): Matcher {
  return {
    name: matcher.name,
    field: 'date',
    keyword: matcher.keyword,
    pattern: `(?:(?<preposition>${PREPOSITION}) )?(?:${matcher.pattern})`,
    interpretMatch: (groups, context) => {
      const match = matcher.interpretMatch(groups, context);
      if (match === null) {
        return null;
      }
      const isSchedulable = match.parts?.dates?.some(
        date => date >= context.today && date <= MAX_DATE,
      );
      const date = isSchedulable ? match : { ...match, parts: null };
      return groups.preposition ? applyPreposition(date, groups.preposition, context) : date;
    },
  };
}
