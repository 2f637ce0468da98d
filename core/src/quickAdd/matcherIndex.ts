/** Finds the few matchers that can match a text, so that most patterns do not run. */
import { MATCHERS } from './matchers';
import type { Matcher } from './types';

interface MatcherEntry {
  matcher: Matcher;
  tableIndex: number;
  keywordRegExp: RegExp;
  patternRegExp: RegExp | null;
}

const MAX_CACHED_WORD_COUNT = 5_000;

export const MATCHER_ENTRIES: MatcherEntry[] = MATCHERS.map((matcher, tableIndex) => ({
  matcher,
  tableIndex,
  keywordRegExp: new RegExp(`(?<![a-z])(?:${matcher.keyword})(?![a-z])`),
  patternRegExp: null,
}));

const matchersByWord = new Map<string, MatcherEntry[]>();

/**
 * Returns a RegExp that matches whole words and the space before them, in text that starts and ends
 * with a space. It is compiled on first use, to keep the large patterns out of the app's start-up.
 */
export function getPatternRegExp(entry: MatcherEntry): RegExp {
  entry.patternRegExp ??= new RegExp(` (?:${entry.matcher.pattern})(?= )`, 'g');
  return entry.patternRegExp;
}

/** Returns the matchers whose keyword is in `word`, in table order. */
export function listWordMatchers(word: string): MatcherEntry[] {
  let matchers = matchersByWord.get(word);
  if (matchers === undefined) {
    if (matchersByWord.size >= MAX_CACHED_WORD_COUNT) {
      matchersByWord.clear();
    }
    matchers = MATCHER_ENTRIES.filter(({ keywordRegExp }) => keywordRegExp.test(word));
    matchersByWord.set(word, matchers);
  }
  return matchers;
}

/**
 * Returns the first matcher after `previous` in the table whose keyword is in some word.
 * `wordMatchers` holds the result of `listWordMatchers` for each word.
 */
export function findNextMatcher(
  wordMatchers: MatcherEntry[][],
  previous: MatcherEntry | null,
): MatcherEntry | null {
  const minTableIndex = (previous?.tableIndex ?? -1) + 1;
  let next: MatcherEntry | null = null;
  for (const matchers of wordMatchers) {
    const first = matchers.find(({ tableIndex }) => tableIndex >= minTableIndex);
    if (first && (next === null || first.tableIndex < next.tableIndex)) {
      next = first;
    }
  }
  return next;
}
