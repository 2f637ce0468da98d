import type { Interpretation, MatchContext, Matcher } from '../types';

const START_PREPOSITION = '(?:starting|beginning|commencing|as of)(?: from)?';
const END_PREPOSITION = '(?:(?:up )?until|till?|through|thru|ending)';
const PREPOSITION = `(?:${START_PREPOSITION}|${END_PREPOSITION}|no later than|by|before|from|for)`;
const END_PREPOSITION_PATTERN = new RegExp(`^${END_PREPOSITION}$`);
/** In "stop by tomorrow", "by" belongs to the verb. */
const VERBS_WITH_BY = ['come', 'drop', 'go', 'pass', 'pop', 'stop', 'swing'];
/** Leaves room for the longest interval below the year limit of `timestampSchema`. */
const MAX_DATE = '2150-12-31';

/** True if one of `dates` is from `today` to `MAX_DATE`. */
function hasSchedulableDate(dates: string[], today: string): boolean {
  return dates.some(date => date.length === MAX_DATE.length && date >= today && date <= MAX_DATE);
}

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
      return VERBS_WITH_BY.includes(previousWord) ? null : { ...date, confidence: 'high' };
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
    pattern: `(?:(?<preposition>${PREPOSITION}) )?(?:${matcher.pattern})`,
    interpretMatch: (groups, context) => {
      const match = matcher.interpretMatch(groups, context);
      if (match === null) {
        return null;
      }
      const isSchedulable = hasSchedulableDate(match.parts?.dates ?? [], context.today);
      const date = isSchedulable ? match : { ...match, parts: null };
      return groups.preposition ? applyPreposition(date, groups.preposition, context) : date;
    },
  };
}
