/** Finds the few matchers that can match a text, so that most patterns do not run on a keystroke. */
import { MATCHERS } from './matchers';
import type { Matcher } from './types';

interface CompiledMatcher {
  matcher: Matcher;
  tableIndex: number;
  keywordRegExp: RegExp;
  /** Matches whole words and the space before them, in text that starts and ends with a space. */
  regExp: RegExp;
}

const MAX_CACHED_WORD_COUNT = 5_000;

export const COMPILED_MATCHERS: CompiledMatcher[] = MATCHERS.map((matcher, tableIndex) => ({
  matcher,
  tableIndex,
  keywordRegExp: new RegExp(`(?<![a-z])(?:${matcher.keyword})(?![a-z])`),
  regExp: new RegExp(` (?:${matcher.pattern})(?= )`, 'g'),
}));

const matchersByWord = new Map<string, CompiledMatcher[]>();

/** Returns the matchers whose keyword is in `word`, in table order. */
export function listWordMatchers(word: string): CompiledMatcher[] {
  let matchers = matchersByWord.get(word);
  if (matchers === undefined) {
    if (matchersByWord.size >= MAX_CACHED_WORD_COUNT) {
      matchersByWord.clear();
    }
    matchers = COMPILED_MATCHERS.filter(({ keywordRegExp }) => keywordRegExp.test(word));
    matchersByWord.set(word, matchers);
  }
  return matchers;
}

/**
 * Returns the first matcher after `previous` in the table whose keyword is in one of `wordMatchers`,
 * which holds a result of `listWordMatchers` for each word.
 */
export function findNextMatcher(
  wordMatchers: CompiledMatcher[][],
  previous: CompiledMatcher | null,
): CompiledMatcher | null {
  const minTableIndex = (previous?.tableIndex ?? -1) + 1;
  let next: CompiledMatcher | null = null;
  for (const matchers of wordMatchers) {
    const first = matchers.find(({ tableIndex }) => tableIndex >= minTableIndex);
    if (first && (next === null || first.tableIndex < next.tableIndex)) {
      next = first;
    }
  }
  return next;
}
